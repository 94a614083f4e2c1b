use std::borrow::Cow;

use serde::{Deserialize, Serialize};
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};
use utoipa::{PartialSchema, ToSchema};

use super::InvalidValue;
use super::errors::INTEGER_OUT_OF_RANGE;
use crate::openapi::build_inline_name;

/// An integer from `MIN` to `MAX`, inclusive.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
#[serde(try_from = "i64")]
pub struct Integer<const MIN: i32, const MAX: i32>(i32);

impl<const MIN: i32, const MAX: i32> Integer<MIN, MAX> {
    pub fn get(self) -> i32 {
        self.0
    }
}

impl<const MIN: i32, const MAX: i32> TryFrom<i64> for Integer<MIN, MAX> {
    type Error = InvalidValue;

    fn try_from(input: i64) -> Result<Self, InvalidValue> {
        match i32::try_from(input) {
            Ok(value) if (MIN..=MAX).contains(&value) => Ok(Self(value)),
            _ => Err(INTEGER_OUT_OF_RANGE
                .with_parameter("min", format_thousands(MIN))
                .with_parameter("max", format_thousands(MAX))
                .into()),
        }
    }
}

/// Formats 128000 as `128,000`, as English and Korean both do.
pub fn format_thousands(value: i32) -> String {
    match value / 1000 {
        0 => value.to_string(),
        thousands => format!(
            "{},{:03}",
            format_thousands(thousands),
            (value % 1000).abs()
        ),
    }
}

impl<const MIN: i32, const MAX: i32> PartialSchema for Integer<MIN, MAX> {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(Type::Integer)
            .minimum(Some(MIN))
            .maximum(Some(MAX))
            .into()
    }
}

impl<const MIN: i32, const MAX: i32> ToSchema for Integer<MIN, MAX> {
    fn name() -> Cow<'static, str> {
        build_inline_name(&format!("Integer.{MIN}.{MAX}"))
    }
}

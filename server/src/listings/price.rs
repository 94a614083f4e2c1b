use std::borrow::Cow;

use serde::Deserialize;
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};
use utoipa::{PartialSchema, ToSchema};

use super::errors::{PRICE_NOT_MULTIPLE_OF_STEP, PRICE_OUT_OF_RANGE};
use crate::openapi::build_inline_name;
use crate::validation::{Integer, InvalidValue, format_thousands};

const MIN_PRICE: i32 = 1_000;
const MAX_PRICE: i32 = 100_000_000;
const PRICE_STEP: i32 = 100;

/// Any amount within the range of listing prices.
pub type PriceLimit = Integer<MIN_PRICE, MAX_PRICE>;

/// A price of 1,000 to 100,000,000 KRW in steps of 100.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(try_from = "i64")]
pub struct ListingPrice(PriceLimit);

impl ListingPrice {
    pub fn get(self) -> i32 {
        self.0.get()
    }
}

impl TryFrom<i64> for ListingPrice {
    type Error = InvalidValue;

    fn try_from(input: i64) -> Result<Self, InvalidValue> {
        let price = PriceLimit::try_from(input).map_err(|_| {
            PRICE_OUT_OF_RANGE
                .with_parameter("min", format_thousands(MIN_PRICE))
                .with_parameter("max", format_thousands(MAX_PRICE))
        })?;
        if price.get() % PRICE_STEP != 0 {
            return Err(PRICE_NOT_MULTIPLE_OF_STEP
                .with_parameter("step", PRICE_STEP)
                .into());
        }
        Ok(Self(price))
    }
}

impl PartialSchema for ListingPrice {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(Type::Integer)
            .minimum(Some(MIN_PRICE))
            .maximum(Some(MAX_PRICE))
            .multiple_of(Some(PRICE_STEP))
            .into()
    }
}

impl ToSchema for ListingPrice {
    fn name() -> Cow<'static, str> {
        build_inline_name("ListingPrice")
    }
}

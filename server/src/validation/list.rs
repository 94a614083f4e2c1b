use std::borrow::Cow;
use std::collections::HashSet;
use std::hash::Hash;
use std::ops::Deref;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa::openapi::{ArrayBuilder, Ref, RefOr, Schema};

use super::InvalidValue;
use super::errors::{TOO_FEW_ITEMS, TOO_MANY_ITEMS};
use crate::openapi::{ComposeSchema, NamedSchemas, build_inline_name, register_schema};

/// A list of `MIN` to `MAX` items.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(try_from = "Vec<T>")]
pub struct List<T, const MIN: usize, const MAX: usize>(Vec<T>);

impl<T, const MIN: usize, const MAX: usize> List<T, MIN, MAX> {
    pub fn as_slice(&self) -> &[T] {
        &self.0
    }
}

impl<T: Eq + Hash, const MIN: usize, const MAX: usize> List<T, MIN, MAX> {
    pub fn has_duplicates(&self) -> bool {
        self.iter().collect::<HashSet<_>>().len() < self.len()
    }
}

impl<T: Deref<Target = str>, const MIN: usize, const MAX: usize> List<T, MIN, MAX> {
    /// Copies the items for a `text[]` parameter.
    pub fn to_strings(&self) -> Vec<String> {
        self.iter().map(|item| item.to_string()).collect()
    }
}

impl<T, const MIN: usize, const MAX: usize> TryFrom<Vec<T>> for List<T, MIN, MAX> {
    type Error = InvalidValue;

    fn try_from(items: Vec<T>) -> Result<Self, InvalidValue> {
        if items.len() < MIN {
            Err(TOO_FEW_ITEMS.with_parameter("min", MIN).into())
        } else if items.len() > MAX {
            Err(TOO_MANY_ITEMS.with_parameter("max", MAX).into())
        } else {
            Ok(Self(items))
        }
    }
}

impl<T, const MAX: usize> Default for List<T, 0, MAX> {
    fn default() -> Self {
        Self(Vec::new())
    }
}

impl<T, const MIN: usize, const MAX: usize> Deref for List<T, MIN, MAX> {
    type Target = [T];

    fn deref(&self) -> &[T] {
        &self.0
    }
}

impl<T: ToSchema, const MIN: usize, const MAX: usize> ComposeSchema for List<T, MIN, MAX> {
    fn compose(_: Vec<RefOr<Schema>>) -> RefOr<Schema> {
        ArrayBuilder::new()
            .items(Ref::from_schema_name(T::name()))
            .min_items(Some(MIN))
            .max_items(Some(MAX))
            .into()
    }
}

impl<T: ToSchema, const MIN: usize, const MAX: usize> ToSchema for List<T, MIN, MAX> {
    fn name() -> Cow<'static, str> {
        build_inline_name(&format!("List.{MIN}.{MAX}.{}", T::name()))
    }

    fn schemas(schemas: &mut NamedSchemas) {
        register_schema::<T>(schemas);
    }
}

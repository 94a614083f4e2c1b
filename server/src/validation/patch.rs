use std::borrow::Cow;
use std::ops::Deref;

use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;
use utoipa::openapi::{ObjectBuilder, OneOfBuilder, Ref, RefOr, Schema, Type};

use crate::openapi::{ComposeSchema, NamedSchemas, build_inline_name, register_schema};

/// A PATCH field that null clears. Declare it with `#[serde(default)]`.
/// A field that cannot be cleared is an `Option`.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub enum Patch<T> {
    #[default]
    Absent,
    Null,
    Value(T),
}

impl<T> Patch<T> {
    /// True when the request sets or clears the field.
    pub fn is_present(&self) -> bool {
        !matches!(self, Self::Absent)
    }

    pub fn as_option(&self) -> Option<&T> {
        match self {
            Self::Value(value) => Some(value),
            Self::Absent | Self::Null => None,
        }
    }
}

impl<T: Deref> Patch<T> {
    pub fn as_deref(&self) -> Option<&T::Target> {
        self.as_option().map(Deref::deref)
    }
}

impl<'de, T: Deserialize<'de>> Deserialize<'de> for Patch<T> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        // Serde reads a missing `Option` as null. The wrapper makes a field that lacks
        // `#[serde(default)]` required, so that omitting it never clears a value.
        #[derive(Deserialize)]
        struct Nullable<T>(Option<T>);

        let Nullable(value) = Nullable::deserialize(deserializer)?;
        Ok(value.map_or(Self::Null, Self::Value))
    }
}

impl<T: ToSchema> ComposeSchema for Patch<T> {
    fn compose(_: Vec<RefOr<Schema>>) -> RefOr<Schema> {
        OneOfBuilder::new()
            .item(Ref::from_schema_name(T::name()))
            .item(ObjectBuilder::new().schema_type(Type::Null))
            .into()
    }
}

impl<T: ToSchema> ToSchema for Patch<T> {
    fn name() -> Cow<'static, str> {
        build_inline_name(&format!("Patch.{}", T::name()))
    }

    fn schemas(schemas: &mut NamedSchemas) {
        register_schema::<T>(schemas);
    }
}

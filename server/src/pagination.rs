//! Keyset pagination on (sort key, ID).

use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use chrono::{DateTime, Months, Utc};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::openapi::schema::SchemaType;
use utoipa::openapi::{ArrayBuilder, ObjectBuilder, Ref, RefOr, Schema, Type};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, StatusCode};
use crate::openapi::{ComposeSchema, NamedSchemas, register_schema};
use crate::validation::parse_query;

/// A list query selects one row more (`LIMIT 21`), which shows whether a next page exists.
pub const PAGE_SIZE: usize = 20;

const INVALID_CURSOR: ApiError = ApiError::new(
    StatusCode::BAD_REQUEST,
    "invalid_cursor",
    "This page could not be loaded. Refresh the list.",
    "페이지를 불러오지 못했어요. 목록을 새로고침해 주세요.",
);

/// A type that a list can be ordered by.
pub trait SortKey: Serialize + DeserializeOwned {
    /// Returns the lowest and the highest value, between which every stored value lies.
    fn get_bounds() -> (Self, Self);
}

impl SortKey for DateTime<Utc> {
    fn get_bounds() -> (Self, Self) {
        // Year 1, because chrono's own minimum is outside PostgreSQL's range.
        (Self::UNIX_EPOCH - Months::new(1969 * 12), Self::MAX_UTC)
    }
}

impl SortKey for i32 {
    fn get_bounds() -> (Self, Self) {
        (Self::MIN, Self::MAX)
    }
}

impl SortKey for i64 {
    fn get_bounds() -> (Self, Self) {
        (Self::MIN, Self::MAX)
    }
}

impl<First: SortKey, Second: SortKey> SortKey for (First, Second) {
    fn get_bounds() -> (Self, Self) {
        let (first, second) = (First::get_bounds(), Second::get_bounds());
        ((first.0, second.0), (first.1, second.1))
    }
}

/// The position after which a page starts. On the first page it is a bound of the sort key, so a
/// query needs no `IS NULL` branch, which would keep a generic plan from using the index.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct Cursor<Key = DateTime<Utc>> {
    pub key: Key,
    pub id: Uuid,
}

/// The `?page=` parameter, as an extractor.
#[derive(Debug, Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    pub page: Option<String>,
}

impl PageQuery {
    /// For `WHERE (key, id) < ($1, $2) ORDER BY key DESC, id DESC LIMIT 21`.
    pub fn decode_descending<Key: SortKey>(&self) -> ApiResult<Cursor<Key>> {
        self.decode_or((Key::get_bounds().1, Uuid::max()))
    }

    /// For `WHERE (key, id) > ($1, $2) ORDER BY key, id LIMIT 21`.
    pub fn decode_ascending<Key: SortKey>(&self) -> ApiResult<Cursor<Key>> {
        self.decode_or((Key::get_bounds().0, Uuid::nil()))
    }

    fn decode_or<Key: SortKey>(&self, start: (Key, Uuid)) -> ApiResult<Cursor<Key>> {
        let (key, id) = match &self.page {
            None => start,
            Some(token) => {
                let bytes = URL_SAFE_NO_PAD.decode(token).map_err(|_| INVALID_CURSOR)?;
                serde_json::from_slice(&bytes).map_err(|_| INVALID_CURSOR)?
            }
        };
        Ok(Cursor { key, id })
    }
}

impl FromRequest for PageQuery {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(parse_query(request.query_string()))
    }
}

#[derive(Clone, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// Builds a page from up to 21 `rows`. `get_position` returns a row's sort key and ID.
    pub fn from_rows<Key: SortKey>(
        mut rows: Vec<T>,
        get_position: impl FnOnce(&T) -> (Key, Uuid),
    ) -> Self {
        let next_cursor = (rows.len() > PAGE_SIZE).then(|| {
            let position = get_position(&rows[PAGE_SIZE - 1]);
            URL_SAFE_NO_PAD.encode(json!(position).to_string())
        });
        rows.truncate(PAGE_SIZE);
        Self {
            items: rows,
            next_cursor,
        }
    }

    /// Builds the only page of a list that is not paginated.
    pub fn from_all(items: Vec<T>) -> Self {
        Self {
            items,
            next_cursor: None,
        }
    }

    pub fn map<U>(self, convert: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

// The derived schema would copy the item's schema instead of referring to it.
impl<T: ToSchema> ComposeSchema for Page<T> {
    fn compose(_: Vec<RefOr<Schema>>) -> RefOr<Schema> {
        let items = ArrayBuilder::new().items(Ref::from_schema_name(T::name()));
        let cursor_type = SchemaType::from_iter([Type::String, Type::Null]);
        ObjectBuilder::new()
            .property("items", items)
            .required("items")
            .property("nextCursor", ObjectBuilder::new().schema_type(cursor_type))
            .required("nextCursor")
            .into()
    }
}

impl<T: ToSchema> ToSchema for Page<T> {
    fn schemas(schemas: &mut NamedSchemas) {
        register_schema::<T>(schemas);
    }
}

//! The query parameters of listing lists.

use std::collections::BTreeSet;

use csv::ReaderBuilder;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::errors::PRICE_RANGE_INVERTED;
use super::models::ListingStatus;
use crate::error::ApiResult;
use crate::validation::{Integer, Text};

type PriceBound = Integer<0, 2_000_000_000>;

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ListingFilter {
    pub collab_id: Option<Uuid>,
    pub category_id: Option<Uuid>,
    /// One size, or several separated by commas. Quote a size that has a comma, as in CSV.
    #[param(inline)]
    size: Option<Text<0, 200>>,
    #[param(inline)]
    min_price: Option<PriceBound>,
    #[param(inline)]
    max_price: Option<PriceBound>,
    /// Without it, listings in every status match.
    #[param(inline)]
    pub status: Option<ListingStatus>,
}

impl ListingFilter {
    pub fn parse_sizes(&self) -> Option<Vec<String>> {
        let sizes = self.size.as_ref()?.as_non_empty()?;
        let mut reader = ReaderBuilder::new()
            .has_headers(false)
            .from_reader(sizes.as_bytes());
        let record = reader.records().next()?.ok()?;
        let distinct_sizes: BTreeSet<_> = record.iter().map(str::trim).collect();
        Some(distinct_sizes.into_iter().map(String::from).collect())
    }

    /// Returns `minPrice` and `maxPrice`, both inclusive.
    pub fn parse_price_range(&self) -> ApiResult<(Option<i32>, Option<i32>)> {
        match (
            self.min_price.map(Integer::get),
            self.max_price.map(Integer::get),
        ) {
            (Some(min), Some(max)) if min > max => Err(PRICE_RANGE_INVERTED.with_field("maxPrice")),
            range => Ok(range),
        }
    }
}

#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ListingSort {
    #[default]
    Newest,
    PriceAsc,
    PriceDesc,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SortQuery {
    /// `newest` by default.
    #[param(inline)]
    pub sort: Option<ListingSort>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct StatusQuery {
    #[param(inline)]
    pub status: Option<ListingStatus>,
}

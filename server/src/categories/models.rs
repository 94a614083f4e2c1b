use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::errors::DUPLICATE_SIZE;
use crate::error::ApiResult;
use crate::validation::{List, Text};

type CategoryName = Text<1, 30>;
type Sizes = List<Text<1, 20>, 0, 50>;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Category {
    pub id: Uuid,
    /// The English name.
    pub name: String,
    /// The Korean name.
    pub name_ko: String,
    pub sizes: Vec<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewCategory {
    pub name: CategoryName,
    /// Defaults to `name`.
    pub name_ko: Option<CategoryName>,
    pub sizes: Sizes,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CategoryChanges {
    pub name: Option<CategoryName>,
    pub name_ko: Option<CategoryName>,
    pub sizes: Option<Sizes>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CategoryOrder {
    /// The ID of every category, in display order.
    pub category_ids: List<Uuid, 1, 1000>,
}

pub fn parse_sizes(sizes: &Sizes) -> ApiResult<Vec<String>> {
    if sizes.has_duplicates() {
        return Err(DUPLICATE_SIZE.with_field("sizes"));
    }
    Ok(sizes.to_strings())
}

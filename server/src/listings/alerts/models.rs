use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::collabs::CollabSummary;
use crate::listings::models::Size;
use crate::listings::price::PriceLimit;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingAlert {
    pub id: Uuid,
    #[schema(value_type = CollabSummary)]
    pub collab: Json<CollabSummary>,
    /// Null matches every size.
    pub size: Option<String>,
    /// Null matches every price.
    pub max_price_krw: Option<i32>,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewListingAlert {
    pub collab_id: Uuid,
    /// One of the sizes of the collab's category, or `Other`.
    pub size: Option<Size>,
    pub max_price_krw: Option<PriceLimit>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingAlertCriteria {
    pub size: Option<Size>,
    pub max_price_krw: Option<PriceLimit>,
}

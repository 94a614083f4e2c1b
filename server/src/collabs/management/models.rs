use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::brands::BrandSummary;
use crate::collabs::models::CollabStatus;
use crate::media::Image;
use crate::validation::{HttpsUrl, Integer, List, Patch, Text, Timestamp};

type Title = Text<1, 80>;
type Description = Text<0, 2000>;
type ImageUrls = List<String, 1, 10>;
type Price = Integer<1, 100_000_000>;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewCollab {
    pub title: Title,
    /// In display order. One of them is the caller's brand.
    pub partner_ids: List<Uuid, 2, 4>,
    pub image_urls: ImageUrls,
    #[serde(default)]
    pub description: Description,
    pub release_at: Timestamp,
    pub price_krw: Option<Price>,
    pub category_id: Uuid,
    pub is_limited: bool,
    pub shop_url: Option<HttpsUrl>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CollabChanges {
    pub title: Option<Title>,
    pub partner_ids: Option<List<Uuid, 2, 4>>,
    pub image_urls: Option<ImageUrls>,
    pub description: Option<Description>,
    pub release_at: Option<Timestamp>,
    #[serde(default)]
    pub price_krw: Patch<Price>,
    pub category_id: Option<Uuid>,
    pub is_limited: Option<bool>,
    #[serde(default)]
    pub shop_url: Patch<HttpsUrl>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CollabPublication {
    /// A time in the future. Without it, the collab is published now.
    pub publish_at: Option<Timestamp>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ManagedCollabFilter {
    #[param(inline)]
    pub status: Option<CollabStatus>,
}

/// A collab in the list of one of its partners' managers.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagedCollab {
    pub id: Uuid,
    pub title: String,
    /// The cover image only.
    #[schema(value_type = Vec<Image>)]
    pub images: Json<Vec<Image>>,
    #[schema(value_type = Vec<BrandSummary>)]
    pub partners: Json<Vec<BrandSummary>>,
    pub owner_brand_id: Uuid,
    pub release_at: DateTime<Utc>,
    pub price_krw: Option<i32>,
    pub status: CollabStatus,
    pub published_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    pub like_count: i32,
    pub notified_count: i32,
}

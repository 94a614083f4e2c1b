use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::brands::{BrandCard, BrandSummary};
use crate::categories::Category;
use crate::media::Image;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "collab_status", rename_all = "snake_case")]
pub enum CollabStatus {
    Draft,
    Scheduled,
    Published,
    Unpublished,
}

/// A published collab as other resources embed it.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CollabSummary {
    pub id: Uuid,
    pub title: String,
    /// The cover image only. `Collab` has every image.
    pub images: Vec<Image>,
    pub partners: Vec<BrandSummary>,
    pub category_id: Uuid,
    pub release_at: DateTime<Utc>,
    pub price_krw: Option<i32>,
    pub is_limited: bool,
}

/// A collab's open event that closes first, else its next upcoming one.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CollabEvent {
    pub id: Uuid,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
}

/// A published collab in a list, with the viewer's state.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CollabCard {
    #[serde(flatten)]
    #[schema(value_type = CollabSummary)]
    pub summary: Json<CollabSummary>,
    pub published_at: DateTime<Utc>,
    pub like_count: i32,
    pub is_liked: bool,
    #[schema(value_type = Option<CollabEvent>)]
    pub current_event: Option<Json<CollabEvent>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Collab {
    pub id: Uuid,
    pub title: String,
    pub description: String,
    #[schema(value_type = Vec<Image>)]
    pub images: Json<Vec<Image>>,
    pub partner_ids: Vec<Uuid>,
    #[schema(value_type = Vec<BrandCard>)]
    pub partners: Json<Vec<BrandCard>>,
    /// The partner whose managers edit and publish the collab.
    pub owner_brand_id: Uuid,
    /// Null unless the viewer manages a partner, and after the author's account is deleted.
    pub created_by: Option<Uuid>,
    pub category_id: Uuid,
    #[schema(value_type = Category)]
    pub category: Json<Category>,
    pub release_at: DateTime<Utc>,
    pub price_krw: Option<i32>,
    /// The highest percentage of `priceKrw` among the collab's live discounts in Picks.
    pub discount_pct: Option<i32>,
    pub is_limited: bool,
    pub shop_url: Option<String>,
    pub share_url: String,
    pub status: CollabStatus,
    /// In the future while the status is `scheduled`.
    pub published_at: Option<DateTime<Utc>>,
    pub like_count: i32,
    pub is_liked: bool,
    pub has_reminder: bool,
    #[schema(value_type = Option<CollabEvent>)]
    pub current_event: Option<Json<CollabEvent>>,
    /// The followers notified of the publication. Null unless the viewer manages a partner.
    pub notified_count: Option<i32>,
}

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CollabFilter {
    /// One of the collab's partners.
    pub brand_id: Option<Uuid>,
    pub category_id: Option<Uuid>,
}

impl CollabFilter {
    pub fn is_empty(&self) -> bool {
        self.brand_id.is_none() && self.category_id.is_none()
    }
}

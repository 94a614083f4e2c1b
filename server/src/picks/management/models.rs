use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::media::Image;
use crate::picks::models::PicksSectionKind;
use crate::validation::{Integer, List, Patch, Text, Timestamp};

type Title = Text<1, 40>;
type Items = List<NewPicksItem, 0, 50>;

/// Takes exactly one of `collabId`, `eventId` and `articleId`; outside banners, `collabId`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPicksItem {
    pub collab_id: Option<Uuid>,
    pub event_id: Option<Uuid>,
    pub article_id: Option<Uuid>,
    /// A banner's image. Without it, the banner shows its target's.
    pub image_url: Option<String>,
    /// A banner's title. When it is empty, the banner shows its target's.
    #[serde(default)]
    pub title: Text<0, 40>,
    #[serde(default)]
    pub subtitle: Text<0, 60>,
    /// Required in a discount section, and refused elsewhere.
    pub discount_pct: Option<Integer<1, 99>>,
    pub starts_at: Option<Timestamp>,
    pub ends_at: Option<Timestamp>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPicksSection {
    pub kind: PicksSectionKind,
    pub title: Title,
    pub title_ko: Option<Title>,
    pub category_id: Option<Uuid>,
    /// In display order.
    #[serde(default)]
    pub items: Items,
    /// True by default.
    pub active: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PicksSectionChanges {
    /// The version that was edited. The request is refused with 409 if it is not the current one.
    pub version: Option<i32>,
    pub title: Option<Title>,
    #[serde(default)]
    pub title_ko: Patch<Title>,
    #[serde(default)]
    pub category_id: Patch<Uuid>,
    pub items: Option<Items>,
    pub active: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PicksSectionOrder {
    /// The ID of every section, in display order.
    pub section_ids: List<Uuid, 1, 1000>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagedPicksSection {
    pub id: Uuid,
    /// Changes with every edit. Send it back to detect a conflicting one.
    pub version: i32,
    pub kind: PicksSectionKind,
    pub title: String,
    pub title_ko: Option<String>,
    pub category_id: Option<Uuid>,
    pub order: i32,
    pub active: bool,
    /// Includes the items that members do not see.
    #[schema(value_type = Vec<ManagedPicksItem>)]
    pub items: Json<Vec<ManagedPicksItem>>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PicksItemStatus {
    Live,
    Scheduled,
    Expired,
    /// The target is unpublished or cancelled, or a discounted collab has no price.
    Unavailable,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagedPicksItem {
    pub status: PicksItemStatus,
    pub collab_id: Option<Uuid>,
    pub event_id: Option<Uuid>,
    pub article_id: Option<Uuid>,
    pub target_title: String,
    pub target_image: Option<Image>,
    /// The collab's price before the discount.
    pub price_krw: Option<i32>,
    pub image: Option<Image>,
    pub title: String,
    pub subtitle: String,
    pub discount_pct: Option<i32>,
    pub starts_at: Option<DateTime<Utc>>,
    pub ends_at: Option<DateTime<Utc>>,
}

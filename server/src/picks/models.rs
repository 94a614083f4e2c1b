use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::articles::ArticleSummary;
use crate::collabs::CollabSummary;
use crate::media::Image;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "picks_section_kind", rename_all = "snake_case")]
pub enum PicksSectionKind {
    Banner,
    Category,
    Discount,
    Rising,
}

#[derive(Serialize, ToSchema)]
pub struct Picks {
    /// In display order, each with its first 10 items. Sections without items are omitted.
    pub sections: Vec<PicksSection>,
    /// The latest articles.
    #[schema(value_type = Vec<ArticleSummary>)]
    pub articles: Vec<Json<ArticleSummary>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PicksSection {
    pub id: Uuid,
    pub kind: PicksSectionKind,
    pub title: String,
    /// Replaces `title` in Korean.
    pub title_ko: Option<String>,
    pub category_id: Option<Uuid>,
    pub order: i32,
    /// False only in an editor's preview.
    pub active: bool,
    #[schema(value_type = Vec<PicksItem>)]
    pub items: Json<Vec<PicksItem>>,
}

/// Exactly one of `collabId`, `eventId` and `articleId` is set; outside banners it is `collabId`.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PicksItem {
    pub collab_id: Option<Uuid>,
    pub event_id: Option<Uuid>,
    pub article_id: Option<Uuid>,
    pub collab: Option<CollabSummary>,
    /// A banner's own image, else its target's. Null outside banners.
    pub image: Option<Image>,
    /// The item's own title, else its target's.
    pub title: String,
    pub subtitle: String,
    /// A percentage of `collab.priceKrw`. Null outside discount sections.
    pub discount_pct: Option<i32>,
    pub ends_at: Option<DateTime<Utc>>,
    /// Likes plus views over 72 hours. Null outside Rising.
    pub score: Option<i32>,
}

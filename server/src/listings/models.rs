use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::price::ListingPrice;
use super::price_history::PriceHistory;
use crate::collabs::CollabSummary;
use crate::media::Image;
use crate::reviews::TrustProfile;
use crate::validation::{List, Patch, Text};

type Title = Text<1, 80>;
type Description = Text<0, 2000>;
type Area = Text<0, 40>;
type PhotoUrls = List<String, 1, 10>;
pub type Size = Text<1, 20>;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "listing_status", rename_all = "snake_case")]
pub enum ListingStatus {
    Active,
    Reserved,
    Sold,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "listing_condition", rename_all = "snake_case")]
pub enum ListingCondition {
    New,
    LikeNew,
    Good,
    Worn,
}

/// A listing as other resources embed it. The SQL function `summarize_listing` returns it.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingSummary {
    pub id: Uuid,
    pub seller_id: Uuid,
    pub collab_id: Option<Uuid>,
    pub title: String,
    /// Every photo in a `Listing`, the cover elsewhere, and none once the listing is deleted.
    pub photos: Vec<Image>,
    pub size: String,
    pub condition: ListingCondition,
    pub price_krw: i32,
    pub status: ListingStatus,
}

/// A listing in a list, with the viewer's state.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingCard {
    #[serde(flatten)]
    pub summary: ListingSummary,
    pub category_id: Uuid,
    /// The price before the latest change, when that change was a reduction.
    pub previous_price_krw: Option<i32>,
    pub area: Option<String>,
    /// The seller received this item as a prize. It shows origin, not authenticity.
    pub is_won_on_twofold: bool,
    /// Hidden by moderation. Only the seller sees such a listing.
    pub is_hidden: bool,
    pub save_count: i32,
    pub is_saved: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Listing {
    #[serde(flatten)]
    #[schema(value_type = ListingCard)]
    pub card: Json<ListingCard>,
    pub description: String,
    #[schema(value_type = TrustProfile)]
    pub seller: Json<TrustProfile>,
    /// Null while the linked collab is not published.
    #[schema(value_type = Option<CollabSummary>)]
    pub collab: Option<Json<CollabSummary>>,
    /// The trades of the linked collab.
    #[schema(value_type = Option<PriceHistory>)]
    pub price_history: Option<Json<PriceHistory>>,
    /// The event in which the seller won the item.
    #[schema(value_type = Option<WonEvent>)]
    pub won_event: Option<Json<WonEvent>>,
    /// Null unless the viewer is the seller.
    pub claim_id: Option<Uuid>,
    /// Present only for the two parties of a completed trade.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub buyer_id: Option<Uuid>,
    /// Null except for those two parties.
    pub trade_id: Option<Uuid>,
    /// The viewer's thread as a buyer.
    pub thread_id: Option<Uuid>,
    /// The number of buyers who are chatting with the seller.
    pub thread_count: i64,
    pub share_url: String,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct WonEvent {
    pub id: Uuid,
    pub title: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewListing {
    pub title: Title,
    pub collab_id: Option<Uuid>,
    pub category_id: Uuid,
    /// One of the category's sizes, or `Other`.
    pub size: Size,
    pub condition: ListingCondition,
    pub price_krw: ListingPrice,
    #[serde(default)]
    pub description: Description,
    /// The first is the cover.
    pub photo_urls: PhotoUrls,
    /// A district name.
    pub area: Option<Area>,
    /// A fulfilled claim of the caller, which marks the listing "Won on Twofold".
    pub claim_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingChanges {
    pub title: Option<Title>,
    #[serde(default)]
    #[schema(value_type = Option<Uuid>)]
    pub collab_id: Patch<Uuid>,
    pub category_id: Option<Uuid>,
    pub size: Option<Size>,
    pub condition: Option<ListingCondition>,
    pub price_krw: Option<ListingPrice>,
    pub description: Option<Description>,
    pub photo_urls: Option<PhotoUrls>,
    #[serde(default)]
    pub area: Patch<Area>,
    #[serde(default)]
    #[schema(value_type = Option<Uuid>)]
    pub claim_id: Patch<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingStatusChange {
    pub status: ListingStatus,
    /// With `reserved`: the thread of the buyer for whom the listing is reserved.
    pub thread_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingCount {
    pub count: i64,
    /// More than `count` listings match.
    pub is_capped: bool,
}

#[derive(Serialize, ToSchema)]
pub struct ListingStatusCounts {
    pub active: i64,
    pub reserved: i64,
    pub sold: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnListingPage {
    pub items: Vec<ListingCard>,
    pub next_cursor: Option<String>,
    pub counts: ListingStatusCounts,
}

/// A fulfilled claim that backs no listing yet.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListablePrize {
    pub claim_id: Uuid,
    pub event_title: String,
    pub size: Option<String>,
    #[schema(value_type = Option<CollabSummary>)]
    pub collab: Option<Json<CollabSummary>>,
    pub fulfilled_at: DateTime<Utc>,
}

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::dday::DDay;
use crate::brands::BrandSummary;
use crate::collabs::CollabSummary;
use crate::media::Image;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "event_state", rename_all = "snake_case")]
pub enum EventState {
    Draft,
    Upcoming,
    Open,
    Closed,
    Announced,
}

/// A `purchase` is the right to buy at the event's price.
#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "prize_kind", rename_all = "snake_case")]
pub enum PrizeKind {
    #[default]
    Gift,
    Purchase,
}

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "fulfillment_method", rename_all = "snake_case")]
pub enum FulfillmentMethod {
    #[default]
    Delivery,
    Pickup,
}

/// An event as other resources embed it.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventSummary {
    pub id: Uuid,
    pub title: String,
    pub brand_id: Uuid,
    pub brand: BrandSummary,
    pub collab_id: Option<Uuid>,
    /// Null unless the collab is published.
    pub collab: Option<CollabSummary>,
    /// The event's own image, else its collab's, else its brand's.
    pub cover: Option<Image>,
    pub state: EventState,
    /// "D-3", "D-Day" or "Ended", at `serverTime`.
    #[schema(value_type = String)]
    pub dday: DDay,
    pub server_time: DateTime<Utc>,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub announce_at: DateTime<Utc>,
    /// A cancelled event is `closed` and has no draw.
    pub cancelled_at: Option<DateTime<Utc>>,
    pub winner_count: i32,
    pub entry_count: i32,
    pub prize_kind: PrizeKind,
    pub price_krw: Option<i32>,
    pub fulfillment_method: FulfillmentMethod,
}

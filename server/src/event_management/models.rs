use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::categories::DUPLICATE_SIZE;
use crate::claims::ClaimCounts;
use crate::events::{EventState, EventSummary, FulfillmentMethod, PrizeKind};
use crate::validation::{HttpsUrl, Integer, InvalidValue, List, Patch, Text, Timestamp};

type Title = Text<1, 80>;
type Rules = Text<1, 5000>;
type WinnerCount = Integer<1, 10_000>;
type AccountAgeDays = Integer<0, 365>;
type Price = Integer<1, 100_000_000>;
type PickupText = Text<1, 200>;
type ClaimPeriodHours = Integer<1, 720>;
type FulfillmentPeriodDays = Integer<1, 60>;
type SizeList = List<Text<1, 20>, 0, 40>;

/// Distinct sizes, in display order.
#[derive(Default, Deserialize, ToSchema)]
#[serde(try_from = "SizeList")]
#[schema(as = Inline::EventSizes)]
pub struct EventSizes(pub SizeList);

impl TryFrom<SizeList> for EventSizes {
    type Error = InvalidValue;

    fn try_from(sizes: SizeList) -> Result<Self, InvalidValue> {
        if sizes.has_duplicates() {
            return Err(DUPLICATE_SIZE.into());
        }
        Ok(Self(sizes))
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewEvent {
    pub title: Title,
    pub rules: Rules,
    /// A collab that has the caller's brand as a partner.
    pub collab_id: Option<Uuid>,
    pub cover_url: Option<String>,
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
    pub announce_at: Timestamp,
    pub winner_count: WinnerCount,
    #[serde(default)]
    pub sizes: EventSizes,
    /// 0 by default.
    pub min_account_age_days: Option<AccountAgeDays>,
    #[serde(default)]
    pub prize_kind: PrizeKind,
    /// Required for a purchase.
    pub price_krw: Option<Price>,
    /// Required for a delivered purchase.
    pub checkout_url: Option<HttpsUrl>,
    #[serde(default)]
    pub fulfillment_method: FulfillmentMethod,
    /// Required for a pickup.
    pub pickup_location: Option<PickupText>,
    /// Required for a pickup.
    pub pickup_hours: Option<PickupText>,
    /// 72 by default.
    pub claim_period_hours: Option<ClaimPeriodHours>,
    /// 7 by default.
    pub fulfillment_period_days: Option<FulfillmentPeriodDays>,
    /// An event of the same brand, whose cover `coverUrl` may then name.
    pub duplicate_of: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventChanges {
    pub title: Option<Title>,
    pub rules: Option<Rules>,
    #[serde(default)]
    pub collab_id: Patch<Uuid>,
    #[serde(default)]
    pub cover_url: Patch<String>,
    pub starts_at: Option<Timestamp>,
    pub ends_at: Option<Timestamp>,
    pub announce_at: Option<Timestamp>,
    pub winner_count: Option<WinnerCount>,
    pub sizes: Option<EventSizes>,
    pub min_account_age_days: Option<AccountAgeDays>,
    pub prize_kind: Option<PrizeKind>,
    #[serde(default)]
    pub price_krw: Patch<Price>,
    #[serde(default)]
    pub checkout_url: Patch<HttpsUrl>,
    pub fulfillment_method: Option<FulfillmentMethod>,
    #[serde(default)]
    pub pickup_location: Patch<PickupText>,
    #[serde(default)]
    pub pickup_hours: Patch<PickupText>,
    pub claim_period_hours: Option<ClaimPeriodHours>,
    pub fulfillment_period_days: Option<FulfillmentPeriodDays>,
}

#[derive(Deserialize, ToSchema)]
pub struct EventCancellation {
    pub reason: Text<1, 300>,
}

#[derive(Deserialize, ToSchema)]
pub struct NewEventNotice {
    pub body: Text<1, 1000>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ManagedEventFilter {
    #[param(inline)]
    pub state: Option<EventState>,
}

/// An event in the list of its brand's managers.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagedEvent {
    #[serde(flatten)]
    #[schema(value_type = EventSummary)]
    pub summary: Json<EventSummary>,
    #[schema(value_type = ClaimCounts)]
    pub claim_counts: Json<ClaimCounts>,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StudioEventSummary {
    /// The entries in all of the brand's events.
    pub entry_count: i32,
    /// Fulfilled claims among those that are not forfeited, rounded down. Null without any.
    pub delivered_percent: Option<i32>,
    /// The events past `announceAt` that have no draw.
    pub events_to_draw: Vec<ManagedEvent>,
    /// The events with prizes that are claimed and not fulfilled.
    pub events_to_fulfill: Vec<ManagedEvent>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventStatistics {
    /// In the order of the event's sizes.
    #[schema(value_type = Vec<SizeStatistics>)]
    pub sizes: Json<Vec<SizeStatistics>>,
    #[schema(value_type = ClaimCounts)]
    pub claim_counts: Json<ClaimCounts>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SizeStatistics {
    pub size: String,
    pub entry_count: i32,
    /// Excludes forfeited claims.
    pub winner_count: i32,
}

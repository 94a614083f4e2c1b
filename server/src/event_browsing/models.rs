use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::draws::Winner;
use crate::entries::{Entry, EntryRestriction};
use crate::events::{EventState, EventSummary};

/// An event in a list, with the viewer's state.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventCard {
    #[serde(flatten)]
    pub summary: EventSummary,
    pub entry: Option<Entry>,
    pub has_reminder: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventDetail {
    #[serde(flatten)]
    #[schema(value_type = EventCard)]
    pub card: Json<EventCard>,
    pub rules: String,
    pub sizes: Vec<String>,
    pub min_account_age_days: i32,
    pub pickup_location: Option<String>,
    pub pickup_hours: Option<String>,
    pub claim_period_hours: i32,
    /// The time from claiming to the deadline of a pickup or a purchase.
    pub fulfillment_period_days: i32,
    /// The operator's name, for the rules footer.
    pub organizer_name: String,
    pub share_url: String,
    /// Newest first.
    #[schema(value_type = Vec<EventNotice>)]
    pub notices: Json<Vec<EventNotice>>,
    pub cancellation_reason: Option<String>,
    /// Null for a draft.
    pub seed_commitment: Option<String>,
    /// Null until the close.
    pub ticket_list_hash: Option<String>,
    pub drawn_at: Option<DateTime<Utc>>,
    /// The first 20 winners of the draw.
    #[schema(value_type = Vec<Winner>)]
    pub winners: Json<Vec<Winner>>,
    /// Less than `winnerCount` when the draw had too few eligible entries.
    pub drawn_winner_count: i32,
    pub promotion_count: i32,
    pub fulfilled_count: i32,
    /// Why the viewer cannot enter, even while the event is open.
    pub entry_restriction: Option<EntryRestriction>,
    pub has_frozen_terms: bool,
    /// The URL of the event's own image.
    pub cover_url: Option<String>,
    /// Null unless the viewer manages the brand. A winner reads it from their claim.
    pub checkout_url: Option<String>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventNotice {
    pub id: Uuid,
    pub body: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct EventFilter {
    /// `closed` includes announced events.
    #[param(inline)]
    pub state: Option<EventState>,
    pub brand_id: Option<Uuid>,
    pub collab_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventPage {
    pub items: Vec<EventCard>,
    pub next_cursor: Option<String>,
    pub counts: EventCounts,
}

/// The numbers of events that match `brandId` and `collabId`.
#[derive(Serialize, ToSchema)]
pub struct EventCounts {
    pub open: i32,
    pub upcoming: i32,
}

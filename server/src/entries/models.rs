use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::claims::Claim;
use crate::events::EventSummary;
use crate::validation::Text;

/// A win stays `won` when its claim is declined or expires.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum EntryResult {
    Pending,
    Won,
    Lost,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "entry_restriction", rename_all = "snake_case")]
pub enum EntryRestriction {
    OwnBrand,
    AccountTooNew,
}

/// The viewer's entry in an event.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Entry {
    pub event_id: Uuid,
    pub user_id: Uuid,
    pub ticket_id: String,
    pub seed_commitment: String,
    pub size: Option<String>,
    pub created_at: DateTime<Utc>,
    pub result: EntryResult,
    /// From 1, among all tickets, excluded ones included. Null before the draw.
    pub rank: Option<i32>,
    /// The entrant was suspended when prizes were awarded.
    pub is_excluded: bool,
    pub claim: Option<Claim>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EntryWithEvent {
    #[serde(flatten)]
    pub entry: Entry,
    pub event: EventSummary,
    /// The prize is still to be claimed, picked up or paid for.
    pub needs_action: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct NewEntry {
    /// Required when the event lists sizes.
    pub size: Option<Text<1, 20>>,
}

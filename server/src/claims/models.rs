use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::fields::{PhoneNumber, PostalCode};
use crate::validation::Text;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "claim_status", rename_all = "snake_case")]
pub enum ClaimStatus {
    Pending,
    Claimed,
    Fulfilled,
    Declined,
    Expired,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeliveryDetails {
    pub recipient_name: String,
    /// With hyphens, as in 010-1234-5678.
    pub phone: String,
    pub postal_code: Option<String>,
    pub address: String,
    pub address_detail: Option<String>,
}

/// What both the winner and the brand's managers see of a claim.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClaimSummary {
    pub id: Uuid,
    pub event_id: Uuid,
    pub status: ClaimStatus,
    pub size: Option<String>,
    pub rank: i32,
    pub is_promotion: bool,
    pub claim_by: DateTime<Utc>,
    pub claimed_at: Option<DateTime<Utc>>,
    /// The deadline of a claimed pickup or purchase.
    pub fulfill_by: Option<DateTime<Utc>>,
    /// The claim is unfulfilled past `fulfillBy`, so a manager can expire it.
    pub is_overdue: bool,
    /// Erased on a forfeit, and 30 days after fulfillment.
    pub delivery: Option<DeliveryDetails>,
    pub fulfilled_at: Option<DateTime<Utc>>,
    /// Erased 30 days after fulfillment.
    pub tracking_number: Option<String>,
    /// The reason of the manager who expired the claim.
    pub expiry_reason: Option<String>,
}

/// A claim as its winner sees it.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Claim {
    #[serde(flatten)]
    pub summary: ClaimSummary,
    /// As in 1234-5678-9012. Null unless the status is `claimed`.
    pub pickup_code: Option<String>,
    /// Null unless the status is `claimed`.
    pub checkout_url: Option<String>,
}

/// An event's claims by status.
#[derive(Serialize, Deserialize, ToSchema)]
pub struct ClaimCounts {
    pub pending: i32,
    pub claimed: i32,
    pub fulfilled: i32,
    pub declined: i32,
    pub expired: i32,
    /// The part of `claimed` that a manager can expire.
    pub overdue: i32,
}

/// A delivery requires `recipientName`, `phone`, `address` and consent. A pickup requires nothing.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClaimRequest {
    pub recipient_name: Option<Text<1, 40>>,
    pub phone: Option<PhoneNumber>,
    pub postal_code: Option<PostalCode>,
    pub address: Option<Text<1, 200>>,
    pub address_detail: Option<Text<0, 100>>,
    /// Consent to share these details with the brand.
    #[serde(default)]
    pub consent_accepted: bool,
}

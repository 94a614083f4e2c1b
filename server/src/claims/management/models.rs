use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};

use crate::claims::fields::PickupCode;
use crate::claims::models::{ClaimStatus, ClaimSummary};
use crate::users::models::UserSummary;
use crate::validation::Text;

/// A claim as the brand's managers see it. Only the winner knows the pickup code.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagedClaim {
    #[serde(flatten)]
    #[schema(value_type = ClaimSummary)]
    pub summary: Json<ClaimSummary>,
    /// Null for a user whom the manager cannot see.
    #[schema(value_type = Option<UserSummary>)]
    pub winner: Option<Json<UserSummary>>,
    pub event_title: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ClaimFilter {
    #[param(inline)]
    pub status: Option<ClaimStatus>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClaimFulfillment {
    pub tracking_number: Option<Text<0, 60>>,
}

#[derive(Deserialize, ToSchema)]
pub struct ClaimExpiry {
    pub reason: Text<1, 300>,
}

#[derive(Deserialize, ToSchema)]
pub struct PickupRedemption {
    pub code: PickupCode,
}

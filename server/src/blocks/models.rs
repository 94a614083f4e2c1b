use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::users::models::UserSummary;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct BlockPath {
    pub user_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserBlock {
    pub user_id: Uuid,
    /// Null while the member is hidden or suspended.
    #[schema(value_type = Option<UserSummary>)]
    pub user: Option<Json<UserSummary>>,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChatPartner {
    #[schema(value_type = UserSummary)]
    pub user: Json<UserSummary>,
    /// True when the caller blocks this member. A block of the caller is never disclosed.
    pub is_blocked: bool,
    pub last_message_at: DateTime<Utc>,
}

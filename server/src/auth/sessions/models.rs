use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::accounts::models::Account;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignIn {
    pub access_token: String,
    pub refresh_token: String,
    pub user: Account,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionTokens {
    pub access_token: String,
    pub refresh_token: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshRequest {
    pub refresh_token: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignOutRequest {
    /// Identifies the session to end. Without it, the bearer token does.
    pub refresh_token: Option<String>,
}

use actix_web::get;
use actix_web::web::Data;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::auth::{SocialProvider, SocialSettings};
use crate::database;
use crate::error::ApiResult;
use crate::http::Json;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ServerConfig {
    socket_url: String,
    server_time: DateTime<Utc>,
    social_providers: Vec<SocialProvider>,
}

/// Checks that the server reaches its database.
#[utoipa::path(security(()), responses((status = OK, body = Health)))]
#[get("/health")]
pub async fn get_health(state: Data<AppState>) -> ApiResult<Json<Health>> {
    database::get_current_time(&state.pool).await?;
    Ok(Json(Health { status: "ok" }))
}

/// Returns the socket address, the server time and the configured sign-in providers.
#[utoipa::path(security(()), responses((status = OK, body = ServerConfig)))]
#[get("/config")]
pub async fn get_config(
    state: Data<AppState>,
    social_settings: Data<SocialSettings>,
) -> ApiResult<Json<ServerConfig>> {
    Ok(Json(ServerConfig {
        socket_url: state.config.public_socket_url.to_string(),
        server_time: database::get_current_time(&state.pool).await?,
        social_providers: social_settings.list_providers(),
    }))
}

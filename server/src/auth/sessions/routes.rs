use actix_web::post;
use actix_web::web::Data;

use super::models::{RefreshRequest, SessionTokens, SignOutRequest};
use super::{queries, revoke_session, rotate_tokens};
use crate::error::ApiResult;
use crate::http::{Json, NoContent};
use crate::session::Session;
use crate::state::AppState;

/// Rotates a refresh token. Replaying one after its successor was used revokes the session.
#[utoipa::path(security(()), responses((status = OK, body = SessionTokens)))]
#[post("/auth/refresh")]
pub async fn refresh_session(
    state: Data<AppState>,
    Json(request): Json<RefreshRequest>,
) -> ApiResult<Json<SessionTokens>> {
    Ok(Json(rotate_tokens(&state, &request.refresh_token).await?))
}

/// Ends a session and disconnects its sockets. A refresh token of an ended session is accepted.
#[utoipa::path(security(()), responses((status = NO_CONTENT)))]
#[post("/auth/logout")]
pub async fn delete_session(
    session: ApiResult<Session>,
    state: Data<AppState>,
    Json(request): Json<SignOutRequest>,
) -> ApiResult<NoContent> {
    let session_id = match &request.refresh_token {
        Some(refresh_token) => queries::find_refresh_token(&state.pool, refresh_token)
            .await?
            .map(|stored| stored.session_id),
        None => Some(session?.id),
    };
    if let Some(session_id) = session_id {
        revoke_session(&state, session_id).await?;
    }
    Ok(NoContent)
}

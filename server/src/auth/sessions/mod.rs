//! The life cycle of a session: creation, refresh token rotation and sign-out.

mod models;
pub(super) mod queries;
mod routes;

use sqlx::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::secrets::{derive_successor, generate_token};
use crate::accounts;
use crate::error::ApiResult;
use crate::session::Sessions;
use crate::session::errors::UNAUTHENTICATED;
use crate::state::AppState;
use models::SessionTokens;

pub use models::SignIn;

pub(super) fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::refresh_session)
        .service(routes::delete_session);
}

pub async fn create_session(
    connection: &mut PgConnection,
    sessions: &Sessions,
    user_id: Uuid,
) -> ApiResult<SignIn> {
    let refresh_token = generate_token();
    let session_id = queries::insert_session(connection, user_id).await?;
    queries::insert_refresh_token(&mut *connection, &refresh_token, session_id, 0).await?;
    Ok(SignIn {
        access_token: sessions.issue_access_token(user_id, session_id)?,
        refresh_token,
        user: accounts::queries::get_account(connection, user_id).await?,
    })
}

async fn rotate_tokens(state: &AppState, refresh_token: &str) -> ApiResult<SessionTokens> {
    let stored = queries::find_refresh_token(&state.pool, refresh_token)
        .await?
        .ok_or(UNAUTHENTICATED)?;
    let session_id = stored.session_id;
    if stored.is_successor_used {
        tracing::warn!(%session_id, "a refresh token was replayed; revoking its session");
        revoke_session(state, session_id).await?;
        return Err(UNAUTHENTICATED);
    }
    let successor = derive_successor(&state.config.session_secret, refresh_token)?;
    queries::insert_refresh_token(&state.pool, &successor, session_id, stored.generation + 1)
        .await?;
    Ok(SessionTokens {
        access_token: state
            .sessions
            .issue_access_token(stored.user_id, session_id)?,
        refresh_token: successor,
    })
}

async fn revoke_session(state: &AppState, session_id: Uuid) -> sqlx::Result<()> {
    queries::delete_session(&state.pool, session_id).await?;
    state.realtime.disconnect_session(session_id).await;
    Ok(())
}

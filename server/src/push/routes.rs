use actix_web::web::{Data, Path};
use actix_web::{delete, put};

use super::models::{PushToken, PushTokenRegistration};
use super::queries;
use crate::error::ApiResult;
use crate::http::{Json, NoContent};
use crate::language::Language;
use crate::session::Member;
use crate::state::AppState;

/// Directs the caller's pushes, in the request's language, to a device until this session ends.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[put("/me/push-tokens/{token}")]
pub async fn register_push_token(
    member: Member,
    state: Data<AppState>,
    language: Language,
    token: Path<String>,
    Json(registration): Json<PushTokenRegistration>,
) -> ApiResult<NoContent> {
    let token = PushToken::parse(token.into_inner(), registration.platform)?;
    queries::save_token(&state.pool, &member, &token, language).await?;
    Ok(NoContent)
}

/// Stops the caller's pushes to a device.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/me/push-tokens/{token}")]
pub async fn delete_push_token(
    member: Member,
    state: Data<AppState>,
    token: Path<String>,
) -> ApiResult<NoContent> {
    let token = PushToken::parse(token.into_inner(), None)?;
    queries::delete_token(&state.pool, member.id, &token).await?;
    Ok(NoContent)
}

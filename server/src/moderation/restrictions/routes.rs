use actix_web::web::{Data, Path};
use actix_web::{get, post};
use uuid::Uuid;

use super::appeals::{find_hidden_content, get_active_restriction, insert_appeal};
use super::models::{HiddenContent, NewAppeal, Restriction};
use crate::error::{ApiResult, NOT_FOUND};
use crate::http::{Created, Json};
use crate::idempotency::IdempotencyKey;
use crate::session::{Member, Session};
use crate::state::AppState;

/// Returns why the caller's content or account with this ID is hidden or suspended.
#[utoipa::path(responses((status = OK, body = Restriction)))]
#[get("/me/restrictions/{id}")]
pub async fn get_restriction(
    session: Session,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Restriction>> {
    require_target_access(&session, *id)?;
    get_active_restriction(&state.pool, session.user_id, *id)
        .await
        .map(Json)
}

/// Returns the caller's hidden content with this ID, also when its post or thread is invisible.
#[utoipa::path(responses((status = OK, body = HiddenContent)))]
#[get("/me/hidden-content/{id}")]
pub async fn get_hidden_content(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<HiddenContent>> {
    let content = find_hidden_content(&state.pool, member.id, *id).await?;
    content.map(Json).ok_or(NOT_FOUND)
}

/// Appeals the restriction on the caller's content or account with this ID, once.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = Restriction)))]
#[post("/me/restrictions/{id}/appeal")]
pub async fn create_appeal(
    session: Session,
    state: Data<AppState>,
    id: Path<Uuid>,
    key: IdempotencyKey,
    Json(appeal): Json<NewAppeal>,
) -> ApiResult<Created<Restriction>> {
    require_target_access(&session, *id)?;
    key.create_once(&state.pool, session.user_id, async |transaction, _| {
        insert_appeal(transaction, session.user_id, *id, appeal.text.as_str()).await
    })
    .await?;
    get_active_restriction(&state.pool, session.user_id, *id)
        .await
        .map(Created)
}

/// A suspended or unregistered user has access only to the restriction on their account.
fn require_target_access(session: &Session, target_id: Uuid) -> ApiResult<()> {
    if target_id == session.user_id {
        return Ok(());
    }
    session.clone().into_member().map(drop)
}

use actix_web::web::Data;
use actix_web::{get, post};

use super::execution::execute_action;
use super::models::NewModerationAction;
use crate::error::ApiResult;
use crate::http::{Created, Json};
use crate::idempotency::IdempotencyKey;
use crate::moderation::audit_log::{self, AuditEntry, ModerationAction};
use crate::pagination::{Page, PageQuery};
use crate::session::Moderator;
use crate::state::AppState;

/// Decides a case, notifies the target's owner and adds an entry to the audit log.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = AuditEntry)))]
#[post("/moderation/actions")]
pub async fn create_moderation_action(
    moderator: Moderator,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(request): Json<NewModerationAction>,
) -> ApiResult<Created<AuditEntry>> {
    let id = key
        .create_once(&state.pool, moderator.id, async |transaction, id| {
            execute_action(transaction, id, moderator.id, &request).await
        })
        .await?;
    let entry = audit_log::get_entry(&state.pool, id).await?;
    if let (ModerationAction::Suspend, Some(owner)) = (entry.action, &entry.owner) {
        state.realtime.disconnect_user(owner.id).await;
    }
    Ok(Created(entry))
}

/// Lists the audit log, newest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<AuditEntry>)))]
#[get("/moderation/actions")]
pub async fn list_moderation_actions(
    _moderator: Moderator,
    state: Data<AppState>,
    page: PageQuery,
) -> ApiResult<Json<Page<AuditEntry>>> {
    let cursor = page.decode_descending()?;
    Ok(Json(audit_log::list_entries(&state.pool, cursor).await?))
}

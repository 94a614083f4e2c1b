use actix_web::web::{Data, Path};
use actix_web::{delete, get, post};
use uuid::Uuid;

use super::models::{ModerationTerm, NewModerationTerm};
use super::queries;
use crate::error::ApiResult;
use crate::http::{Created, Json, NoContent};
use crate::idempotency::IdempotencyKey;
use crate::pagination::{Page, PageQuery};
use crate::session::Moderator;
use crate::state::AppState;

/// Lists the terms that send content to the queue, newest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<ModerationTerm>)))]
#[get("/moderation/terms")]
pub async fn list_moderation_terms(
    _moderator: Moderator,
    state: Data<AppState>,
    page: PageQuery,
) -> ApiResult<Json<Page<ModerationTerm>>> {
    let cursor = page.decode_descending()?;
    Ok(Json(queries::list_terms(&state.pool, cursor).await?))
}

/// Adds a term. It applies to content that is written or edited afterwards.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = ModerationTerm)))]
#[post("/moderation/terms")]
pub async fn create_moderation_term(
    moderator: Moderator,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(term): Json<NewModerationTerm>,
) -> ApiResult<Created<ModerationTerm>> {
    let id = key
        .create_once(&state.pool, moderator.id, async |transaction, id| {
            queries::insert_term(transaction, id, term.text.as_str()).await
        })
        .await?;
    queries::get_term(&state.pool, id).await.map(Created)
}

/// Removes a term. The reports that it caused stay in the queue.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/moderation/terms/{id}")]
pub async fn delete_moderation_term(
    _moderator: Moderator,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    queries::delete_term(&state.pool, *id).await?;
    Ok(NoContent)
}

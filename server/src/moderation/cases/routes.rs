use actix_web::get;
use actix_web::web::{Data, Path};
use uuid::Uuid;

use super::models::{CaseSummary, ModerationCase, QueueCounts, QueueFilter};
use super::queries;
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::pagination::{Page, PageQuery};
use crate::session::Moderator;
use crate::state::AppState;

/// Lists the targets with an open report or a pending appeal, most recently opened first.
#[utoipa::path(
    params(QueueFilter, PageQuery),
    responses((status = OK, body = Page<CaseSummary>)),
)]
#[get("/moderation/queue")]
pub async fn list_moderation_queue(
    moderator: Moderator,
    state: Data<AppState>,
    Query(filter): Query<QueueFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<CaseSummary>>> {
    let cursor = page.decode_descending()?;
    queries::list_open_cases(&state.pool, moderator.id, filter.kind, cursor)
        .await
        .map(Json)
}

/// Counts the cases in the queue.
#[utoipa::path(responses((status = OK, body = QueueCounts)))]
#[get("/moderation/queue/counts")]
pub async fn count_moderation_queue(
    moderator: Moderator,
    state: Data<AppState>,
) -> ApiResult<Json<QueueCounts>> {
    Ok(Json(
        queries::count_open_cases(&state.pool, moderator.id).await?,
    ))
}

/// Returns the case of the target with this ID, open or closed.
#[utoipa::path(responses((status = OK, body = ModerationCase)))]
#[get("/moderation/cases/{id}")]
pub async fn get_moderation_case(
    moderator: Moderator,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<ModerationCase>> {
    queries::get_case(&state.pool, moderator.id, *id)
        .await
        .map(Json)
}

use actix_web::web::{Data, Path};
use actix_web::{delete, get, put};
use uuid::Uuid;

use super::models::{EventDetail, EventFilter, EventPage};
use super::{lists, queries};
use crate::error::ApiResult;
use crate::http::{Json, NoContent, Query};
use crate::legal::Operator;
use crate::pagination::PageQuery;
use crate::session::Member;
use crate::state::AppState;

/// Lists published events: open by earliest end, upcoming by earliest start, others by latest end.
#[utoipa::path(params(EventFilter, PageQuery), responses((status = OK, body = EventPage)))]
#[get("/events")]
pub async fn list_events(
    member: Member,
    state: Data<AppState>,
    Query(filter): Query<EventFilter>,
    page: PageQuery,
) -> ApiResult<Json<EventPage>> {
    let events = lists::list_events(&state.pool, member.id, &filter, &page).await?;
    Ok(Json(events))
}

/// Returns an event with the caller's entry. The brand's managers also see a draft.
#[utoipa::path(responses((status = OK, body = EventDetail)))]
#[get("/events/{id}")]
pub async fn get_event(
    member: Member,
    state: Data<AppState>,
    operator: Data<Operator>,
    id: Path<Uuid>,
) -> ApiResult<Json<EventDetail>> {
    let event = queries::get_event(&state.pool, &operator, member.id, *id).await?;
    Ok(Json(event))
}

/// Requests an `event_open` notification for an upcoming event.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[put("/events/{id}/reminder")]
pub async fn set_event_reminder(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    queries::insert_reminder(&state.pool, member.id, *id).await?;
    Ok(NoContent)
}

/// Removes the caller's opening reminder.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/events/{id}/reminder")]
pub async fn delete_event_reminder(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    queries::delete_reminder(&state.pool, member.id, *id).await?;
    Ok(NoContent)
}

use actix_web::web::{Data, Path};
use actix_web::{delete, get, patch, post};
use uuid::Uuid;

use super::models::{
    EventCancellation, EventChanges, EventStatistics, ManagedEvent, ManagedEventFilter, NewEvent,
    NewEventNotice, StudioEventSummary,
};
use super::{editing, lifecycle, notices, queries};
use crate::error::ApiResult;
use crate::event_browsing::{EventDetail, EventNotice, get_event};
use crate::events::require_owned_event;
use crate::http::{Created, Json, NoContent, Query};
use crate::idempotency::IdempotencyKey;
use crate::legal::Operator;
use crate::pagination::{Page, PageQuery};
use crate::session::BrandManager;
use crate::state::AppState;

/// Lists the events of the manager's brand, drafts included, newest first.
#[utoipa::path(
    params(ManagedEventFilter, PageQuery),
    responses((status = OK, body = Page<ManagedEvent>)),
)]
#[get("/studio/events")]
pub async fn list_managed_events(
    manager: BrandManager,
    state: Data<AppState>,
    Query(filter): Query<ManagedEventFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<ManagedEvent>>> {
    let events =
        queries::list_managed_events(&state.pool, manager.brand_id, filter.state, &page).await?;
    Ok(Json(events))
}

/// Returns the brand's event totals and the events that need a manager.
#[utoipa::path(responses((status = OK, body = StudioEventSummary)))]
#[get("/studio/events/summary")]
pub async fn get_studio_event_summary(
    manager: BrandManager,
    state: Data<AppState>,
) -> ApiResult<Json<StudioEventSummary>> {
    let summary = queries::get_summary(&state.pool, manager.brand_id).await?;
    Ok(Json(summary))
}

/// Returns an event's entries and winners by size, and its claims by status.
#[utoipa::path(responses((status = OK, body = EventStatistics)))]
#[get("/events/{id}/statistics")]
pub async fn get_event_statistics(
    manager: BrandManager,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<EventStatistics>> {
    require_owned_event(&state.pool, manager, *id).await?;
    Ok(Json(queries::get_statistics(&state.pool, *id).await?))
}

/// Creates a draft event for the manager's brand.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = EventDetail)))]
#[post("/events")]
pub async fn create_event(
    manager: BrandManager,
    state: Data<AppState>,
    operator: Data<Operator>,
    key: IdempotencyKey,
    Json(new_event): Json<NewEvent>,
) -> ApiResult<Created<EventDetail>> {
    let id = key
        .create_once(&state.pool, manager.id, async |transaction, id| {
            editing::create_draft(transaction, manager, id, &new_event).await
        })
        .await?;
    let event = get_event(&state.pool, &operator, manager.id, id).await?;
    Ok(Created(event))
}

/// Changes an event that has not ended and has never had an entry.
#[utoipa::path(responses((status = OK, body = EventDetail)))]
#[patch("/events/{id}")]
pub async fn update_event(
    manager: BrandManager,
    state: Data<AppState>,
    operator: Data<Operator>,
    id: Path<Uuid>,
    Json(changes): Json<EventChanges>,
) -> ApiResult<Json<EventDetail>> {
    let mut transaction = state.pool.begin().await?;
    editing::update_event(&mut transaction, manager, *id, &changes).await?;
    transaction.commit().await?;
    let event = get_event(&state.pool, &operator, manager.id, *id).await?;
    Ok(Json(event))
}

/// Deletes a draft event.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/events/{id}")]
pub async fn delete_event(
    manager: BrandManager,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    editing::delete_draft(&mut transaction, manager, *id).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Shows a draft to members and fixes the seed of its draw.
#[utoipa::path(responses((status = OK, body = EventDetail)))]
#[post("/events/{id}/publish")]
pub async fn publish_event(
    manager: BrandManager,
    state: Data<AppState>,
    operator: Data<Operator>,
    id: Path<Uuid>,
) -> ApiResult<Json<EventDetail>> {
    let mut transaction = state.pool.begin().await?;
    lifecycle::publish_event(&mut transaction, manager, *id).await?;
    transaction.commit().await?;
    let event = get_event(&state.pool, &operator, manager.id, *id).await?;
    Ok(Json(event))
}

/// Closes an event without a draw and sends the reason to its entrants.
#[utoipa::path(responses((status = OK, body = EventDetail)))]
#[post("/events/{id}/cancel")]
pub async fn cancel_event(
    manager: BrandManager,
    state: Data<AppState>,
    operator: Data<Operator>,
    id: Path<Uuid>,
    Json(cancellation): Json<EventCancellation>,
) -> ApiResult<Json<EventDetail>> {
    let mut transaction = state.pool.begin().await?;
    lifecycle::cancel_event(&mut transaction, manager, *id, &cancellation.reason).await?;
    transaction.commit().await?;
    let event = get_event(&state.pool, &operator, manager.id, *id).await?;
    Ok(Json(event))
}

/// Appends a notice to a published event and notifies its entrants.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = EventNotice)))]
#[post("/events/{id}/notices")]
pub async fn create_event_notice(
    manager: BrandManager,
    state: Data<AppState>,
    id: Path<Uuid>,
    key: IdempotencyKey,
    Json(notice): Json<NewEventNotice>,
) -> ApiResult<Created<EventNotice>> {
    let notice_id = key
        .create_once(&state.pool, manager.id, async |transaction, notice_id| {
            notices::add_notice(transaction, manager, *id, notice_id, &notice.body).await
        })
        .await?;
    Ok(Created(notices::get_notice(&state.pool, notice_id).await?))
}

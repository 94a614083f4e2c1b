use actix_web::web::{Data, Path};
use actix_web::{delete, get, post, put};
use uuid::Uuid;

use super::models::{ListingAlert, ListingAlertCriteria, NewListingAlert};
use super::queries;
use crate::error::ApiResult;
use crate::http::{Created, Json, NoContent};
use crate::idempotency::IdempotencyKey;
use crate::pagination::{Page, PageQuery};
use crate::session::Member;
use crate::state::AppState;

/// Lists the caller's listing alerts, newest first.
#[utoipa::path(
    params(PageQuery),
    responses((status = OK, body = Page<ListingAlert>)),
)]
#[get("/listing-alerts")]
pub async fn list_listing_alerts(
    member: Member,
    state: Data<AppState>,
    page: PageQuery,
) -> ApiResult<Json<Page<ListingAlert>>> {
    let cursor = page.decode_descending()?;
    queries::list_alerts(&state.pool, member.id, cursor)
        .await
        .map(Json)
}

/// Creates an alert, or sets the maximum price of the caller's alert for that collab and size.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = ListingAlert)))]
#[post("/listing-alerts")]
pub async fn create_listing_alert(
    member: Member,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(alert): Json<NewListingAlert>,
) -> ApiResult<Created<ListingAlert>> {
    let outcome = key
        .find_or_create_once(&state.pool, member.id, async |connection| {
            queries::upsert_alert(connection, member.id, &alert).await
        })
        .await?;
    queries::get_alert(&state.pool, member.id, outcome.id)
        .await
        .map(Created)
}

/// Replaces the size and the maximum price of an alert.
#[utoipa::path(responses((status = OK, body = ListingAlert)))]
#[put("/listing-alerts/{id}")]
pub async fn update_listing_alert(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(criteria): Json<ListingAlertCriteria>,
) -> ApiResult<Json<ListingAlert>> {
    queries::update_alert(&state.pool, member.id, *id, &criteria)
        .await
        .map(Json)
}

/// Deletes an alert.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/listing-alerts/{id}")]
pub async fn delete_listing_alert(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    queries::delete_alert(&state.pool, member.id, *id).await?;
    Ok(NoContent)
}

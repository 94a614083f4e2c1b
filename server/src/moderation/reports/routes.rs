use actix_web::web::{Data, Path};
use actix_web::{get, post};
use uuid::Uuid;

use super::filing::file_report;
use super::models::{NewReport, Report, TradeDispute};
use super::queries;
use crate::error::ApiResult;
use crate::http::{CreatedOrExisting, Json};
use crate::idempotency::IdempotencyKey;
use crate::session::Member;
use crate::state::AppState;

/// Reports a target or disputes a trade. A repeat returns the caller's first report.
#[utoipa::path(
    params(IdempotencyKey),
    responses((status = CREATED, body = Report), (status = OK, body = Report)),
)]
#[post("/reports")]
pub async fn create_report(
    member: Member,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(request): Json<NewReport>,
) -> ApiResult<CreatedOrExisting<Report>> {
    let outcome = key
        .find_or_create_once(&state.pool, member.id, async |connection| {
            file_report(connection, member.id, &request).await
        })
        .await?;
    Ok(CreatedOrExisting {
        body: queries::get_report(&state.pool, member.id, outcome.id).await?,
        is_new: outcome.is_written,
    })
}

/// Returns the state of the dispute of one of the caller's purchases.
#[utoipa::path(responses((status = OK, body = TradeDispute)))]
#[get("/trades/{id}/dispute")]
pub async fn get_trade_dispute(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<TradeDispute>> {
    queries::get_dispute(&state.pool, member.id, *id)
        .await
        .map(Json)
}

use actix_web::web::{Data, Path};
use actix_web::{Either, get, post};
use uuid::Uuid;

use super::filing::{FiledReport, file_report};
use super::models::{NewReport, Report, TradeDispute};
use super::queries;
use crate::error::ApiResult;
use crate::http::{Created, Json};
use crate::session::Member;
use crate::state::AppState;

/// Reports a target or disputes a trade. A repeat returns the caller's first report.
#[utoipa::path(responses((status = CREATED, body = Report), (status = OK, body = Report)))]
#[post("/reports")]
pub async fn create_report(
    member: Member,
    state: Data<AppState>,
    Json(request): Json<NewReport>,
) -> ApiResult<Either<Created<Report>, Json<Report>>> {
    Ok(match file_report(&state.pool, member.id, &request).await? {
        FiledReport::Created(report) => Either::Left(Created(report)),
        FiledReport::Existing(report) => Either::Right(Json(report)),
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

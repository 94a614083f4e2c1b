use actix_web::web::{Data, Path};
use actix_web::{get, post};
use uuid::Uuid;

use super::models::{Trade, TradeCompletion, TradeFilter};
use super::{completion, queries};
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::listings::{Listing, PriceHistory, get_listing};
use crate::pagination::{Page, PageQuery};
use crate::session::Member;
use crate::state::AppState;

/// Sells the caller's listing to a buyer who has sent a message about it.
#[utoipa::path(responses((status = OK, body = Listing)))]
#[post("/listings/{id}/complete")]
pub async fn complete_trade(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(request): Json<TradeCompletion>,
) -> ApiResult<Json<Listing>> {
    let mut transaction = state.pool.begin().await?;
    completion::complete_trade(&mut transaction, member.id, *id, &request).await?;
    transaction.commit().await?;
    get_listing(&state.pool, member.id, *id).await.map(Json)
}

/// Lists the caller's purchases and sales, newest first.
#[utoipa::path(params(TradeFilter, PageQuery), responses((status = OK, body = Page<Trade>)))]
#[get("/me/trades")]
pub async fn list_my_trades(
    member: Member,
    state: Data<AppState>,
    Query(filter): Query<TradeFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<Trade>>> {
    let cursor = page.decode_descending()?;
    queries::list_trades(&state.pool, member.id, filter.role, cursor)
        .await
        .map(Json)
}

/// Returns one of the caller's trades.
#[utoipa::path(responses((status = OK, body = Trade)))]
#[get("/trades/{id}")]
pub async fn get_trade(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Trade>> {
    queries::get_trade(&state.pool, member.id, *id)
        .await
        .map(Json)
}

/// Returns the prices of a collab's latest trades.
#[utoipa::path(responses((status = OK, body = PriceHistory)))]
#[get("/collabs/{id}/price-history")]
pub async fn get_price_history(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<PriceHistory>> {
    queries::get_price_history(&state.pool, member.id, *id)
        .await
        .map(Json)
}

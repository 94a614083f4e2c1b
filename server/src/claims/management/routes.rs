use actix_web::http::header::ContentDisposition;
use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get, post};
use uuid::Uuid;

use super::models::{ClaimExpiry, ClaimFilter, ClaimFulfillment, ManagedClaim, PickupRedemption};
use super::queries::{ClaimSelection, get_managed_claim};
use super::{export, fulfillment, queries};
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::language::Language;
use crate::pagination::{Page, PageQuery};
use crate::session::BrandManager;
use crate::state::AppState;
use crate::validation::Text;

/// Lists an event's claims by rank.
#[utoipa::path(params(ClaimFilter, PageQuery), responses((status = OK, body = Page<ManagedClaim>)))]
#[get("/events/{id}/claims")]
pub async fn list_claims(
    manager: BrandManager,
    state: Data<AppState>,
    id: Path<Uuid>,
    Query(filter): Query<ClaimFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<ManagedClaim>>> {
    let claims = queries::list_claims(&state.pool, manager, *id, filter.status, &page).await?;
    Ok(Json(claims))
}

/// Returns all of an event's claims as UTF-8 CSV with a byte order mark.
#[utoipa::path(responses((status = OK, body = String, content_type = "text/csv")))]
#[get("/events/{id}/claims.csv")]
pub async fn export_claims(
    manager: BrandManager,
    state: Data<AppState>,
    language: Language,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let claims =
        queries::select_claims(&state.pool, manager, *id, ClaimSelection::default()).await?;
    Ok(HttpResponse::Ok()
        .content_type("text/csv; charset=utf-8")
        .insert_header(ContentDisposition::attachment(format!("claims-{id}.csv")))
        .body(export::write_csv(&claims, language)?))
}

/// Fulfills the claim that has a pickup code, in any event of the manager's brand, once.
#[utoipa::path(responses((status = OK, body = ManagedClaim)))]
#[post("/claims/redeem")]
pub async fn redeem_pickup_code(
    manager: BrandManager,
    state: Data<AppState>,
    Json(redemption): Json<PickupRedemption>,
) -> ApiResult<Json<ManagedClaim>> {
    let id = queries::get_claim_id_by_code(&state.pool, manager, &redemption.code).await?;
    fulfillment::redeem_claim(&state.pool, manager, id).await?;
    Ok(Json(get_managed_claim(&state.pool, manager, id).await?))
}

/// Marks a claimed prize fulfilled, or corrects its tracking number.
#[utoipa::path(responses((status = OK, body = ManagedClaim)))]
#[post("/claims/{id}/fulfill")]
pub async fn fulfill_claim(
    manager: BrandManager,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(body): Json<ClaimFulfillment>,
) -> ApiResult<Json<ManagedClaim>> {
    let tracking_number = body.tracking_number.as_ref().and_then(Text::as_non_empty);
    fulfillment::fulfill_claim(&state.pool, manager, *id, tracking_number).await?;
    Ok(Json(get_managed_claim(&state.pool, manager, *id).await?))
}

/// Expires a claim past its pickup or purchase deadline, and promotes the next eligible rank.
#[utoipa::path(responses((status = OK, body = ManagedClaim)))]
#[post("/claims/{id}/expire")]
pub async fn expire_claim(
    manager: BrandManager,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(expiry): Json<ClaimExpiry>,
) -> ApiResult<Json<ManagedClaim>> {
    fulfillment::expire_claim(&state.pool, manager, *id, &expiry.reason).await?;
    Ok(Json(get_managed_claim(&state.pool, manager, *id).await?))
}

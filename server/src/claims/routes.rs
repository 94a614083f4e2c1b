use actix_web::post;
use actix_web::web::{Data, Path};
use uuid::Uuid;

use super::models::{Claim, ClaimRequest};
use super::submission::get_own_claim;
use super::{forfeits, submission};
use crate::error::ApiResult;
use crate::http::Json;
use crate::session::Member;
use crate::state::AppState;

/// Claims the caller's prize. Until it is fulfilled, a repeat corrects the delivery details.
#[utoipa::path(responses((status = OK, body = Claim)))]
#[post("/events/{id}/claim")]
pub async fn claim_prize(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(request): Json<ClaimRequest>,
) -> ApiResult<Json<Claim>> {
    submission::claim_prize(&state.pool, member.id, *id, request).await?;
    Ok(Json(get_own_claim(&state.pool, member.id, *id).await?))
}

/// Declines the caller's unfulfilled prize, which passes to the next eligible rank.
#[utoipa::path(responses((status = OK, body = Claim)))]
#[post("/events/{id}/claim/decline")]
pub async fn decline_prize(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Claim>> {
    forfeits::decline_prize(&state.pool, member.id, *id).await?;
    Ok(Json(get_own_claim(&state.pool, member.id, *id).await?))
}

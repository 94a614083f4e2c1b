use actix_web::body::SizedStream;
use actix_web::http::header::{ContentEncoding, ContentType};
use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get, post};
use uuid::Uuid;

use super::models::{DrawProof, Winner, WinnerFilter};
use super::ticket_list::{count_list_bytes, stream_ticket_list};
use super::{execution, queries};
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::pagination::{Page, PageQuery};
use crate::session::{BrandManager, Member};
use crate::state::AppState;
use crate::visibility::{TargetType, require_visible};

/// Draws the winners, at or after `announceAt`. A repeat returns the stored result.
#[utoipa::path(responses((status = OK, body = DrawProof)))]
#[post("/events/{id}/draw")]
pub async fn run_draw(
    manager: BrandManager,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<DrawProof>> {
    execution::run_draw(&state.pool, manager, *id).await?;
    let proof = queries::get_proof(&state.pool, manager.id, *id).await?;
    Ok(Json(proof))
}

/// Returns the seed and the result of a finished draw.
#[utoipa::path(responses((status = OK, body = DrawProof)))]
#[get("/events/{id}/draw")]
pub async fn get_draw_proof(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<DrawProof>> {
    Ok(Json(queries::get_proof(&state.pool, member.id, *id).await?))
}

/// Returns the sorted ticket IDs of a finished draw, one a line, without a final newline.
#[utoipa::path(responses((status = OK, body = String, content_type = "text/plain")))]
#[get("/events/{id}/tickets")]
pub async fn get_ticket_list(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let ticket_count = queries::count_drawn_tickets(&state.pool, member.id, *id).await?;
    let byte_count = count_list_bytes(ticket_count) as u64;
    let lines = stream_ticket_list(state.pool.clone(), *id);
    Ok(HttpResponse::Ok()
        .content_type(ContentType::plaintext())
        // Compression would remove Content-Length, from which clients show progress.
        .insert_header(ContentEncoding::Identity)
        .body(SizedStream::new(byte_count, lines)))
}

/// Lists the winners of the draw, or the promoted winners, by rank.
#[utoipa::path(params(WinnerFilter, PageQuery), responses((status = OK, body = Page<Winner>)))]
#[get("/events/{id}/winners")]
pub async fn list_winners(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    Query(filter): Query<WinnerFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<Winner>>> {
    require_visible(&state.pool, member.id, TargetType::Event, *id).await?;
    let winners =
        queries::list_winners(&state.pool, member.id, *id, filter.is_promotion, &page).await?;
    Ok(Json(winners))
}

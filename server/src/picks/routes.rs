use actix_web::http::header::ContentType;
use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get};
use uuid::Uuid;

use super::loader::PicksLoader;
use super::models::{Picks, PicksSection};
use super::queries::{self, SectionScope};
use crate::error::ApiResult;
use crate::http::Json;
use crate::session::{Editor, Member};
use crate::state::AppState;

/// Returns the active sections of Picks and the latest articles.
#[utoipa::path(responses((status = OK, body = Picks)))]
#[get("/picks")]
pub async fn get_picks(_member: Member, loader: Data<PicksLoader>) -> ApiResult<HttpResponse> {
    let body = loader.load_json().await?;
    Ok(HttpResponse::Ok()
        .content_type(ContentType::json())
        .body(body))
}

/// Returns Picks as members would see it if every section were active.
#[utoipa::path(responses((status = OK, body = Picks)))]
#[get("/studio/picks/preview")]
pub async fn get_picks_preview(_editor: Editor, state: Data<AppState>) -> ApiResult<Json<Picks>> {
    let picks = queries::get_picks(&state.pool, SectionScope::All).await?;
    Ok(Json(picks))
}

/// Returns an active section with all of its visible items.
#[utoipa::path(responses((status = OK, body = PicksSection)))]
#[get("/picks/sections/{id}")]
pub async fn get_picks_section(
    _member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<PicksSection>> {
    queries::get_section(&state.pool, *id).await.map(Json)
}

use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, delete, get, post, put};
use uuid::Uuid;

use super::cards::list_collab_cards;
use super::first_page::FirstPageLoader;
use super::models::{Collab, CollabCard, CollabFilter};
use super::queries;
use crate::error::ApiResult;
use crate::http::{Json, NoContent, Query};
use crate::pagination::{Page, PageQuery};
use crate::search::SearchQuery;
use crate::session::Member;
use crate::state::AppState;

/// Lists or searches published collabs, newest first.
#[utoipa::path(
    params(CollabFilter, SearchQuery, PageQuery),
    responses((status = OK, body = Page<CollabCard>)),
)]
#[get("/collabs")]
pub async fn list_collabs(
    member: Member,
    state: Data<AppState>,
    first_page_loader: Data<FirstPageLoader>,
    Query(filter): Query<CollabFilter>,
    Query(search): Query<SearchQuery>,
    page: PageQuery,
) -> ApiResult<HttpResponse> {
    let search = search.as_deref();
    if filter.is_empty() && search.is_none() && page.page.is_none() {
        let first_page = first_page_loader.load_page(member.id).await?;
        return Ok(HttpResponse::Ok().json(first_page));
    }
    let cards = list_collab_cards(&state.pool, member.id, &filter, search, &page).await?;
    Ok(HttpResponse::Ok().json(cards))
}

/// Returns a collab. The managers of its partners also see it while it is not published.
#[utoipa::path(responses((status = OK, body = Collab)))]
#[get("/collabs/{id}")]
pub async fn get_collab(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Collab>> {
    let collab = queries::get_collab(&state.pool, member.id, *id).await?;
    Ok(Json(collab))
}

/// Records the time of the caller's latest view of a collab.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/collabs/{id}/views")]
pub async fn record_collab_view(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    queries::upsert_view(&state.pool, member.id, *id).await?;
    Ok(NoContent)
}

/// Requests a `release` notification for a collab that is not released yet.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[put("/collabs/{id}/reminder")]
pub async fn set_collab_reminder(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    queries::insert_reminder(&state.pool, member.id, *id).await?;
    Ok(NoContent)
}

/// Removes the caller's release reminder.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/collabs/{id}/reminder")]
pub async fn delete_collab_reminder(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    queries::delete_reminder(&state.pool, member.id, *id).await?;
    Ok(NoContent)
}

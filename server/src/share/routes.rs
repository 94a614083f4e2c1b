use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get};

use super::models::{SharePage, ShareTarget};
use super::queries;
use crate::error::{ApiResult, StatusCode};
use crate::http::render_page;
use crate::language::Language;
use crate::state::AppState;

/// Returns the page of a share link. For an invisible target it is a 404 page that reveals nothing.
#[utoipa::path(
    security(()),
    params(ShareTarget),
    responses((status = OK, body = String, content_type = "text/html")),
)]
#[get("/share/{type}/{id}")]
pub async fn get_share_page(
    state: Data<AppState>,
    language: Language,
    target: Path<ShareTarget>,
) -> ApiResult<HttpResponse> {
    let preview = queries::find_preview(&state.pool, &target).await?;
    let status = match preview {
        Some(_) => StatusCode::OK,
        None => StatusCode::NOT_FOUND,
    };
    render_page(status, &SharePage { language, preview })
}

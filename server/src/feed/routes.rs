use actix_web::get;
use actix_web::web::Data;

use super::models::FeedItem;
use super::queries;
use crate::error::ApiResult;
use crate::http::Json;
use crate::pagination::{Page, PageQuery};
use crate::session::Member;
use crate::state::AppState;

/// Lists what the caller's followed sources have published, newest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<FeedItem>)))]
#[get("/feed/following")]
pub async fn list_following_feed(
    member: Member,
    state: Data<AppState>,
    page: PageQuery,
) -> ApiResult<Json<Page<FeedItem>>> {
    let ids = queries::list_content_ids(&state.pool, member.id, page.decode_descending()?).await?;
    Ok(Json(Page {
        items: queries::load_items(&state.pool, member.id, &ids.items).await?,
        next_cursor: ids.next_cursor,
    }))
}

use actix_web::web::{Data, Path};
use actix_web::{delete, get, put};

use super::models::{BlockPath, ChatPartner, UserBlock};
use super::queries;
use crate::error::ApiResult;
use crate::http::{Json, NoContent};
use crate::pagination::{Page, PageQuery};
use crate::session::Member;
use crate::state::AppState;

/// Lists the members whom the caller blocks, newest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<UserBlock>)))]
#[get("/blocks")]
pub async fn list_blocks(
    member: Member,
    state: Data<AppState>,
    page: PageQuery,
) -> ApiResult<Json<Page<UserBlock>>> {
    let cursor = page.decode_descending()?;
    Ok(Json(
        queries::list_blocks(&state.pool, member.id, cursor).await?,
    ))
}

/// Blocks a member and ends the follows in both directions.
#[utoipa::path(params(BlockPath), responses((status = NO_CONTENT)))]
#[put("/blocks/{userId}")]
pub async fn block_user(
    member: Member,
    state: Data<AppState>,
    path: Path<BlockPath>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    queries::insert_block(&mut transaction, member.id, path.user_id).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Removes the caller's block of a member. Threads return; follows do not.
#[utoipa::path(params(BlockPath), responses((status = NO_CONTENT)))]
#[delete("/blocks/{userId}")]
pub async fn unblock_user(
    member: Member,
    state: Data<AppState>,
    path: Path<BlockPath>,
) -> ApiResult<NoContent> {
    queries::delete_block(&state.pool, member.id, path.user_id).await?;
    Ok(NoContent)
}

/// Lists the caller's chat partners of the last 30 days, also across a block, so that they stay reportable.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<ChatPartner>)))]
#[get("/me/chat-partners")]
pub async fn list_chat_partners(
    member: Member,
    state: Data<AppState>,
    page: PageQuery,
) -> ApiResult<Json<Page<ChatPartner>>> {
    let cursor = page.decode_descending()?;
    Ok(Json(
        queries::list_chat_partners(&state.pool, member.id, cursor).await?,
    ))
}

use actix_web::web::{Data, Path};
use actix_web::{delete, put};

use super::models::LikeTarget;
use super::queries;
use crate::error::ApiResult;
use crate::http::NoContent;
use crate::session::Member;
use crate::state::AppState;

/// Likes a target. Repeating it changes nothing.
#[utoipa::path(params(LikeTarget), responses((status = NO_CONTENT)))]
#[put("/likes/{type}/{id}")]
pub async fn like_target(
    member: Member,
    state: Data<AppState>,
    target: Path<LikeTarget>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    queries::insert_like(&mut transaction, member.id, &target).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Removes the caller's like, also from a target that is no longer visible.
#[utoipa::path(params(LikeTarget), responses((status = NO_CONTENT)))]
#[delete("/likes/{type}/{id}")]
pub async fn unlike_target(
    member: Member,
    state: Data<AppState>,
    target: Path<LikeTarget>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    queries::delete_like(&mut transaction, member.id, &target).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

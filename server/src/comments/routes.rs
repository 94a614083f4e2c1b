use actix_web::web::{Data, Path};
use actix_web::{delete, get, post};
use uuid::Uuid;

use super::models::{Comment, NewComment};
use super::queries;
use crate::error::ApiResult;
use crate::http::{Created, Json, NoContent};
use crate::idempotency::IdempotencyKey;
use crate::pagination::{Page, PageQuery};
use crate::session::Member;
use crate::state::AppState;

/// Lists a post's comments, newest last.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<Comment>)))]
#[get("/posts/{id}/comments")]
pub async fn list_comments(
    member: Member,
    state: Data<AppState>,
    post_id: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<Comment>>> {
    queries::list_comments(&state.pool, member.id, *post_id, page.decode_ascending()?)
        .await
        .map(Json)
}

/// Comments on a post, and notifies its author.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = Comment)))]
#[post("/posts/{id}/comments")]
pub async fn create_comment(
    member: Member,
    state: Data<AppState>,
    post_id: Path<Uuid>,
    key: IdempotencyKey,
    Json(comment): Json<NewComment>,
) -> ApiResult<Created<Comment>> {
    let id = key
        .create_once(&state.pool, member.id, async |connection, id| {
            queries::insert_comment(connection, member.id, *post_id, id, &comment.body).await
        })
        .await?;
    queries::get_comment(&state.pool, id).await.map(Created)
}

/// Deletes a comment that the caller wrote, or one on a post of the caller.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/comments/{id}")]
pub async fn delete_comment(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    queries::delete_comment(&mut transaction, member.id, *id).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

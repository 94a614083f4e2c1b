use actix_web::web::{Data, Path};
use actix_web::{delete, get, patch, post};
use uuid::Uuid;

use super::models::{NewPost, Post, PostCard, PostChanges, PostFilter};
use super::{editing, queries};
use crate::error::ApiResult;
use crate::http::{Created, Json, NoContent, Query};
use crate::idempotency::IdempotencyKey;
use crate::pagination::{Page, PageQuery};
use crate::session::Member;
use crate::state::AppState;
use crate::visibility::{TargetType, require_visible};

/// Lists posts, newest first.
#[utoipa::path(params(PostFilter, PageQuery), responses((status = OK, body = Page<PostCard>)))]
#[get("/posts")]
pub async fn list_posts(
    member: Member,
    state: Data<AppState>,
    Query(filter): Query<PostFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<PostCard>>> {
    let cursor = page.decode_descending()?;
    Ok(Json(match filter.collab_id {
        Some(id) => queries::list_collab_posts(&state.pool, member.id, id, cursor).await?,
        None => queries::list_posts(&state.pool, member.id, cursor).await?,
    }))
}

/// Lists a user's posts, newest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<PostCard>)))]
#[get("/users/{id}/posts")]
pub async fn list_user_posts(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<PostCard>>> {
    let cursor = page.decode_descending()?;
    require_visible(&state.pool, member.id, TargetType::User, *id).await?;
    let posts = queries::list_author_posts(&state.pool, member.id, *id, cursor).await?;
    Ok(Json(posts))
}

/// Publishes a post.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = Post)))]
#[post("/posts")]
pub async fn create_post(
    member: Member,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(new_post): Json<NewPost>,
) -> ApiResult<Created<Post>> {
    let id = key
        .create_once(&state.pool, member.id, async |connection, id| {
            editing::insert_post(connection, member.id, id, &new_post).await
        })
        .await?;
    queries::get_post(&state.pool, member.id, id)
        .await
        .map(Created)
}

/// Returns a post.
#[utoipa::path(responses((status = OK, body = Post)))]
#[get("/posts/{id}")]
pub async fn get_post(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Post>> {
    queries::get_post(&state.pool, member.id, *id)
        .await
        .map(Json)
}

/// Edits a post of the caller. A hidden post stays hidden.
#[utoipa::path(responses((status = OK, body = Post)))]
#[patch("/posts/{id}")]
pub async fn update_post(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(changes): Json<PostChanges>,
) -> ApiResult<Json<Post>> {
    let mut transaction = state.pool.begin().await?;
    editing::update_post(&mut transaction, member.id, *id, &changes).await?;
    transaction.commit().await?;
    queries::get_post(&state.pool, member.id, *id)
        .await
        .map(Json)
}

/// Deletes a post of the caller, with its likes and comments.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/posts/{id}")]
pub async fn delete_post(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    editing::delete_post(&mut transaction, member.id, *id).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

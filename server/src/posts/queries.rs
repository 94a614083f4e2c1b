use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::models::{Post, PostCard};
use crate::error::{ApiResult, NOT_FOUND};
use crate::pagination::{Cursor, Page};

pub struct LockedPost {
    pub id: Uuid,
    pub author_id: Uuid,
    pub image_ids: Vec<Uuid>,
    pub collab_ids: Vec<Uuid>,
}

/// Locks a post, visible or not. Whatever changes a post's likes or comments takes this lock
/// first, so that its counter update cannot deadlock with the post's deletion.
pub async fn lock_post(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<LockedPost>> {
    sqlx::query_as!(
        LockedPost,
        "SELECT id, author_id, image_ids, collab_ids FROM posts WHERE id = $1 FOR NO KEY UPDATE",
        id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn get_post(pool: &PgPool, viewer_id: Uuid, id: Uuid) -> ApiResult<Post> {
    sqlx::query_as!(
        Post,
        r#"SELECT (SELECT describe_post_cards($1, ARRAY[id])) AS "card!: _",
               to_jsonb(array_remove(ARRAY(SELECT describe_collab(unnest(collab_ids))), NULL))
                   AS "tagged_collabs!: _"
           FROM posts
           WHERE id = $2 AND can_view_content($1, author_id, hidden_at)"#,
        viewer_id,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

/// Returns the cards of the visible posts among `post_ids`, in that order.
pub async fn load_post_cards(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    post_ids: &[Uuid],
) -> sqlx::Result<Vec<PostCard>> {
    let rows = sqlx::query_scalar!(
        r#"SELECT describe_post_cards($1, ARRAY(
               SELECT id FROM posts
               WHERE id = ANY ($2) AND can_view_content($1, author_id, hidden_at)
               ORDER BY array_position($2, id)
           )) AS "card!: Json<PostCard>""#,
        viewer_id,
        post_ids,
    )
    .fetch_all(executor)
    .await?;
    Ok(rows.into_iter().map(|Json(card)| card).collect())
}

pub async fn list_posts(
    pool: &PgPool,
    viewer_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<PostCard>> {
    sqlx::query_scalar!(
        r#"SELECT describe_post_cards($1, ARRAY(
               SELECT id FROM posts
               WHERE (created_at, id) < ($2, $3) AND can_view_content($1, author_id, hidden_at)
               ORDER BY created_at DESC, id DESC LIMIT 21
           )) AS "card!: Json<PostCard>""#,
        viewer_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await
    .map(build_page)
}

pub async fn list_collab_posts(
    pool: &PgPool,
    viewer_id: Uuid,
    collab_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<PostCard>> {
    sqlx::query_scalar!(
        r#"SELECT describe_post_cards($1, ARRAY(
               SELECT id FROM post_tags JOIN posts ON id = post_id
               WHERE collab_id = $2 AND can_view_collab($1, $2) AND (posted_at, post_id) < ($3, $4)
                   AND can_view_content($1, author_id, hidden_at)
               ORDER BY posted_at DESC, post_id DESC LIMIT 21
           )) AS "card!: Json<PostCard>""#,
        viewer_id,
        collab_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await
    .map(build_page)
}

pub async fn list_author_posts(
    pool: &PgPool,
    viewer_id: Uuid,
    author_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<PostCard>> {
    sqlx::query_scalar!(
        r#"SELECT describe_post_cards($1, ARRAY(
               SELECT id FROM posts
               WHERE author_id = $2 AND (created_at, id) < ($3, $4)
                   AND can_view_content($1, author_id, hidden_at)
               ORDER BY created_at DESC, id DESC LIMIT 21
           )) AS "card!: Json<PostCard>""#,
        viewer_id,
        author_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await
    .map(build_page)
}

fn build_page(rows: Vec<Json<PostCard>>) -> Page<PostCard> {
    Page::from_rows(rows, |card| (card.created_at, card.id)).map(|Json(card)| card)
}

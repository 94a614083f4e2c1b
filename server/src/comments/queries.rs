use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::errors::COMMENT_NOT_DELETABLE;
use super::models::Comment;
use crate::error::{ApiResult, NOT_FOUND};
use crate::notifications::withdraw_notifications;
use crate::pagination::{Cursor, Page};
use crate::posts::{announce_comment, lock_post};
use crate::visibility::{TargetType, require_visible};

pub async fn list_comments(
    pool: &PgPool,
    viewer_id: Uuid,
    post_id: Uuid,
    cursor: Cursor,
) -> ApiResult<Page<Comment>> {
    require_visible(pool, viewer_id, TargetType::Post, post_id).await?;
    let rows = sqlx::query_as!(
        Comment,
        r#"SELECT id, post_id, author_id, describe_user(author_id) AS "author!: _", body,
               hidden_at IS NOT NULL AS "is_hidden!", false AS "deleted!", created_at
           FROM comments
           WHERE post_id = $2 AND (created_at, id) > ($3, $4) AND can_view_content($1, author_id, hidden_at)
           ORDER BY created_at, id LIMIT 21"#,
        viewer_id,
        post_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(rows, |row| (row.created_at, row.id)))
}

pub async fn get_comment(pool: &PgPool, id: Uuid) -> ApiResult<Comment> {
    sqlx::query_as!(
        Comment,
        r#"SELECT id, post_id, author_id, describe_user(author_id) AS "author!: _", body,
               hidden_at IS NOT NULL AS "is_hidden!", false AS "deleted!", created_at
           FROM comments WHERE id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn insert_comment(
    connection: &mut PgConnection,
    author_id: Uuid,
    post_id: Uuid,
    id: Uuid,
    body: &str,
) -> ApiResult<()> {
    let post = lock_post(connection, post_id).await?.ok_or(NOT_FOUND)?;
    require_visible(&mut *connection, author_id, TargetType::Post, post_id).await?;
    sqlx::query!(
        "INSERT INTO comments (id, post_id, author_id, body) VALUES ($1, $2, $3, $4)",
        id,
        post_id,
        author_id,
        body,
    )
    .execute(&mut *connection)
    .await?;
    Ok(announce_comment(connection, &post, author_id, id, body).await?)
}

/// The comment's author can delete it also after the post became invisible to them.
pub async fn delete_comment(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    let comment = sqlx::query!(
        "SELECT post_id, author_id FROM comments
         WHERE id = $2 AND (author_id = $1 OR can_view_comment($1, id))",
        user_id,
        id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(NOT_FOUND)?;
    let post = lock_post(connection, comment.post_id)
        .await?
        .ok_or(NOT_FOUND)?;
    if user_id != comment.author_id && user_id != post.author_id {
        return Err(COMMENT_NOT_DELETABLE);
    }
    sqlx::query!("DELETE FROM comments WHERE id = $1", id)
        .execute(&mut *connection)
        .await?;
    Ok(withdraw_notifications(connection, id).await?)
}

use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::{NOT_POST_AUTHOR, TAGGED_COLLAB_UNAVAILABLE};
use super::models::{NewPost, PostChanges};
use super::queries::{LockedPost, lock_post};
use crate::error::{ApiResult, NOT_FOUND};
use crate::media::{ImageField, release_images, replace_images};
use crate::notifications::withdraw_notifications;
use crate::target_likes::delete_target_likes;
use crate::visibility::{TargetType, require_visible};

const PHOTOS: ImageField = ImageField::public("post", "photoUrls");

pub async fn insert_post(
    connection: &mut PgConnection,
    author_id: Uuid,
    id: Uuid,
    post: &NewPost,
) -> ApiResult<()> {
    let image_ids = replace_images(connection, PHOTOS, id, author_id, &post.photo_urls).await?;
    let collab_ids = validate_tags(connection, &post.tagged_collab_ids, &[]).await?;
    sqlx::query!(
        "INSERT INTO posts (id, author_id, image_ids, collab_ids, caption) VALUES ($1, $2, $3, $4, $5)",
        id,
        author_id,
        &image_ids,
        &collab_ids,
        post.caption.as_str(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_post(
    connection: &mut PgConnection,
    author_id: Uuid,
    id: Uuid,
    changes: &PostChanges,
) -> ApiResult<()> {
    let post = lock_own_post(connection, author_id, id).await?;
    let image_ids = match &changes.photo_urls {
        Some(urls) => replace_images(connection, PHOTOS, id, author_id, urls).await?,
        None => post.image_ids,
    };
    let collab_ids = match &changes.tagged_collab_ids {
        Some(ids) => {
            let sent_ids = validate_tags(connection, ids, &post.collab_ids).await?;
            merge_unpublished_tags(connection, sent_ids, &post.collab_ids).await?
        }
        None => post.collab_ids,
    };
    sqlx::query!(
        "UPDATE posts
         SET image_ids = $2, collab_ids = $3, caption = coalesce($4, caption), edited_at = now()
         WHERE id = $1 AND (image_ids, collab_ids, caption) <> ($2, $3, coalesce($4, caption))",
        id,
        &image_ids,
        &collab_ids,
        changes.caption.as_deref(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_post(
    connection: &mut PgConnection,
    author_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    lock_own_post(connection, author_id, id).await?;
    Ok(erase_posts(connection, &[id]).await?)
}

/// Deletes posts with their comments, likes and notifications, and releases their photos.
pub async fn erase_posts(connection: &mut PgConnection, post_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM posts WHERE id = ANY ($1)", post_ids)
        .execute(&mut *connection)
        .await?;
    delete_target_likes(connection, TargetType::Post, post_ids).await?;
    for &post_id in post_ids {
        withdraw_notifications(connection, post_id).await?;
    }
    release_images(connection, PHOTOS.owner_type, post_ids).await
}

async fn lock_own_post(
    connection: &mut PgConnection,
    author_id: Uuid,
    id: Uuid,
) -> ApiResult<LockedPost> {
    let post = lock_post(connection, id).await?.ok_or(NOT_FOUND)?;
    if post.author_id != author_id {
        require_visible(connection, author_id, TargetType::Post, id).await?;
        return Err(NOT_POST_AUTHOR);
    }
    Ok(post)
}

/// Returns `collab_ids` without repeats. Each must be published or among `previous_ids`, so that
/// a post stays editable after one of its collabs is unpublished.
async fn validate_tags(
    connection: &mut PgConnection,
    collab_ids: &[Uuid],
    previous_ids: &[Uuid],
) -> ApiResult<Vec<Uuid>> {
    let tags = sqlx::query!(
        r#"SELECT id AS "id!", id = ANY ($2) OR can_view_collab(NULL, id) AS "is_valid!"
           FROM unnest($1::uuid[]) AS id
           GROUP BY id ORDER BY array_position($1, id)"#,
        collab_ids,
        previous_ids,
    )
    .fetch_all(connection)
    .await?;
    if tags.iter().any(|tag| !tag.is_valid) {
        return Err(TAGGED_COLLAB_UNAVAILABLE.with_field("taggedCollabIds"));
    }
    Ok(tags.into_iter().map(|tag| tag.id).collect())
}

/// Inserts each unpublished collab of `previous_ids` into `collab_ids`, at its previous index.
/// Responses omit such a tag, so its absence from a request does not remove it.
async fn merge_unpublished_tags(
    connection: &mut PgConnection,
    mut collab_ids: Vec<Uuid>,
    previous_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    let unpublished_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM unnest($1::uuid[]) AS id WHERE NOT can_view_collab(NULL, id)"#,
        previous_ids,
    )
    .fetch_all(connection)
    .await?;
    for (index, id) in previous_ids.iter().enumerate() {
        if unpublished_ids.contains(id) && !collab_ids.contains(id) {
            collab_ids.insert(index.min(collab_ids.len()), *id);
        }
    }
    Ok(collab_ids)
}

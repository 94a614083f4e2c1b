//! Erases what a deleted account published. A function that returns a count erases one batch.

use sqlx::PgConnection;
use uuid::Uuid;

use super::BATCH_SIZE;
use crate::accounts::models::AVATAR;
use crate::chat::MESSAGE_IMAGE;
use crate::error::ApiResult;
use crate::{listings, media, posts, trades};

pub async fn delete_posts(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<usize> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM posts WHERE author_id = $1 LIMIT $2",
        user_id,
        BATCH_SIZE
    )
    .fetch_all(&mut *connection)
    .await?;
    posts::erase_posts(connection, &ids).await?;
    Ok(ids.len())
}

pub async fn delete_listings(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<usize> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM listings WHERE seller_id = $1 AND deleted_at IS NULL LIMIT $2",
        user_id,
        BATCH_SIZE,
    )
    .fetch_all(&mut *connection)
    .await?;
    for &id in &ids {
        listings::delete_listing(connection, user_id, id).await?;
    }
    Ok(ids.len())
}

/// Keeps the images of a report's copy, for moderators only, and those that staff uploaded for a
/// brand or an article.
pub async fn delete_images(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<usize> {
    let owner_types = [
        AVATAR.owner_type,
        MESSAGE_IMAGE.owner_type,
        trades::COVER_OWNER_TYPE,
    ];
    media::delete_uploads(connection, user_id, &owner_types, BATCH_SIZE).await
}

pub async fn delete_comments(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<usize> {
    let ids = sqlx::query_scalar!(
        "DELETE FROM comments WHERE id IN (SELECT id FROM comments WHERE author_id = $1 LIMIT $2)
         RETURNING id",
        user_id,
        BATCH_SIZE,
    )
    .fetch_all(connection)
    .await?;
    Ok(ids.len())
}

/// Erases replies to reviews, and the threads and listings that no other member can read. A listing
/// with a thread keeps its row, and keeps its title only if it was traded.
pub async fn erase_market_history(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH replies AS (
             DELETE FROM review_replies USING reviews WHERE reviews.id = review_id AND to_user_id = $1
         ), fan_outs AS (
             DELETE FROM notification_fan_outs
             WHERE target_id IN (SELECT id FROM listings WHERE seller_id = $1)
         )
         DELETE FROM threads USING users AS partner
         WHERE $1 IN (buyer_id, seller_id) AND partner.id = get_partner_id($1, threads)
             AND partner.deleted_at IS NOT NULL",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "WITH untraded AS (
             SELECT id, EXISTS (SELECT FROM threads WHERE listing_id = listings.id) AS has_thread
             FROM listings
             WHERE seller_id = $1 AND NOT EXISTS (SELECT FROM trades WHERE listing_id = listings.id)
         ), deleted AS (
             DELETE FROM listings WHERE id IN (SELECT id FROM untraded WHERE NOT has_thread)
         )
         UPDATE listings SET title = '', collab_id = NULL, claim_id = NULL
         WHERE id IN (SELECT id FROM untraded WHERE has_thread)",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

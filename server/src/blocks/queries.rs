use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::errors::CANNOT_BLOCK_SELF;
use super::models::{ChatPartner, UserBlock};
use crate::error::{ApiResult, MapConstraint, NOT_FOUND};
use crate::follows::lock_users;
use crate::pagination::{Cursor, Page};

const RECENT_CHAT_DAYS: i32 = 30;

/// Accepts a member who is invisible to `blocker_id`, so that both sides can block.
pub async fn insert_block(
    connection: &mut PgConnection,
    blocker_id: Uuid,
    blocked_id: Uuid,
) -> ApiResult<()> {
    lock_users(connection, [blocker_id, blocked_id]).await?;
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND registered_at IS NOT NULL AND deleted_at IS NULL",
        blocked_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(NOT_FOUND)?;
    sqlx::query!(
        "WITH unfollowed AS (
             DELETE FROM follows WHERE (follower_id, target_id) IN (($1, $2), ($2, $1))
         )
         INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        blocker_id,
        blocked_id,
    )
    .execute(connection)
    .await
    .map_constraint("blocks_not_self", CANNOT_BLOCK_SELF)?;
    Ok(())
}

pub async fn delete_block(pool: &PgPool, blocker_id: Uuid, blocked_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
        blocker_id,
        blocked_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn list_blocks(
    pool: &PgPool,
    blocker_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<UserBlock>> {
    let rows = sqlx::query_as!(
        UserBlock,
        r#"SELECT blocked_id AS user_id, describe_visible_user(NULL, blocked_id) AS "user: _",
               blocks.created_at
           FROM blocks JOIN users ON users.id = blocked_id
           WHERE blocker_id = $1 AND (blocks.created_at, blocked_id) < ($2, $3) AND deleted_at IS NULL
           ORDER BY blocks.created_at DESC, blocked_id DESC
           LIMIT 21"#,
        blocker_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(rows, |row| (row.created_at, row.user_id)))
}

pub async fn list_chat_partners(
    pool: &PgPool,
    viewer_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<ChatPartner>> {
    let rows = sqlx::query_as!(
        ChatPartner,
        r#"SELECT describe_user(id) AS "user!: _", last_message_at AS "last_message_at!",
               EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = id) AS "is_blocked!"
           FROM (
               SELECT get_partner_id($1, threads) AS id, max(last_message_at) AS last_message_at
               FROM threads
               WHERE $1 IN (buyer_id, seller_id)
                   AND last_message_at > now() - make_interval(days => $4)
                   AND has_member_message(threads.id)
               GROUP BY 1
           ) AS partners
           WHERE (last_message_at, id) < ($2, $3) AND get_participant_status(id) = 'active'
           ORDER BY last_message_at DESC, id DESC
           LIMIT 21"#,
        viewer_id,
        cursor.key,
        cursor.id,
        RECENT_CHAT_DAYS,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(rows, |row| {
        (row.last_message_at, row.user.id)
    }))
}

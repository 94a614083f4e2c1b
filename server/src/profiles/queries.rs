use chrono::{DateTime, Utc};
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::Profile;
use crate::error::{ApiResult, NOT_FOUND};
use crate::pagination::{Cursor, Page};
use crate::users::models::UserCard;

struct FollowRow {
    created_at: DateTime<Utc>,
    card: Json<UserCard>,
}

pub async fn get_profile(pool: &PgPool, viewer_id: Uuid, id: Uuid) -> ApiResult<Profile> {
    sqlx::query_as!(
        Profile,
        r#"SELECT describe_trust_profile(id) AS "trust!: _", bio,
               count_user_posts($1, id) AS "post_count!",
               count_followers($1, users) AS "follower_count!",
               count_following($1, users) AS "following_count!",
               is_following($1, id) AS "is_following!", is_following(id, $1) AS "follows_viewer!",
               hidden_at IS NOT NULL AS "is_hidden!", build_share_url('user', id) AS "share_url!"
           FROM users WHERE id = $2 AND can_view_user($1, id)"#,
        viewer_id,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn list_followers(
    pool: &PgPool,
    viewer_id: Uuid,
    user_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<UserCard>> {
    sqlx::query_as!(
        FollowRow,
        r#"SELECT created_at, describe_user_card($1, follower_id) AS "card!: _"
           FROM follows
           WHERE target_id = $2 AND target_type = 'user' AND (created_at, follower_id) < ($3, $4)
               AND can_view_user($1, follower_id)
           ORDER BY created_at DESC, follower_id DESC LIMIT 21"#,
        viewer_id,
        user_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await
    .map(build_page)
}

pub async fn list_followed_users(
    pool: &PgPool,
    viewer_id: Uuid,
    user_id: Uuid,
    cursor: Cursor,
) -> sqlx::Result<Page<UserCard>> {
    sqlx::query_as!(
        FollowRow,
        r#"SELECT created_at, describe_user_card($1, target_id) AS "card!: _"
           FROM follows
           WHERE follower_id = $2 AND target_type = 'user' AND (created_at, target_id) < ($3, $4)
               AND can_view_user($1, target_id)
           ORDER BY created_at DESC, target_id DESC LIMIT 21"#,
        viewer_id,
        user_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await
    .map(build_page)
}

fn build_page(rows: Vec<FollowRow>) -> Page<UserCard> {
    Page::from_rows(rows, |row| (row.created_at, row.card.summary.id)).map(|row| row.card.0)
}

use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::Profile;
use crate::error::{ApiResult, NOT_FOUND};
use crate::pagination::{Cursor, Page};
use crate::users::models::UserCard;
use crate::visibility::{TargetType, require_visible};

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum FollowList {
    Followers,
    Following,
}

pub async fn get_profile(pool: &PgPool, viewer_id: Uuid, id: Uuid) -> ApiResult<Profile> {
    sqlx::query_as!(
        Profile,
        r#"SELECT describe_trust_profile(id) AS "trust!: _", bio,
               count_user_posts($1, id) AS "post_count!",
               (SELECT * FROM count_followers($1, id, follower_count)) AS "follower_count!",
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

/// Lists the members in `list` of the member `user_id`, latest follow first.
pub async fn list_follow_cards(
    pool: &PgPool,
    viewer_id: Uuid,
    user_id: Uuid,
    list: FollowList,
    cursor: Cursor,
) -> ApiResult<Page<UserCard>> {
    require_visible(pool, viewer_id, TargetType::User, user_id).await?;
    let rows = sqlx::query!(
        r#"SELECT created_at AS "created_at!", describe_user_card($1, listed_id) AS "card!: Json<UserCard>"
           FROM (
               SELECT true, target_id, follower_id, target_type, created_at FROM follows
               UNION ALL
               SELECT false, follower_id, target_id, target_type, created_at FROM follows
           ) AS lists (is_follower, owner_id, listed_id, target_type, created_at)
           WHERE owner_id = $2 AND is_follower = $3 AND target_type = 'user'
               AND (created_at, listed_id) < ($4, $5) AND can_view_user($1, listed_id)
           ORDER BY created_at DESC, listed_id DESC LIMIT 21"#,
        viewer_id,
        user_id,
        list == FollowList::Followers,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(rows, |row| (row.created_at, row.card.summary.id)).map(|row| row.card.0))
}

//! The records that a member likes.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::models::LikedItem;
use crate::articles::load_article_cards;
use crate::collabs::load_collab_cards;
use crate::likes::LikeTargetType;
use crate::pagination::{Cursor, Page};
use crate::posts::load_post_cards;
use crate::visibility::TargetType;

struct Like {
    target_type: TargetType,
    target_id: Uuid,
    created_at: DateTime<Utc>,
}

pub async fn list_liked_items(
    pool: &PgPool,
    user_id: Uuid,
    target_type: Option<LikeTargetType>,
    cursor: Cursor,
) -> sqlx::Result<Page<LikedItem>> {
    let likes = list_likes(pool, user_id, target_type, cursor).await?;
    let ids: Vec<Uuid> = likes.items.iter().map(|like| like.target_id).collect();
    let mut collabs = load_collab_cards(pool, user_id, &ids).await?;
    let mut posts = load_post_cards(pool, user_id, &ids).await?;
    let mut articles = load_article_cards(pool, user_id, &ids).await?;
    Ok(likes.map(|like| LikedItem {
        id: like.target_id,
        target_type: like.target_type,
        collab: take_card(&mut collabs, |card| card.summary.id == like.target_id),
        post: take_card(&mut posts, |card| card.id == like.target_id),
        article: take_card(&mut articles, |card| card.summary.id == like.target_id),
    }))
}

fn take_card<Card>(cards: &mut Vec<Card>, is_match: impl Fn(&Card) -> bool) -> Option<Card> {
    let index = cards.iter().position(is_match)?;
    Some(cards.swap_remove(index))
}

/// The index is ordered within one type, so each type takes one scan.
async fn list_likes(
    pool: &PgPool,
    user_id: Uuid,
    target_type: Option<LikeTargetType>,
    cursor: Cursor,
) -> sqlx::Result<Page<Like>> {
    let likes = sqlx::query_as!(
        Like,
        r#"SELECT target_type AS "target_type!: _", target_id AS "target_id!", created_at AS "created_at!"
           FROM unnest(ARRAY['collab', 'post', 'article']) AS scanned_type, LATERAL (
               SELECT * FROM likes
               WHERE user_id = $1 AND target_type = scanned_type AND (created_at, target_id) < ($3, $4)
                   AND can_view_target($1, target_type, target_id)
                   -- Staff can view their unpublished collabs and articles, which have no card.
                   AND (target_type = 'post' OR can_view_target(NULL, target_type, target_id))
               ORDER BY created_at DESC, target_id DESC LIMIT 21
           ) AS newest
           WHERE $2::text IS NULL OR scanned_type = $2
           ORDER BY created_at DESC, target_id DESC LIMIT 21"#,
        user_id,
        target_type.map(TargetType::from) as Option<TargetType>,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(likes, |like| {
        (like.created_at, like.target_id)
    }))
}

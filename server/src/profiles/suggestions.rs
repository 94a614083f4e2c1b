//! Members whose taste resembles the viewer's.

use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::{SharedInterest, SuggestedUser};
use crate::media::Image;
use crate::pagination::{Cursor, Page};
use crate::users::models::UserCard;

/// Ranks at most 200 candidates, so the cost does not depend on a brand's follower count.
/// Members with posts come first. A shared collab weighs twice as much as a shared brand.
/// The key of `cursor` is the score and the follower count.
pub async fn list_suggested_users(
    pool: &PgPool,
    viewer_id: Uuid,
    cursor: Cursor<(i32, i32)>,
) -> sqlx::Result<Page<SuggestedUser>> {
    let rows = sqlx::query!(
        r#"WITH viewer_brands AS (
               SELECT id, name FROM follows JOIN brands ON id = target_id
               WHERE follower_id = $1 AND target_type = 'brand'
               ORDER BY follows.created_at DESC LIMIT 20
           ), viewer_collabs AS (
               SELECT id, title FROM collabs
               WHERE published_at <= now() AND id IN (
                   SELECT unnest(collab_ids) FROM posts WHERE author_id = $1 ORDER BY created_at DESC LIMIT 20
               )
           ), candidates AS (
               (SELECT author_id AS user_id FROM posts WHERE hidden_at IS NULL ORDER BY created_at DESC LIMIT 40)
               UNION
               SELECT author_id FROM viewer_collabs, LATERAL (
                   SELECT author_id FROM post_tags JOIN posts ON posts.id = post_id
                   WHERE collab_id = viewer_collabs.id AND hidden_at IS NULL
                   ORDER BY posted_at DESC LIMIT 4
               ) AS authors
               UNION
               SELECT follower_id FROM viewer_brands, LATERAL (
                   SELECT follower_id FROM follows WHERE target_id = viewer_brands.id ORDER BY follower_id LIMIT 4
               ) AS followers
           ), scored AS MATERIALIZED (
               SELECT user_id, follower_count, brand_names, collab_titles,
                   1000 * (EXISTS (SELECT FROM posts WHERE author_id = user_id AND hidden_at IS NULL))::integer
                       + 2 * coalesce(cardinality(collab_titles), 0) + coalesce(cardinality(brand_names), 0) AS score
               FROM candidates JOIN users ON users.id = user_id, LATERAL (
                   SELECT array_agg(name ORDER BY name) AS brand_names FROM viewer_brands
                   WHERE id = ANY (ARRAY(
                       SELECT target_id FROM follows WHERE follower_id = user_id AND target_type = 'brand'
                   ))
               ) AS shared_brands, LATERAL (
                   SELECT array_agg(title ORDER BY title) AS collab_titles FROM viewer_collabs
                   WHERE id = ANY (ARRAY(
                       SELECT unnest(collab_ids) FROM posts WHERE author_id = user_id AND hidden_at IS NULL
                       ORDER BY created_at DESC LIMIT 20
                   ))
               ) AS shared_collabs
               WHERE user_id <> $1
           )
           SELECT user_id AS "user_id!", score AS "score!", follower_count AS "follower_count!",
               (SELECT card FROM list_user_cards($1) WHERE id = user_id) AS "card!: Json<UserCard>",
               describe_shared_interest(brand_names) AS "shared_brands: Json<SharedInterest>",
               describe_shared_interest(collab_titles) AS "shared_collabs: Json<SharedInterest>",
               to_json(ARRAY(
                   SELECT (SELECT description FROM image_descriptions WHERE id = image_id)
                   FROM (
                       SELECT image_ids, created_at FROM posts WHERE author_id = user_id AND hidden_at IS NULL
                       ORDER BY created_at DESC LIMIT 3
                   ) AS newest, unnest(image_ids) WITH ORDINALITY AS photo (image_id, position)
                   ORDER BY position, newest.created_at DESC LIMIT 3
               )) AS "recent_images!: Json<Vec<Image>>"
           FROM (
               SELECT * FROM scored WHERE (score, follower_count, user_id) < ($2, $3, $4)
               -- OFFSET keeps the outer conditions above the sort, where they run until 21 rows pass.
               ORDER BY score DESC, follower_count DESC, user_id DESC OFFSET 0
           ) AS ranked
           WHERE NOT is_following($1, user_id) AND can_view_user($1, user_id)
           ORDER BY score DESC, follower_count DESC, user_id DESC LIMIT 21"#,
        viewer_id,
        cursor.key.0,
        cursor.key.1,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    let page = Page::from_rows(rows, |row| ((row.score, row.follower_count), row.user_id));
    Ok(page.map(|row| SuggestedUser {
        card: row.card,
        shared_brands: row.shared_brands,
        shared_collabs: row.shared_collabs,
        recent_images: row.recent_images,
    }))
}

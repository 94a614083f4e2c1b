use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::{Review, ReviewFilter, ReviewPage, TradeRole, TrustProfile};
use crate::error::{ApiResult, NOT_FOUND};
use crate::pagination::{Cursor, Page};
use crate::validation::Integer;

pub async fn get_review(pool: &PgPool, viewer_id: Uuid, id: Uuid) -> ApiResult<Review> {
    let Json(review) = sqlx::query_scalar!(
        r#"SELECT describe_review($1, reviews) AS "review!: Json<Review>"
           FROM reviews WHERE id = $2 AND can_view_review_row($1, reviews)"#,
        viewer_id,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)?;
    Ok(review)
}

pub async fn get_review_page(
    pool: &PgPool,
    viewer_id: Uuid,
    user_id: Uuid,
    filter: &ReviewFilter,
    cursor: Cursor,
) -> ApiResult<ReviewPage> {
    let summary = sqlx::query!(
        r#"SELECT describe_trust_profile($2) AS "user!: Json<TrustProfile>",
               ARRAY(
                   SELECT count(id) FROM generate_series(1, 5) AS scale (rating)
                   LEFT JOIN reviews ON to_user_id = $2 AND reviews.rating = scale.rating
                   GROUP BY scale.rating ORDER BY scale.rating
               ) AS "rating_counts!"
           WHERE can_view_user($1, $2)"#,
        viewer_id,
        user_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)?;
    let page = list_reviews(pool, viewer_id, user_id, filter, cursor).await?;
    Ok(ReviewPage {
        items: page.items,
        next_cursor: page.next_cursor,
        user: summary.user.0,
        rating_counts: summary.rating_counts,
    })
}

async fn list_reviews(
    pool: &PgPool,
    viewer_id: Uuid,
    user_id: Uuid,
    filter: &ReviewFilter,
    cursor: Cursor,
) -> sqlx::Result<Page<Review>> {
    let reviews = sqlx::query_scalar!(
        r#"SELECT describe_review($1, reviews) AS "review!: Json<Review>"
           FROM reviews
           WHERE to_user_id = $2 AND (created_at, id) < ($3, $4)
               AND ($5::trade_role IS NULL OR author_role = $5)
               AND ($6::integer IS NULL OR rating <= $6)
               AND can_view_review_row($1, reviews)
           ORDER BY created_at DESC, id DESC
           LIMIT 21"#,
        viewer_id,
        user_id,
        cursor.key,
        cursor.id,
        filter.author_role as Option<TradeRole>,
        filter.max_rating.map(Integer::get),
    )
    .fetch_all(pool)
    .await?;
    let page = Page::from_rows(reviews, |review| (review.created_at, review.id));
    Ok(page.map(|Json(review)| review))
}

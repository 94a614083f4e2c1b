use sqlx::types::Json;
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::models::{Article, ArticleCard, ArticleFilter, ArticleSummary};
use crate::error::{ApiResult, NOT_FOUND};
use crate::pagination::{Cursor, Page};
use crate::search::begin_search;

pub async fn get_article(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    id: Uuid,
) -> ApiResult<Article> {
    sqlx::query_as!(
        Article,
        r#"SELECT id, editor_id, title, subtitle, reading_minutes, linked_collab_ids, published_at,
               (SELECT * FROM count_likes(id, like_count)) AS "like_count!", version,
               describe_visible_user($1, editor_id) AS "editor: _",
               describe_image(cover_id) AS "cover: _",
               describe_article_blocks(blocks) AS "blocks!: _",
               to_jsonb(array_remove(ARRAY(SELECT describe_collab(unnest(linked_collab_ids))), NULL))
                   AS "linked_collabs!: _",
               build_share_url('article', id) AS "share_url!",
               get_article_status(published_at) AS "status!: _",
               is_liked($1, id) AS "is_liked!"
           FROM articles
           WHERE id = $2 AND can_view_article($1, id)"#,
        viewer_id,
        id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(NOT_FOUND)
}

/// Returns the cards of the published articles among `article_ids`, in that order.
pub async fn load_article_cards(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    article_ids: &[Uuid],
) -> sqlx::Result<Vec<ArticleCard>> {
    sqlx::query_as!(
        ArticleCard,
        r#"SELECT describe_article(id) AS "summary!: _", (SELECT * FROM count_likes(id, like_count)) AS "like_count!",
               is_liked($1, id) AS "is_liked!"
           FROM articles
           WHERE id = ANY ($2) AND published_at <= now()
           ORDER BY array_position($2, id)"#,
        viewer_id,
        article_ids,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_article_cards(
    pool: &PgPool,
    viewer_id: Uuid,
    filter: &ArticleFilter,
    cursor: Cursor,
) -> ApiResult<Page<ArticleCard>> {
    // The best index depends on `filter`, so the statement needs a custom plan.
    let mut transaction = begin_search(pool).await?;
    let rows = sqlx::query!(
        r#"SELECT id, published_at AS "published_at!"
           FROM articles
           WHERE (published_at, id) < (least($1, now()), $2)
               AND ($3::uuid IS NULL OR linked_collab_ids || embedded_collab_ids @> ARRAY[$3::uuid])
           ORDER BY published_at DESC, id DESC LIMIT 21"#,
        cursor.key,
        cursor.id,
        filter.collab_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let ids = Page::from_rows(rows, |row| (row.published_at, row.id)).map(|row| row.id);
    Ok(Page {
        items: load_article_cards(&mut *transaction, viewer_id, &ids.items).await?,
        next_cursor: ids.next_cursor,
    })
}

pub async fn list_latest_articles(
    pool: &PgPool,
    max_count: i64,
) -> sqlx::Result<Vec<Json<ArticleSummary>>> {
    sqlx::query_scalar!(
        r#"SELECT describe_article(id) AS "summary!: Json<ArticleSummary>"
           FROM articles WHERE published_at <= now()
           ORDER BY published_at DESC, id DESC LIMIT $1"#,
        max_count,
    )
    .fetch_all(pool)
    .await
}

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::ManagedArticle;
use crate::articles::errors::{BLOCKS_REQUIRED, COVER_REQUIRED, UNKNOWN_COLLAB, check_version};
use crate::articles::models::ArticleStatus;
use crate::error::{ApiError, ApiResult, NOT_FOUND};
use crate::pagination::{Cursor, Page};

/// The constraints on a scheduled or published article, each with its request field and error.
pub const PUBLICATION_CONSTRAINTS: [(&str, &str, ApiError); 2] = [
    ("articles_published_have_cover", "coverUrl", COVER_REQUIRED),
    ("articles_published_have_blocks", "blocks", BLOCKS_REQUIRED),
];

pub async fn list_managed_articles(
    pool: &PgPool,
    status: Option<ArticleStatus>,
    cursor: Cursor,
) -> sqlx::Result<Page<ManagedArticle>> {
    let rows = sqlx::query_as!(
        ManagedArticle,
        r#"SELECT id, title, published_at, created_at, updated_at, (SELECT * FROM count_likes(id, like_count)) AS "like_count!",
               describe_image(cover_id) AS "cover: _", get_article_status(published_at) AS "status!: _"
           FROM articles
           WHERE (created_at, id) < ($1, $2)
               AND ($3::article_status IS NULL OR get_article_status(published_at) = $3)
           ORDER BY created_at DESC, id DESC LIMIT 21"#,
        cursor.key,
        cursor.id,
        status as Option<ArticleStatus>,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(rows, |row| (row.created_at, row.id)))
}

/// Locks the article, checks `expected_version`, and returns the article's status.
pub async fn lock_article(
    connection: &mut PgConnection,
    id: Uuid,
    expected_version: Option<i32>,
) -> ApiResult<ArticleStatus> {
    let article = sqlx::query!(
        r#"SELECT version, get_article_status(published_at) AS "status!: ArticleStatus"
           FROM articles WHERE id = $1 FOR NO KEY UPDATE"#,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(NOT_FOUND)?;
    check_version(expected_version, article.version)?;
    Ok(article.status)
}

/// Returns an error on `request_field` if one of `collab_ids` was never published.
pub async fn require_known_collabs(
    connection: &mut PgConnection,
    collab_ids: &[Uuid],
    request_field: &str,
) -> ApiResult<()> {
    let has_unknown_collab = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM unnest($1::uuid[]) AS id WHERE NOT was_collab_published(id))
               AS "exists!""#,
        collab_ids,
    )
    .fetch_one(connection)
    .await?;
    if has_unknown_collab {
        return Err(UNKNOWN_COLLAB.with_field(request_field));
    }
    Ok(())
}

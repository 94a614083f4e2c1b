use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::ArticlePublication;
use super::queries::{PUBLICATION_CONSTRAINTS, lock_article};
use crate::articles::errors::ARTICLE_ALREADY_PUBLISHED;
use crate::articles::models::ArticleStatus;
use crate::collabs::PUBLISH_TIME_PASSED;
use crate::database::get_current_time;
use crate::error::{ApiResult, MapConstraint};

/// Publishes the article at `publish_at`, or now. Publishing a published article changes nothing.
pub async fn publish_article(
    connection: &mut PgConnection,
    id: Uuid,
    publication: &ArticlePublication,
) -> ApiResult<()> {
    let status = lock_article(connection, id, publication.version).await?;
    let now = get_current_time(&mut *connection).await?;
    match (status, publication.publish_at.map(|time| time.get())) {
        (ArticleStatus::Published, None) => Ok(()),
        (ArticleStatus::Published, Some(_)) => Err(ARTICLE_ALREADY_PUBLISHED),
        (_, Some(time)) if time <= now => Err(PUBLISH_TIME_PASSED.with_field("publishAt")),
        (_, time) => set_publication_time(connection, id, time.or(Some(now))).await,
    }
}

pub async fn unpublish_article(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    match lock_article(connection, id, None).await? {
        ArticleStatus::Draft => Ok(()),
        _ => set_publication_time(connection, id, None).await,
    }
}

async fn set_publication_time(
    connection: &mut PgConnection,
    id: Uuid,
    published_at: Option<DateTime<Utc>>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE articles SET published_at = $2, version = version + 1, updated_at = now()
         WHERE id = $1",
        id,
        published_at,
    )
    .execute(connection)
    .await
    .map_field_constraints(&PUBLICATION_CONSTRAINTS)?;
    Ok(())
}

use sqlx::PgConnection;
use uuid::Uuid;

use super::blocks::{BLOCK_IMAGES, prepare_body};
use super::models::{ArticleChanges, NewArticle};
use super::queries::{PUBLICATION_CONSTRAINTS, lock_article, require_known_collabs};
use crate::articles::errors::{ARTICLE_NOT_DRAFT, DUPLICATE_COLLAB};
use crate::articles::models::ArticleStatus;
use crate::error::{ApiResult, MapConstraint};
use crate::media::{ImageField, release_images, replace_image};
use crate::session::Editor;
use crate::target_likes::delete_target_likes;
use crate::validation::Patch;
use crate::visibility::TargetType;

const COVER: ImageField = ImageField::public("article_cover", "coverUrl");

pub async fn insert_draft(
    connection: &mut PgConnection,
    editor: Editor,
    id: Uuid,
    article: NewArticle,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO articles (id, editor_id, title) VALUES ($1, $2, $3)",
        id,
        editor.id,
        article.title.as_str(),
    )
    .execute(&mut *connection)
    .await?;
    update_article(connection, editor, id, &article.into()).await
}

pub async fn update_article(
    connection: &mut PgConnection,
    editor: Editor,
    id: Uuid,
    changes: &ArticleChanges,
) -> ApiResult<()> {
    lock_article(connection, id, changes.version).await?;
    if let Some(collab_ids) = &changes.linked_collab_ids {
        if collab_ids.has_duplicates() {
            return Err(DUPLICATE_COLLAB.with_field("linkedCollabIds"));
        }
        require_known_collabs(connection, collab_ids, "linkedCollabIds").await?;
    }
    let cover_id = match &changes.cover_url {
        Patch::Absent => None,
        url => replace_image(connection, COVER, id, editor.id, url.as_option()).await?,
    };
    let body = match &changes.blocks {
        Some(blocks) => Some(prepare_body(connection, editor, id, blocks).await?),
        None => None,
    };
    sqlx::query!(
        "UPDATE articles SET
             title = coalesce($2, title),
             subtitle = coalesce($3, subtitle),
             cover_id = CASE WHEN $4 THEN $5 ELSE cover_id END,
             blocks = coalesce($6, blocks),
             embedded_collab_ids = coalesce($7, embedded_collab_ids),
             reading_minutes = coalesce($8, reading_minutes),
             linked_collab_ids = coalesce($9, linked_collab_ids),
             version = version + 1,
             updated_at = now()
         WHERE id = $1",
        id,
        changes.title.as_deref(),
        changes.subtitle.as_deref(),
        changes.cover_url.is_present(),
        cover_id,
        body.as_ref().map(|body| &body.blocks),
        body.as_ref().map(|body| body.collab_ids.as_slice()),
        body.as_ref().map(|body| body.reading_minutes),
        changes.linked_collab_ids.as_deref(),
    )
    .execute(connection)
    .await
    .map_field_constraints(&PUBLICATION_CONSTRAINTS)?;
    Ok(())
}

pub async fn delete_draft(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    if lock_article(connection, id, None).await? != ArticleStatus::Draft {
        return Err(ARTICLE_NOT_DRAFT);
    }
    release_images(connection, COVER.owner_type, &[id]).await?;
    release_images(connection, BLOCK_IMAGES.owner_type, &[id]).await?;
    delete_target_likes(connection, TargetType::Article, &[id]).await?;
    sqlx::query!("DELETE FROM articles WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}

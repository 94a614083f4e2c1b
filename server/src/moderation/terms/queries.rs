use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::ModerationTerm;
use crate::database::acquire_advisory_lock;
use crate::error::{ApiResult, MapConstraint, NOT_FOUND};
use crate::moderation::errors::{TERM_EXISTS, TERM_LENGTH_INVALID, TERM_LIMIT_REACHED};
use crate::pagination::{Cursor, Page};

/// Bounds the cost of matching, which every chat message incurs.
const MAX_TERM_COUNT: i64 = 300;

pub async fn list_terms(pool: &PgPool, cursor: Cursor) -> sqlx::Result<Page<ModerationTerm>> {
    let terms = sqlx::query_as!(
        ModerationTerm,
        "SELECT id, text, created_at FROM moderation_terms
         WHERE (created_at, id) < ($1, $2)
         ORDER BY created_at DESC, id DESC LIMIT 21",
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(terms, |term| (term.created_at, term.id)))
}

pub async fn get_term(pool: &PgPool, id: Uuid) -> ApiResult<ModerationTerm> {
    sqlx::query_as!(
        ModerationTerm,
        "SELECT id, text, created_at FROM moderation_terms WHERE id = $1",
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn insert_term(connection: &mut PgConnection, id: Uuid, text: &str) -> ApiResult<()> {
    acquire_advisory_lock(connection, "moderation_terms").await?;
    let result = sqlx::query!(
        "INSERT INTO moderation_terms (id, text)
         SELECT $1, $2 WHERE (SELECT count(*) FROM moderation_terms) < $3",
        id,
        text,
        MAX_TERM_COUNT,
    )
    .execute(connection)
    .await
    .map_constraint(
        "moderation_terms_text_unique",
        TERM_EXISTS.with_field("text"),
    )
    .map_constraint(
        "moderation_terms_length_valid",
        TERM_LENGTH_INVALID.with_field("text"),
    )?;
    if result.rows_affected() == 0 {
        return Err(TERM_LIMIT_REACHED.with_parameter("limit", MAX_TERM_COUNT));
    }
    Ok(())
}

pub async fn delete_term(pool: &PgPool, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM moderation_terms WHERE id = $1", id)
        .execute(pool)
        .await?;
    Ok(())
}

use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{HiddenContent, Restriction};
use crate::error::{ApiResult, NOT_FOUND};
use crate::moderation::errors::ALREADY_APPEALED;

/// Returns the restriction in force on a target of `owner_id`. A suspension precedes a hidden profile.
pub async fn get_active_restriction(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    target_id: Uuid,
) -> ApiResult<Restriction> {
    sqlx::query!(
        r#"SELECT describe_restriction(restrictions) AS "restriction!: Json<Restriction>"
           FROM restrictions JOIN moderation_cases USING (target_id)
           WHERE owner_id = $1 AND target_id = $2 AND lifted_at IS NULL
           ORDER BY kind = 'suspended' DESC LIMIT 1"#,
        owner_id,
        target_id,
    )
    .map(|row| row.restriction.0)
    .fetch_optional(executor)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn find_hidden_content(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    target_id: Uuid,
) -> sqlx::Result<Option<HiddenContent>> {
    sqlx::query_as!(
        HiddenContent,
        r#"SELECT cases.target_type AS "target_type: _", nullif(target.text, '') AS text
           FROM moderation_cases AS cases, find_report_target(cases.target_type, target_id) AS target
           WHERE cases.owner_id = $1 AND target_id = $2 AND target.hidden_at IS NOT NULL"#,
        owner_id,
        target_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn insert_appeal(
    connection: &mut PgConnection,
    owner_id: Uuid,
    target_id: Uuid,
    text: &str,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT FROM moderation_cases, lock_report_target(target_type, target_id)
         WHERE owner_id = $1 AND target_id = $2",
        owner_id,
        target_id,
    )
    .execute(&mut *connection)
    .await?;
    let restriction = get_active_restriction(&mut *connection, owner_id, target_id).await?;
    if restriction.appeal.is_some() {
        return Err(ALREADY_APPEALED);
    }
    sqlx::query!(
        "UPDATE restrictions SET appeal_text = $2, appeal_state = 'pending', appealed_at = now() WHERE id = $1",
        restriction.id,
        text,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Rejects the target's pending appeals against moderators' decisions.
pub async fn reject_appeals(
    connection: &mut PgConnection,
    target_id: Uuid,
    response: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE restrictions SET appeal_state = 'rejected', appeal_response = $2
         WHERE target_id = $1 AND appeal_state = 'pending' AND reason IS NOT NULL",
        target_id,
        response,
    )
    .execute(connection)
    .await?;
    Ok(())
}

use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::{
    CaseSummary, ModerationCase, OwnerHistory, QueueCounts, QueueKind, ReportedContent,
};
use crate::error::{ApiResult, NOT_FOUND};
use crate::pagination::{Cursor, Page};

/// Omits the cases that `moderator_id` owns, because a report's details can identify its reporter.
pub async fn list_open_cases(
    pool: &PgPool,
    moderator_id: Uuid,
    kind: Option<QueueKind>,
    cursor: Cursor,
) -> ApiResult<Page<CaseSummary>> {
    let rows = sqlx::query!(
        r#"SELECT target_id, opened_at AS "opened_at!",
               describe_case($1, moderation_cases) AS "summary!: Json<CaseSummary>"
           FROM moderation_cases
           WHERE opened_at IS NOT NULL AND (opened_at, target_id) < ($3, $4) AND owner_id <> $1
               AND CASE $2::text
                   WHEN 'reports' THEN reported_at IS NOT NULL AND target_type <> 'trade'
                   WHEN 'disputes' THEN target_type = 'trade'
                   WHEN 'appeals' THEN appealed_at IS NOT NULL
                   ELSE true
               END
           ORDER BY opened_at DESC, target_id DESC LIMIT 21"#,
        moderator_id,
        kind as _,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(rows, |row| (row.opened_at, row.target_id)).map(|row| row.summary.0))
}

pub async fn count_open_cases(pool: &PgPool, moderator_id: Uuid) -> sqlx::Result<QueueCounts> {
    sqlx::query_as!(
        QueueCounts,
        r#"SELECT count(reported_at) FILTER (WHERE target_type <> 'trade') AS "reports!",
               count(*) FILTER (WHERE target_type = 'trade') AS "disputes!",
               count(appealed_at) AS "appeals!"
           FROM moderation_cases
           WHERE opened_at IS NOT NULL AND owner_id <> $1"#,
        moderator_id,
    )
    .fetch_one(pool)
    .await
}

pub async fn get_case_summary(
    connection: &mut PgConnection,
    moderator_id: Uuid,
    target_id: Uuid,
) -> sqlx::Result<CaseSummary> {
    sqlx::query!(
        r#"SELECT describe_case($1, moderation_cases) AS "summary!: Json<CaseSummary>"
           FROM moderation_cases WHERE target_id = $2"#,
        moderator_id,
        target_id,
    )
    .map(|row| row.summary.0)
    .fetch_one(connection)
    .await
}

pub async fn get_case(
    pool: &PgPool,
    moderator_id: Uuid,
    target_id: Uuid,
) -> ApiResult<ModerationCase> {
    sqlx::query!(
        r#"SELECT describe_case($1, moderation_cases) AS "summary!: Json<CaseSummary>",
               describe_owner_history(owner_id) AS "owner_history!: Json<OwnerHistory>",
               to_jsonb(ARRAY(
                   SELECT describe_report_content(content - 'context') FROM reports
                   WHERE target_id = $2 AND content IS NOT NULL
                   GROUP BY content - 'context' ORDER BY max(created_at) DESC OFFSET 1 LIMIT 5
               )) AS "earlier_contents!: Json<Vec<ReportedContent>>"
           FROM moderation_cases
           WHERE target_id = $2 AND owner_id <> $1"#,
        moderator_id,
        target_id,
    )
    .map(|row| ModerationCase {
        available_actions: row.summary.list_available_actions(),
        summary: row.summary.0,
        earlier_contents: row.earlier_contents.0,
        owner_history: row.owner_history.0,
    })
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

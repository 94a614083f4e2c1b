use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::models::{NewReport, Report, ReportState, TradeDispute};
use crate::error::{ApiResult, NOT_FOUND};

/// Returns the ID of the report of `reporter_id` on the target of `request`.
pub async fn find_report_id(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    request: &NewReport,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM reports JOIN moderation_cases USING (target_id)
         WHERE reporter_id = $1 AND target_type = $2 AND target_id = $3",
        reporter_id,
        request.target_type as _,
        request.target_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn get_report(pool: &PgPool, reporter_id: Uuid, id: Uuid) -> ApiResult<Report> {
    sqlx::query_as!(
        Report,
        r#"SELECT id, reporter_id AS "reporter_id!", target_type AS "target_type: _", target_id,
               reason AS "reason: _", state AS "state: _", created_at
           FROM reports JOIN moderation_cases USING (target_id)
           WHERE reporter_id = $1 AND id = $2"#,
        reporter_id,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn get_dispute(
    executor: impl PgExecutor<'_>,
    buyer_id: Uuid,
    trade_id: Uuid,
) -> ApiResult<TradeDispute> {
    sqlx::query_as!(
        TradeDispute,
        r#"SELECT state AS "state?: _", get_review_deadline(trades) AS "deadline!",
               state IS NULL AND voided_at IS NULL AND now() < get_review_deadline(trades) AS "can_dispute!"
           FROM trades LEFT JOIN reports ON target_id = trades.id AND reporter_id = buyer_id
           WHERE buyer_id = $1 AND trades.id = $2"#,
        buyer_id,
        trade_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn close_reports(
    connection: &mut PgConnection,
    target_id: Uuid,
    state: ReportState,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reports SET state = $2, closed_at = now() WHERE target_id = $1 AND state = 'open'",
        target_id,
        state as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

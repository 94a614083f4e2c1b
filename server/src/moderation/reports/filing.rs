//! Stores a member's report, and hides the target that enough members report.

use std::time::Duration;

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::NewReport;
use super::queries::{find_report_id, get_dispute};
use crate::database::acquire_advisory_lock;
use crate::error::{ApiResult, NOT_FOUND};
use crate::idempotency::CreateOutcome;
use crate::moderation::announcements::announce_action;
use crate::moderation::audit_log::{self, ModerationAction, NewAuditEntry};
use crate::moderation::errors::{DISPUTE_CLOSED, REPORT_LIMIT_REACHED, SELF_REPORT};
use crate::moderation::restrictions::hide_target;
use crate::moderation::targets::{ReportTargetType, lock_case, lock_target};
use crate::validation::Text;

const DAILY_REPORT_LIMIT: i64 = 20;
const AUTO_HIDE_REPORTER_COUNT: i64 = 3;

/// Inserts the report unless the member has already reported its target.
pub async fn file_report(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    request: &NewReport,
) -> ApiResult<CreateOutcome> {
    // Without this lock, a member's concurrent reports would each pass the daily limit.
    acquire_advisory_lock(connection, &format!("reports:{reporter_id}")).await?;
    lock_target(connection, request.target_type, request.target_id).await?;
    if let Some(id) = find_report_id(connection, reporter_id, request).await? {
        return Ok(CreateOutcome {
            id,
            is_written: false,
        });
    }
    require_reportable(connection, reporter_id, request).await?;
    if request.target_type == ReportTargetType::Trade {
        require_disputable(connection, reporter_id, request.target_id).await?;
    } else {
        require_report_quota(connection, reporter_id).await?;
    }
    insert_report(connection, reporter_id, request).await?;
    if should_auto_hide(connection, request).await? {
        apply_auto_hide(connection, request).await?;
    }
    let id = find_report_id(connection, reporter_id, request).await?;
    Ok(CreateOutcome {
        id: id.ok_or(NOT_FOUND)?,
        is_written: true,
    })
}

async fn require_reportable(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    request: &NewReport,
) -> ApiResult<()> {
    let owner_id = sqlx::query_scalar!(
        r#"SELECT owner_id AS "owner_id!" FROM report_targets
           WHERE target_type = $2 AND id = $3 AND (owner_id = $1 OR can_report_target($1, report_targets))"#,
        reporter_id,
        request.target_type as _,
        request.target_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(NOT_FOUND)?;
    (owner_id != reporter_id).then_some(()).ok_or(SELF_REPORT)
}

async fn require_disputable(
    connection: &mut PgConnection,
    buyer_id: Uuid,
    trade_id: Uuid,
) -> ApiResult<()> {
    let dispute = get_dispute(connection, buyer_id, trade_id).await?;
    dispute.can_dispute.then_some(()).ok_or(DISPUTE_CLOSED)
}

async fn require_report_quota(connection: &mut PgConnection, reporter_id: Uuid) -> ApiResult<()> {
    let delay_seconds = sqlx::query_scalar!(
        r#"SELECT ceil(extract(epoch FROM created_at + interval '24 hours' - now()))::bigint AS "seconds!"
           FROM reports
           WHERE reporter_id = $1 AND created_at > now() - interval '24 hours'
           ORDER BY created_at DESC OFFSET $2 LIMIT 1"#,
        reporter_id,
        DAILY_REPORT_LIMIT - 1,
    )
    .fetch_optional(connection)
    .await?;
    match delay_seconds {
        Some(seconds) => Err(REPORT_LIMIT_REACHED
            .with_parameter("limit", DAILY_REPORT_LIMIT)
            .with_retry_after(Duration::from_secs(seconds.unsigned_abs()))),
        None => Ok(()),
    }
}

async fn insert_report(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    request: &NewReport,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM insert_report(find_report_target($1, $2), $3, $4, $5, '{}')",
        request.target_type as _,
        request.target_id,
        reporter_id,
        request.reason as _,
        request.details.as_ref().and_then(Text::as_non_empty),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Reports by the term list have no reporter and do not count.
async fn should_auto_hide(
    connection: &mut PgConnection,
    request: &NewReport,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT count(reporter_id) >= $3 AND (find_report_target($1, $2)).hidden_at IS NULL AS "should_hide!"
           FROM reports WHERE target_id = $2 AND state = 'open'"#,
        request.target_type as _,
        request.target_id,
        AUTO_HIDE_REPORTER_COUNT,
    )
    .fetch_one(connection)
    .await
}

async fn apply_auto_hide(connection: &mut PgConnection, request: &NewReport) -> ApiResult<()> {
    let target = lock_case(connection, request.target_type, request.target_id).await?;
    hide_target(connection, &target, None).await?;
    let entry = NewAuditEntry {
        id: Uuid::now_v7(),
        target_id: target.id,
        moderator_id: None,
        action: ModerationAction::Hide,
        reason: None,
    };
    audit_log::insert_entry(connection, &entry).await?;
    Ok(announce_action(connection, &target, &entry).await?)
}

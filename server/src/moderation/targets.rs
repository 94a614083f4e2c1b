//! The records that can be reported, as the SQL view `report_targets` defines them.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiResult, NOT_FOUND};

/// A `reply` is the reply to a review. A report on a `trade` is its buyer's dispute.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_target_type", rename_all = "snake_case")]
pub enum ReportTargetType {
    Post,
    Comment,
    Listing,
    User,
    Message,
    Review,
    Reply,
    Trade,
}

/// The target of a case.
pub struct Target {
    pub target_type: ReportTargetType,
    pub id: Uuid,
    pub owner_id: Uuid,
    /// The other party of a message, review, reply or trade.
    pub counterpart_id: Option<Uuid>,
    /// The post of a comment, the thread of a message or trade, or the trade of a review or reply.
    pub parent_id: Option<Uuid>,
}

/// Serializes the reports, appeals and actions of one target.
pub async fn lock_target(
    connection: &mut PgConnection,
    target_type: ReportTargetType,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM lock_report_target($1, $2)",
        target_type as _,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks the target and creates its case if there is none. A deleted target needs an existing case.
pub async fn lock_case(
    connection: &mut PgConnection,
    target_type: ReportTargetType,
    id: Uuid,
) -> ApiResult<Target> {
    lock_target(connection, target_type, id).await?;
    sqlx::query!(
        "SELECT FROM create_case(find_report_target($1, $2))",
        target_type as _,
        id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_as!(
        Target,
        r#"SELECT cases.target_type AS "target_type: _", target_id AS id, cases.owner_id,
               counterpart_id, parent_id
           FROM moderation_cases AS cases, find_report_target($1, $2)
           WHERE cases.target_type = $1 AND target_id = $2"#,
        target_type as _,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(NOT_FOUND)
}

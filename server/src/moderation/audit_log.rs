//! The record of every action, automatic ones included.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::targets::ReportTargetType;
use crate::pagination::{Cursor, Page};
use crate::users::models::UserSummary;

/// `suspend` and `reinstate` apply to the target's owner. `void` applies to a trade.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "moderation_action", rename_all = "snake_case")]
pub enum ModerationAction {
    Hide,
    Dismiss,
    Restore,
    Suspend,
    Reinstate,
    Void,
    RejectAppeal,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEntry {
    pub id: Uuid,
    pub target_type: ReportTargetType,
    pub target_id: Uuid,
    /// Null for a deleted account.
    pub owner: Option<UserSummary>,
    /// Null for an auto-hide or a deleted account.
    pub moderator: Option<UserSummary>,
    pub action: ModerationAction,
    /// Null for an auto-hide.
    pub reason: Option<String>,
    pub created_at: DateTime<Utc>,
}

pub struct NewAuditEntry<'a> {
    pub id: Uuid,
    pub target_id: Uuid,
    pub moderator_id: Option<Uuid>,
    pub action: ModerationAction,
    pub reason: Option<&'a str>,
}

pub async fn insert_entry(
    connection: &mut PgConnection,
    entry: &NewAuditEntry<'_>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO moderation_actions (id, target_id, moderator_id, action, reason)
         VALUES ($1, $2, $3, $4, $5)",
        entry.id,
        entry.target_id,
        entry.moderator_id,
        entry.action as _,
        entry.reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn get_entry(pool: &PgPool, id: Uuid) -> sqlx::Result<AuditEntry> {
    sqlx::query!(
        r#"SELECT describe_moderation_action(moderation_actions) AS "entry!: Json<AuditEntry>"
           FROM moderation_actions WHERE id = $1"#,
        id,
    )
    .map(|row| row.entry.0)
    .fetch_one(pool)
    .await
}

pub async fn list_entries(pool: &PgPool, cursor: Cursor) -> sqlx::Result<Page<AuditEntry>> {
    let entries = sqlx::query!(
        r#"SELECT describe_moderation_action(moderation_actions) AS "entry!: Json<AuditEntry>"
           FROM moderation_actions
           WHERE (created_at, id) < ($1, $2)
           ORDER BY created_at DESC, id DESC LIMIT 21"#,
        cursor.key,
        cursor.id,
    )
    .map(|row| row.entry.0)
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(entries, |entry| {
        (entry.created_at, entry.id)
    }))
}

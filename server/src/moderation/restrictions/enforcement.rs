//! Imposes and lifts restrictions, together with the columns that visibility and sessions read.

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::RestrictionKind;
use crate::accounts::roles::require_other_admin;
use crate::chat::warn_recent_partners;
use crate::error::ApiResult;
use crate::moderation::targets::{ReportTargetType, Target, lock_case};

/// A `reason` of `None` is an auto-hide.
pub async fn hide_target(
    connection: &mut PgConnection,
    target: &Target,
    reason: Option<&str>,
) -> sqlx::Result<()> {
    set_hidden(connection, target, true).await?;
    impose_restriction(connection, target.id, RestrictionKind::Hidden, reason).await
}

pub async fn unhide_target(connection: &mut PgConnection, target: &Target) -> sqlx::Result<()> {
    set_hidden(connection, target, false).await?;
    lift_restriction(connection, target.id, RestrictionKind::Hidden).await
}

/// The caller holds the lock of `lock_roles`, and disconnects the user's sockets after the commit.
pub async fn suspend_user(
    connection: &mut PgConnection,
    user_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    require_other_admin(connection, user_id).await?;
    lock_case(connection, ReportTargetType::User, user_id).await?;
    sqlx::query!(
        "UPDATE users SET status = 'suspended', suspension_reason = $2 WHERE id = $1",
        user_id,
        reason,
    )
    .execute(&mut *connection)
    .await?;
    impose_restriction(
        connection,
        user_id,
        RestrictionKind::Suspended,
        Some(reason),
    )
    .await?;
    Ok(warn_recent_partners(connection, user_id).await?)
}

pub async fn reinstate_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET status = 'active', suspension_reason = NULL WHERE id = $1",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    lift_restriction(connection, user_id, RestrictionKind::Suspended).await
}

async fn set_hidden(
    connection: &mut PgConnection,
    target: &Target,
    is_hidden: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM set_target_hidden($1, $2, $3)",
        target.target_type as _,
        target.id,
        is_hidden,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Confirming a restriction that is in force replaces its reason and rejects its pending appeal.
async fn impose_restriction(
    connection: &mut PgConnection,
    target_id: Uuid,
    kind: RestrictionKind,
    reason: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO restrictions AS stored (target_id, kind, reason) VALUES ($1, $2, $3)
         ON CONFLICT (target_id, kind) WHERE lifted_at IS NULL DO UPDATE
         SET reason = $3,
             appeal_state = CASE stored.appeal_state WHEN 'pending' THEN 'rejected' ELSE stored.appeal_state END",
        target_id,
        kind as _,
        reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn lift_restriction(
    connection: &mut PgConnection,
    target_id: Uuid,
    kind: RestrictionKind,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE restrictions
         SET lifted_at = now(), appeal_state = CASE appeal_state WHEN 'pending' THEN 'accepted' ELSE appeal_state END
         WHERE target_id = $1 AND kind = $2 AND lifted_at IS NULL",
        target_id,
        kind as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

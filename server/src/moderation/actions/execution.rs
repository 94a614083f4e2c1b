use sqlx::PgConnection;
use uuid::Uuid;

use super::models::NewModerationAction;
use crate::accounts::roles::lock_roles;
use crate::error::ApiResult;
use crate::moderation::announcements::announce_action;
use crate::moderation::audit_log::{self, ModerationAction, NewAuditEntry};
use crate::moderation::cases::get_case_summary;
use crate::moderation::errors::{ACTION_UNAVAILABLE, OWN_CASE};
use crate::moderation::reports::{ReportState, close_reports};
use crate::moderation::restrictions::{
    hide_target, reinstate_user, reject_appeals, suspend_user, unhide_target,
};
use crate::moderation::targets::{ReportTargetType, Target, lock_case};
use crate::trades::void_trade;

/// Applies `request`, logs it as `entry_id` and notifies the target's owner.
pub async fn execute_action(
    connection: &mut PgConnection,
    entry_id: Uuid,
    moderator_id: Uuid,
    request: &NewModerationAction,
) -> ApiResult<()> {
    // Role changes take this lock before a user's row, so the same order prevents a deadlock.
    if request.action == ModerationAction::Suspend {
        lock_roles(connection).await?;
    }
    let target = lock_case(connection, request.target_type, request.target_id).await?;
    let case = get_case_summary(connection, moderator_id, target.id).await?;
    if case.is_own_case {
        return Err(OWN_CASE);
    }
    if !case.list_available_actions().contains(&request.action) {
        return Err(ACTION_UNAVAILABLE);
    }
    apply_action(connection, &target, case.has_auto_hide(), request).await?;
    if let Some(state) = get_report_outcome(request.action, target.target_type) {
        close_reports(connection, target.id, state).await?;
    }
    let entry = NewAuditEntry {
        id: entry_id,
        target_id: target.id,
        moderator_id: Some(moderator_id),
        action: request.action,
        reason: Some(request.reason.as_str()),
    };
    audit_log::insert_entry(connection, &entry).await?;
    Ok(announce_action(connection, &target, &entry).await?)
}

async fn apply_action(
    connection: &mut PgConnection,
    target: &Target,
    has_auto_hide: bool,
    request: &NewModerationAction,
) -> ApiResult<()> {
    let reason = request.reason.as_str();
    match request.action {
        ModerationAction::Hide => hide_target(connection, target, Some(reason)).await?,
        ModerationAction::Restore => unhide_target(connection, target).await?,
        ModerationAction::Dismiss => {
            if has_auto_hide {
                unhide_target(connection, target).await?;
            }
        }
        ModerationAction::Suspend => {
            suspend_user(connection, target.owner_id, reason).await?;
            if has_auto_hide {
                resolve_auto_hide(connection, target, reason).await?;
            }
        }
        ModerationAction::Reinstate => reinstate_user(connection, target.owner_id).await?,
        ModerationAction::Void => {
            void_trade(connection, target.id).await?;
        }
        ModerationAction::RejectAppeal => reject_appeals(connection, target.id, reason).await?,
    }
    Ok(())
}

/// A suspension replaces the auto-hide of a profile, and confirms that of the content behind it.
async fn resolve_auto_hide(
    connection: &mut PgConnection,
    target: &Target,
    reason: &str,
) -> sqlx::Result<()> {
    if target.target_type == ReportTargetType::User {
        unhide_target(connection, target).await
    } else {
        hide_target(connection, target, Some(reason)).await
    }
}

/// Returns the state that `action` gives the target's open reports, or `None` if they stay open.
fn get_report_outcome(
    action: ModerationAction,
    target_type: ReportTargetType,
) -> Option<ReportState> {
    match action {
        // A suspension does not decide whether the trade stands.
        ModerationAction::Suspend if target_type == ReportTargetType::Trade => None,
        ModerationAction::Hide | ModerationAction::Suspend | ModerationAction::Void => {
            Some(ReportState::Actioned)
        }
        ModerationAction::Dismiss | ModerationAction::Restore => Some(ReportState::Dismissed),
        ModerationAction::Reinstate | ModerationAction::RejectAppeal => None,
    }
}

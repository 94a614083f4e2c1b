//! The notifications about actions. None names a moderator or a reporter.

use sqlx::PgConnection;
use uuid::Uuid;

use super::audit_log::{ModerationAction, NewAuditEntry};
use super::targets::{ReportTargetType, Target};
use crate::notifications::{NewNotification, NotificationKind, Template, notify};
use crate::visibility::{TargetType, can_view_target};

const AUTO_HIDDEN: Template = Template {
    name: "moderation_auto_hidden",
    kind: NotificationKind::Moderation,
    english: "Your **{english}** was hidden after several reports, until a moderator reviews it",
    korean: "신고가 여러 건 접수되어 검토가 끝날 때까지 내 **{korean}**{이/가} 숨겨져요",
};

const HIDDEN: Template = Template {
    name: "moderation_hidden",
    kind: NotificationKind::Moderation,
    english: "A moderator hid your **{english}**: {reason}",
    korean: "운영자가 내 **{korean}**{을/를} 숨겼어요: {reason}",
};

const DISMISSED: Template = Template {
    name: "moderation_dismissed",
    kind: NotificationKind::Moderation,
    english: "A moderator reviewed your **{english}** and found no violation: {reason}",
    korean: "내 **{korean}**{을/를} 검토한 결과 위반 사항이 없었어요: {reason}",
};

const RESTORED: Template = Template {
    name: "moderation_restored",
    kind: NotificationKind::Moderation,
    english: "Your **{english}** is visible again: {reason}",
    korean: "내 **{korean}**{이/가} 다시 공개됐어요: {reason}",
};

const SUSPENDED: Template = Template {
    name: "moderation_suspended",
    kind: NotificationKind::Moderation,
    english: "Your account was **suspended**: {reason}",
    korean: "계정 **이용이 정지**됐어요: {reason}",
};

const REINSTATED: Template = Template {
    name: "moderation_reinstated",
    kind: NotificationKind::Moderation,
    english: "Your account is **active again**: {reason}",
    korean: "계정 **이용 정지가 해제**됐어요: {reason}",
};

const APPEAL_REJECTED: Template = Template {
    name: "moderation_appeal_rejected",
    kind: NotificationKind::Moderation,
    english: "Your **appeal** was declined: {reason}",
    korean: "**이의 신청**이 받아들여지지 않았어요: {reason}",
};

const DISPUTE_UPHELD: Template = Template {
    name: "moderation_dispute_upheld",
    kind: NotificationKind::Moderation,
    english: "A moderator upheld the **dispute** of your trade: {reason}",
    korean: "거래에 대한 **이의 제기**가 받아들여졌어요: {reason}",
};

const DISPUTE_DISMISSED: Template = Template {
    name: "moderation_dispute_dismissed",
    kind: NotificationKind::Moderation,
    english: "A moderator reviewed the **dispute**, and your trade stands: {reason}",
    korean: "**이의 제기**를 검토한 결과 거래가 그대로 유지돼요: {reason}",
};

/// Notifies the target's owner. The decision of a dispute also reaches the buyer.
pub async fn announce_action(
    connection: &mut PgConnection,
    target: &Target,
    entry: &NewAuditEntry<'_>,
) -> sqlx::Result<()> {
    let decides_dispute = target.target_type == ReportTargetType::Trade
        && matches!(
            entry.action,
            ModerationAction::Dismiss | ModerationAction::Void
        );
    let template = select_template(entry, decides_dispute);
    let (link_type, link_id) = select_visible_link(connection, target, entry.action).await?;
    let (english_noun, korean_noun) = get_nouns(target.target_type);
    let notification = NewNotification::new(template, link_type, link_id)
        .with_text("english", english_noun)
        .with_text("korean", korean_noun)
        .with_text("reason", entry.reason.unwrap_or_default())
        .with_key(entry.id);
    let mut recipient_ids = vec![target.owner_id];
    recipient_ids.extend(target.counterpart_id.filter(|_| decides_dispute));
    notify(connection, &notification, &recipient_ids).await
}

fn select_template(entry: &NewAuditEntry<'_>, decides_dispute: bool) -> &'static Template {
    match entry.action {
        ModerationAction::Hide if entry.moderator_id.is_none() => &AUTO_HIDDEN,
        ModerationAction::Hide => &HIDDEN,
        ModerationAction::Dismiss if decides_dispute => &DISPUTE_DISMISSED,
        ModerationAction::Dismiss => &DISMISSED,
        ModerationAction::Restore => &RESTORED,
        ModerationAction::Suspend => &SUSPENDED,
        ModerationAction::Reinstate => &REINSTATED,
        ModerationAction::Void => &DISPUTE_UPHELD,
        ModerationAction::RejectAppeal => &APPEAL_REJECTED,
    }
}

/// Falls back to the owner's profile, because a notification is invisible while its link is.
async fn select_visible_link(
    connection: &mut PgConnection,
    target: &Target,
    action: ModerationAction,
) -> sqlx::Result<(TargetType, Uuid)> {
    if let Some((link_type, link_id)) = select_link(target, action)
        && can_view_target(connection, target.owner_id, link_type, link_id).await?
    {
        return Ok((link_type, link_id));
    }
    Ok((TargetType::User, target.owner_id))
}

/// Returns the record that the notification opens, or `None` for the owner's profile.
fn select_link(target: &Target, action: ModerationAction) -> Option<(TargetType, Uuid)> {
    match (target.target_type, action) {
        // The thread of a dismissed report would identify its reporter.
        (ReportTargetType::Message, ModerationAction::Dismiss)
        | (ReportTargetType::User, _)
        | (_, ModerationAction::Suspend | ModerationAction::Reinstate) => None,
        (ReportTargetType::Post, _) => Some((TargetType::Post, target.id)),
        (ReportTargetType::Listing, _) => Some((TargetType::Listing, target.id)),
        (ReportTargetType::Trade, _) => Some((TargetType::Trade, target.id)),
        // A block, also a later one, hides the post or thread that offers the appeal.
        (
            ReportTargetType::Comment | ReportTargetType::Message,
            ModerationAction::Hide | ModerationAction::RejectAppeal,
        ) => Some((TargetType::HiddenContent, target.id)),
        (ReportTargetType::Comment, _) => Some((TargetType::Post, target.parent_id?)),
        (ReportTargetType::Message, _) => Some((TargetType::Thread, target.parent_id?)),
        (ReportTargetType::Review | ReportTargetType::Reply, _) => {
            Some((TargetType::Trade, target.parent_id?))
        }
    }
}

/// Returns the values of the template parameters `english` and `korean`.
fn get_nouns(target_type: ReportTargetType) -> (&'static str, &'static str) {
    match target_type {
        ReportTargetType::Post => ("post", "게시물"),
        ReportTargetType::Comment => ("comment", "댓글"),
        ReportTargetType::Listing => ("listing", "판매글"),
        ReportTargetType::User => ("profile", "프로필"),
        ReportTargetType::Message => ("message", "메시지"),
        ReportTargetType::Review => ("review", "후기"),
        ReportTargetType::Reply => ("reply", "답글"),
        ReportTargetType::Trade => ("trade", "거래"),
    }
}

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::media::Image;
use crate::moderation::audit_log::{AuditEntry, ModerationAction};
use crate::moderation::reports::{ReportReason, ReportState};
use crate::moderation::restrictions::Restriction;
use crate::moderation::targets::ReportTargetType;
use crate::users::models::UserSummary;

#[derive(Clone, Copy, Debug, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum QueueKind {
    Reports,
    Disputes,
    Appeals,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct QueueFilter {
    /// Omit it for every open case.
    #[param(inline)]
    pub kind: Option<QueueKind>,
}

/// The number of open cases of each kind.
#[derive(Serialize, ToSchema)]
pub struct QueueCounts {
    pub reports: i64,
    pub disputes: i64,
    pub appeals: i64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TargetStatus {
    Visible,
    AutoHidden,
    Hidden,
    Voided,
    Deleted,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportedContent {
    /// The title of a listing or trade, or a nickname.
    pub title: Option<String>,
    pub text: Option<String>,
    pub price_krw: Option<i32>,
    pub rating: Option<i32>,
    pub images: Vec<Image>,
    /// A comment's post, a review's reply, a reply's review, or the messages before a message or
    /// a dispute.
    pub context: Vec<ContextLine>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContextLine {
    pub is_by_owner: bool,
    pub text: String,
    pub created_at: DateTime<Utc>,
}

/// A report as moderators see it, without its reporter.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CaseReport {
    pub id: Uuid,
    pub reason: ReportReason,
    pub details: Option<String>,
    /// Empty for a member's report.
    pub matched_terms: Vec<String>,
    pub state: ReportState,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CaseSummary {
    pub target_type: ReportTargetType,
    pub target_id: Uuid,
    pub status: TargetStatus,
    /// The author, or the seller of a trade. Null for a deleted account.
    pub owner: Option<UserSummary>,
    pub is_owner_suspended: bool,
    /// The caller is a party to the target, or has an open report on it.
    pub is_own_case: bool,
    /// The copy in the latest report. Without one, the current content of a public target.
    pub content: Option<ReportedContent>,
    /// The current content, when it differs from the latest copy.
    pub edited_content: Option<ReportedContent>,
    pub open_report_count: i64,
    /// The latest 20.
    pub reports: Vec<CaseReport>,
    /// The restrictions in force.
    pub restrictions: Vec<Restriction>,
    /// Null for a case that is not in the queue.
    pub opened_at: Option<DateTime<Utc>>,
}

impl CaseSummary {
    /// Unlike `status`, it covers a target that was deleted while it was auto-hidden.
    pub fn has_auto_hide(&self) -> bool {
        self.restrictions
            .iter()
            .any(|restriction| restriction.reason.is_none())
    }

    pub fn list_available_actions(&self) -> Vec<ModerationAction> {
        let is_trade = self.target_type == ReportTargetType::Trade;
        let is_visible = self.status == TargetStatus::Visible;
        let is_hidden = matches!(self.status, TargetStatus::AutoHidden | TargetStatus::Hidden);
        let has_reports = self.open_report_count > 0;
        let has_appeal = self
            .restrictions
            .iter()
            .any(Restriction::has_rejectable_appeal);
        let has_owner = self.owner.is_some();
        [
            (
                ModerationAction::Hide,
                !is_trade && (is_visible || has_reports),
            ),
            (ModerationAction::Void, is_trade && is_visible),
            (ModerationAction::RejectAppeal, has_appeal),
            (ModerationAction::Dismiss, has_reports),
            (ModerationAction::Restore, is_hidden),
            (
                ModerationAction::Suspend,
                has_owner && !self.is_owner_suspended,
            ),
            (
                ModerationAction::Reinstate,
                has_owner && self.is_owner_suspended,
            ),
        ]
        .into_iter()
        .filter_map(|(action, applies)| (applies && !self.is_own_case).then_some(action))
        .collect()
    }
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnerHistory {
    pub joined_at: DateTime<Utc>,
    pub trust_score: Option<f64>,
    pub trade_count: i32,
    /// The reports on the owner and on all of their content.
    pub report_count: i64,
    /// The `hide`, `suspend` and `void` actions that moderators took against the owner.
    pub violation_count: i64,
    /// The latest 10.
    pub actions: Vec<AuditEntry>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ModerationCase {
    #[serde(flatten)]
    pub summary: CaseSummary,
    /// Up to 5 copies of earlier reports that differ from `content`, newest first.
    pub earlier_contents: Vec<ReportedContent>,
    pub owner_history: OwnerHistory,
    pub available_actions: Vec<ModerationAction>,
}

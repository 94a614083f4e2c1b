use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::moderation::reports::ReportReason;
use crate::moderation::targets::ReportTargetType;
use crate::validation::Text;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "restriction_kind", rename_all = "snake_case")]
pub enum RestrictionKind {
    Hidden,
    Suspended,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AppealState {
    Pending,
    Accepted,
    Rejected,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Restriction {
    pub id: Uuid,
    pub kind: RestrictionKind,
    /// The moderator's reason. Null for an auto-hide.
    pub reason: Option<String>,
    /// The most frequent reason in the reports behind an auto-hide.
    pub report_reason: Option<ReportReason>,
    pub appeal: Option<Appeal>,
    pub created_at: DateTime<Utc>,
}

impl Restriction {
    /// An appeal against an auto-hide is excluded: the decision on the reports settles it.
    pub fn has_rejectable_appeal(&self) -> bool {
        let appeal_state = self.appeal.as_ref().map(|appeal| appeal.state);
        self.reason.is_some() && appeal_state == Some(AppealState::Pending)
    }
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Appeal {
    pub text: String,
    pub state: AppealState,
    /// The moderator's reason for rejecting the appeal.
    pub response: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HiddenContent {
    pub target_type: ReportTargetType,
    /// Null for content without text, such as a photo message.
    pub text: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct NewAppeal {
    pub text: Text<1, 1000>,
}

use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::moderation::audit_log::ModerationAction;
use crate::moderation::targets::ReportTargetType;
use crate::validation::Text;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewModerationAction {
    pub target_type: ReportTargetType,
    pub target_id: Uuid,
    pub action: ModerationAction,
    /// Shown to the target's owner.
    pub reason: Text<1, 300>,
}

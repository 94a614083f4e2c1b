use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::visibility::TargetType;

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FollowTargetType {
    Brand,
    User,
}

impl From<FollowTargetType> for TargetType {
    fn from(target_type: FollowTargetType) -> Self {
        match target_type {
            FollowTargetType::Brand => Self::Brand,
            FollowTargetType::User => Self::User,
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct FollowTarget {
    #[serde(rename = "type")]
    #[param(inline)]
    pub target_type: FollowTargetType,
    pub id: Uuid,
}

use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::visibility::TargetType;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LikeTargetType {
    Collab,
    Post,
    Article,
}

impl From<LikeTargetType> for TargetType {
    fn from(target_type: LikeTargetType) -> Self {
        match target_type {
            LikeTargetType::Collab => Self::Collab,
            LikeTargetType::Post => Self::Post,
            LikeTargetType::Article => Self::Article,
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct LikeTarget {
    #[serde(rename = "type")]
    #[param(inline)]
    pub target_type: LikeTargetType,
    pub id: Uuid,
}

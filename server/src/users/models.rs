use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::media::Image;

/// A user as other resources embed them. The SQL function `describe_user` returns it.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct UserSummary {
    pub id: Uuid,
    pub nickname: String,
    pub avatar: Option<Image>,
}

/// A user with the state of their Follow toggle. The SQL function `describe_user_card` returns it.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserCard {
    #[serde(flatten)]
    pub summary: UserSummary,
    pub follower_count: i32,
    pub is_following: bool,
}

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

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::users::models::UserSummary;
use crate::validation::Text;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Comment {
    pub id: Uuid,
    pub post_id: Uuid,
    pub author_id: Uuid,
    #[schema(value_type = UserSummary)]
    pub author: Json<UserSummary>,
    pub body: String,
    /// Hidden by moderation. Only the author sees such a comment.
    pub is_hidden: bool,
    /// False in every response, because deleting a comment erases it.
    pub deleted: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
pub struct NewComment {
    pub body: Text<1, 500>,
}

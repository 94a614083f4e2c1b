use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::collabs::CollabCard;
use crate::posts::PostCard;

#[derive(Serialize, ToSchema)]
pub struct FeedItem {
    /// The ID of the item's content.
    pub id: Uuid,
    #[serde(flatten)]
    pub content: FeedContent,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum FeedContent {
    Collab { collab: CollabCard },
    Post { post: PostCard },
}

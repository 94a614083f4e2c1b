use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::collabs::CollabSummary;
use crate::media::Image;
use crate::users::models::UserCard;
use crate::validation::{List, Text};

type Caption = Text<0, 1000>;
type PhotoUrls = List<String, 1, 10>;

/// A collab that a post tags.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct PostTag {
    /// The collab's ID.
    pub id: Uuid,
    pub title: String,
    pub cover: Option<Image>,
}

/// A post in a list, with the viewer's state. The SQL function `describe_post_cards` returns it.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostCard {
    pub id: Uuid,
    pub author_id: Uuid,
    pub author: UserCard,
    /// The first is the cover.
    pub photos: Vec<Image>,
    pub caption: String,
    /// Omits a collab while it is not published, as `tags` does.
    pub tagged_collab_ids: Vec<Uuid>,
    pub tags: Vec<PostTag>,
    pub like_count: i32,
    pub is_liked: bool,
    pub comment_count: i32,
    /// Hidden by moderation. Only the author sees such a post.
    pub hidden: bool,
    pub share_url: String,
    pub created_at: DateTime<Utc>,
    pub edited_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Post {
    #[serde(flatten)]
    #[schema(value_type = PostCard)]
    pub card: Json<PostCard>,
    #[schema(value_type = Vec<CollabSummary>)]
    pub tagged_collabs: Json<Vec<CollabSummary>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPost {
    /// The first is the cover.
    pub photo_urls: PhotoUrls,
    #[serde(default)]
    pub caption: Caption,
    /// Published collabs. A repeated ID counts once.
    #[serde(default)]
    pub tagged_collab_ids: List<Uuid, 0, 10>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostChanges {
    pub photo_urls: Option<PhotoUrls>,
    pub caption: Option<Caption>,
    /// Replaces the tags of published collabs. Those of unpublished collabs stay.
    pub tagged_collab_ids: Option<List<Uuid, 0, 10>>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PostFilter {
    /// A collab that the post tags.
    pub collab_id: Option<Uuid>,
}

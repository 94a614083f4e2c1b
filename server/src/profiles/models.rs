use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::articles::ArticleCard;
use crate::collabs::CollabCard;
use crate::likes::LikeTargetType;
use crate::media::Image;
use crate::posts::PostCard;
use crate::reviews::TrustProfile;
use crate::users::models::UserCard;
use crate::visibility::TargetType;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    #[serde(flatten)]
    #[schema(value_type = TrustProfile)]
    pub trust: Json<TrustProfile>,
    pub bio: Option<String>,
    /// The number of posts that the viewer can see.
    pub post_count: i32,
    pub follower_count: i32,
    /// Includes followed brands.
    pub following_count: i32,
    pub is_following: bool,
    pub follows_viewer: bool,
    /// Hidden by moderation. Only its owner sees such a profile.
    pub is_hidden: bool,
    pub share_url: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LikeFilter {
    /// Every type by default.
    #[serde(rename = "type")]
    #[param(inline)]
    pub target_type: Option<LikeTargetType>,
}

/// A liked record. The field that `type` names is set, and the others are null.
#[derive(Serialize, ToSchema)]
pub struct LikedItem {
    /// The ID of the liked record.
    pub id: Uuid,
    #[serde(rename = "type")]
    pub target_type: TargetType,
    pub collab: Option<CollabCard>,
    pub post: Option<PostCard>,
    pub article: Option<ArticleCard>,
}

/// Brands or collabs that the viewer and another member have in common.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct SharedInterest {
    /// The name of one of them.
    pub name: String,
    pub count: i32,
}

/// A member without a shared interest is suggested for having posted recently.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SuggestedUser {
    #[serde(flatten)]
    #[schema(value_type = UserCard)]
    pub card: Json<UserCard>,
    /// The brands that both follow.
    #[schema(value_type = Option<SharedInterest>)]
    pub shared_brands: Option<Json<SharedInterest>>,
    /// The collabs that both have tagged.
    #[schema(value_type = Option<SharedInterest>)]
    pub shared_collabs: Option<Json<SharedInterest>>,
    /// Up to three photos of the member's newest posts, covers first.
    #[schema(value_type = Vec<Image>)]
    pub recent_images: Json<Vec<Image>>,
}

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::blocks::NewArticleBlock;
use crate::articles::models::ArticleStatus;
use crate::media::Image;
use crate::validation::{List, Patch, Text, Timestamp};

type Title = Text<1, 80>;
type Subtitle = Text<0, 160>;
type Blocks = List<NewArticleBlock, 0, 60>;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewArticle {
    pub title: Title,
    #[serde(default)]
    pub subtitle: Subtitle,
    pub cover_url: Option<String>,
    #[serde(default)]
    pub blocks: Blocks,
    #[serde(default)]
    pub linked_collab_ids: List<Uuid, 0, 12>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArticleChanges {
    /// The version that was edited. The request is refused with 409 if it is not the current one.
    pub version: Option<i32>,
    pub title: Option<Title>,
    pub subtitle: Option<Subtitle>,
    #[serde(default)]
    pub cover_url: Patch<String>,
    pub blocks: Option<Blocks>,
    pub linked_collab_ids: Option<List<Uuid, 0, 12>>,
}

impl From<NewArticle> for ArticleChanges {
    fn from(article: NewArticle) -> Self {
        Self {
            version: None,
            title: Some(article.title),
            subtitle: Some(article.subtitle),
            cover_url: article.cover_url.map_or(Patch::Null, Patch::Value),
            blocks: Some(article.blocks),
            linked_collab_ids: Some(article.linked_collab_ids),
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArticlePublication {
    /// The version that was reviewed. The request is refused with 409 if it is not the current one.
    pub version: Option<i32>,
    /// A time in the future. Without it, the article is published now.
    pub publish_at: Option<Timestamp>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ManagedArticleFilter {
    #[param(inline)]
    pub status: Option<ArticleStatus>,
}

/// An article in the editors' list.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagedArticle {
    pub id: Uuid,
    pub title: String,
    #[schema(value_type = Option<Image>)]
    pub cover: Option<Json<Image>>,
    pub status: ArticleStatus,
    pub published_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    pub like_count: i32,
}

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::collabs::CollabSummary;
use crate::media::Image;
use crate::users::models::UserSummary;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "article_status", rename_all = "snake_case")]
pub enum ArticleStatus {
    Draft,
    Scheduled,
    Published,
}

/// A published article as other resources embed it.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArticleSummary {
    pub id: Uuid,
    pub title: String,
    pub subtitle: String,
    pub cover: Image,
    pub reading_minutes: i32,
    pub published_at: DateTime<Utc>,
}

/// A published article in a list, with the viewer's state.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArticleCard {
    #[serde(flatten)]
    #[schema(value_type = ArticleSummary)]
    pub summary: Json<ArticleSummary>,
    pub like_count: i32,
    pub is_liked: bool,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ArticleBlock {
    Heading {
        text: String,
    },
    Paragraph {
        text: String,
    },
    Image {
        image: Image,
        caption: String,
    },
    Quote {
        text: String,
        attribution: String,
    },
    /// A styling tip.
    Tip {
        text: String,
    },
    #[serde(rename_all = "camelCase")]
    Collab {
        collab_id: Uuid,
        /// Null while the collab is unpublished.
        collab: Option<CollabSummary>,
    },
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Article {
    pub id: Uuid,
    pub editor_id: Option<Uuid>,
    /// The editor who created the article. Null when the viewer cannot see that user.
    #[schema(value_type = Option<UserSummary>)]
    pub editor: Option<Json<UserSummary>>,
    pub title: String,
    pub subtitle: String,
    /// Null only in a draft.
    #[schema(value_type = Option<Image>)]
    pub cover: Option<Json<Image>>,
    #[schema(value_type = Vec<ArticleBlock>)]
    pub blocks: Json<Vec<ArticleBlock>>,
    pub reading_minutes: i32,
    pub linked_collab_ids: Vec<Uuid>,
    /// The published collabs among `linkedCollabIds`.
    #[schema(value_type = Vec<CollabSummary>)]
    pub linked_collabs: Json<Vec<CollabSummary>>,
    pub share_url: String,
    pub status: ArticleStatus,
    /// In the future while the status is `scheduled`.
    pub published_at: Option<DateTime<Utc>>,
    pub like_count: i32,
    pub is_liked: bool,
    /// Changes with every write. Send it back to detect a conflicting one.
    pub version: i32,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ArticleFilter {
    /// A collab that the article links or embeds.
    pub collab_id: Option<Uuid>,
}

use askama::Template;
use serde::Deserialize;
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::language::Language;
use crate::media::Image;

#[derive(Clone, Copy, Debug, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ShareTargetType {
    Article,
    Brand,
    Collab,
    Listing,
    Event,
    Post,
    User,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct ShareTarget {
    #[serde(rename = "type")]
    #[param(inline)]
    pub target_type: ShareTargetType,
    pub id: Uuid,
}

pub struct SharePreview {
    pub title: String,
    pub description: String,
    pub image: Option<Json<Image>>,
    /// The app's route to the target, without a leading slash.
    pub app_path: String,
}

#[derive(Template)]
#[template(path = "share/preview.html")]
pub struct SharePage {
    pub language: Language,
    /// `None` when the target is missing or invisible.
    pub preview: Option<SharePreview>,
}

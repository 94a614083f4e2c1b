use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::media::Image;
use crate::validation::{List, Patch, Text};

type BrandName = Text<1, 40>;
type Aliases = List<BrandName, 0, 10>;
type Bio = Text<0, 300>;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "brand_kind", rename_all = "snake_case")]
pub enum BrandKind {
    Brand,
    Creator,
}

/// A brand as other resources embed it.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct BrandSummary {
    pub id: Uuid,
    pub name: String,
    pub kind: BrandKind,
    pub logo: Option<Image>,
}

/// A brand with the state of its Follow toggle.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BrandCard {
    #[serde(flatten)]
    pub summary: BrandSummary,
    pub follower_count: i32,
    pub is_following: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BrandPreview {
    #[serde(flatten)]
    #[schema(value_type = BrandCard)]
    pub card: Json<BrandCard>,
    /// The cover images of the three newest collabs.
    #[schema(value_type = Vec<Image>)]
    pub recent_images: Json<Vec<Image>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Brand {
    #[serde(flatten)]
    #[schema(value_type = BrandCard)]
    pub card: Json<BrandCard>,
    #[schema(value_type = Option<Image>)]
    pub cover: Option<Json<Image>>,
    pub bio: String,
    /// Other spellings by which search finds the brand and its collabs.
    pub aliases: Vec<String>,
    pub collab_count: i64,
    pub share_url: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct BrandFilter {
    #[param(inline)]
    pub kind: Option<BrandKind>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewBrand {
    pub name: BrandName,
    pub kind: BrandKind,
    #[serde(default)]
    pub aliases: Aliases,
    #[serde(default)]
    pub bio: Bio,
    pub logo_url: Option<String>,
    pub cover_url: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BrandChanges {
    pub name: Option<BrandName>,
    pub kind: Option<BrandKind>,
    pub aliases: Option<Aliases>,
    pub bio: Option<Bio>,
    #[serde(default)]
    pub logo_url: Patch<String>,
    #[serde(default)]
    pub cover_url: Patch<String>,
}

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

/// A stored photo, as the SQL functions `describe_image` and `describe_images` return it.
#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Image {
    /// The full image. Requests name the image by this URL.
    pub url: String,
    /// The same image, uncropped, sized for cards and grids.
    pub thumbnail_url: String,
    /// The width of the full image in pixels.
    pub width: i32,
    /// The height of the full image in pixels.
    pub height: i32,
    /// A ThumbHash placeholder in base64.
    pub thumbhash: String,
}

/// `public` images are readable by anyone who has the URL. `chat` images are private.
#[derive(
    Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "image_purpose", rename_all = "snake_case")]
pub enum ImagePurpose {
    #[default]
    Public,
    Chat,
}

/// Locates the files of one image in the object store.
#[derive(Debug, Clone, Copy, Serialize, Deserialize)]
pub struct ImageKey {
    pub id: Uuid,
    pub purpose: ImagePurpose,
}

#[derive(Debug, Clone, Copy, Deserialize, ToSchema)]
pub enum ImageFile {
    #[serde(rename = "full.jpg")]
    Full,
    #[serde(rename = "thumbnail.jpg")]
    Thumbnail,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct ImageFilePath {
    pub id: Uuid,
    #[param(inline)]
    pub file: ImageFile,
}

use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::IMAGE_UNAVAILABLE;
use super::models::ImagePurpose;
use super::queries;
use crate::error::ApiResult;

/// One image column of one kind of record.
#[derive(Debug, Clone, Copy)]
pub struct ImageField {
    /// Unique to the column.
    pub owner_type: &'static str,
    /// The path under which `fieldErrors` reports a refused URL.
    request_field: &'static str,
    pub(super) purpose: ImagePurpose,
}

impl ImageField {
    pub const fn public(owner_type: &'static str, request_field: &'static str) -> Self {
        Self {
            owner_type,
            request_field,
            purpose: ImagePurpose::Public,
        }
    }

    /// Requires the SQL function `can_view_<owner_type>_images(viewer_id, owner_id)`.
    pub const fn chat(owner_type: &'static str, request_field: &'static str) -> Self {
        Self {
            owner_type,
            request_field,
            purpose: ImagePurpose::Chat,
        }
    }
}

/// Makes `urls` the images of the record `owner_id`, and returns their IDs in the same order.
/// Each URL must be an upload of `user_id` or already attached to the record.
pub async fn replace_images(
    transaction: &mut PgConnection,
    field: ImageField,
    owner_id: Uuid,
    user_id: Uuid,
    urls: &[impl AsRef<str>],
) -> ApiResult<Vec<Uuid>> {
    let image_ids: Vec<Uuid> = urls
        .iter()
        .filter_map(|url| parse_image_id(url.as_ref()))
        .collect();
    let permitted_urls =
        queries::lock_attachable_images(transaction, field, owner_id, user_id, &image_ids).await?;
    let is_permitted = |url: &str| permitted_urls.iter().any(|permitted| permitted == url);
    if !urls.iter().all(|url| is_permitted(url.as_ref())) {
        return Err(IMAGE_UNAVAILABLE.with_field(field.request_field));
    }
    queries::detach_images(transaction, field.owner_type, &[owner_id], &image_ids).await?;
    queries::attach_images(transaction, field.owner_type, owner_id, &image_ids).await?;
    Ok(image_ids)
}

/// [`replace_images`] for a column that holds at most one image.
pub async fn replace_image(
    transaction: &mut PgConnection,
    field: ImageField,
    owner_id: Uuid,
    user_id: Uuid,
    url: Option<impl AsRef<str>>,
) -> ApiResult<Option<Uuid>> {
    let mut image_ids =
        replace_images(transaction, field, owner_id, user_id, url.as_slice()).await?;
    Ok(image_ids.pop())
}

/// Detaches every image of the records `owner_ids`. Call it when deleting them.
pub async fn release_images(
    transaction: &mut PgConnection,
    owner_type: &str,
    owner_ids: &[Uuid],
) -> sqlx::Result<()> {
    queries::detach_images(transaction, owner_type, owner_ids, &[]).await
}

/// Extracts the ID from a URL that ends in `/{id}/{file}`.
fn parse_image_id(url: &str) -> Option<Uuid> {
    url.rsplit('/').nth(1)?.parse().ok()
}

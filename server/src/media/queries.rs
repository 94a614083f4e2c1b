use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use twofold_imaging::ProcessedImage;
use uuid::Uuid;

use super::ImageField;
use super::models::{Image, ImageKey, ImagePurpose};

pub async fn insert_image(
    pool: &PgPool,
    key: ImageKey,
    uploader_id: Uuid,
    image: &ProcessedImage,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO images (id, purpose, uploader_id, width, height, thumbhash)
         VALUES ($1, $2, $3, $4, $5, $6)",
        key.id,
        key.purpose as ImagePurpose,
        uploader_id,
        i32::from(image.width),
        i32::from(image.height),
        image.thumbhash,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn find_image(
    connection: &mut PgConnection,
    image_id: Uuid,
) -> sqlx::Result<Option<Image>> {
    let image = sqlx::query_scalar!(
        r#"SELECT describe_image($1) AS "image: Json<Image>""#,
        image_id
    )
    .fetch_one(connection)
    .await?;
    Ok(image.map(|Json(image)| image))
}

pub async fn can_view_private_image(
    pool: &PgPool,
    viewer_id: Uuid,
    image_id: Uuid,
) -> sqlx::Result<bool> {
    let can_view = sqlx::query_scalar!(
        r#"SELECT can_view_private_image($1, id) AS "can_view!"
           FROM images WHERE id = $2 AND purpose = 'chat'"#,
        viewer_id,
        image_id
    )
    .fetch_optional(pool)
    .await?;
    Ok(can_view.unwrap_or(false))
}

/// Returns the URLs of those `image_ids` that `user_id` may attach to the record `owner_id`, and
/// locks them against the cleanup.
pub async fn lock_attachable_images(
    transaction: &mut PgConnection,
    field: ImageField,
    owner_id: Uuid,
    user_id: Uuid,
    image_ids: &[Uuid],
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"SELECT build_image_url(images, 'full.jpg') AS "url!"
           FROM images
           WHERE id = ANY ($1) AND purpose = $2 AND (
               uploader_id = $3 OR EXISTS (
                   SELECT FROM image_attachments
                   WHERE owner_type = $4 AND owner_id = $5 AND image_id = images.id
               )
           )
           FOR KEY SHARE"#,
        image_ids,
        field.purpose as ImagePurpose,
        user_id,
        field.owner_type,
        owner_id,
    )
    .fetch_all(transaction)
    .await
}

/// Adds `image_ids` to the images of the record `owner_id`, with no ownership check. For IDs that
/// were read from another record, never for IDs from a request.
pub async fn attach_images(
    transaction: &mut PgConnection,
    owner_type: &str,
    owner_id: Uuid,
    image_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO image_attachments (owner_type, owner_id, image_id)
         SELECT $1, $2, unnest($3::uuid[])
         ON CONFLICT DO NOTHING",
        owner_type,
        owner_id,
        image_ids,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn detach_images(
    transaction: &mut PgConnection,
    owner_type: &str,
    owner_ids: &[Uuid],
    retained_image_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH detached AS (
             DELETE FROM image_attachments
             WHERE owner_type = $1 AND owner_id = ANY ($2) AND image_id <> ALL ($3)
             RETURNING image_id
         )
         UPDATE images SET released_at = now() WHERE id IN (SELECT image_id FROM detached)",
        owner_type,
        owner_ids,
        retained_image_ids,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Locks up to `limit` images released over 24 hours ago. Skips those that are being attached.
pub async fn lock_expired_images(
    transaction: &mut PgConnection,
    limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM images WHERE released_at < now() - interval '24 hours'
         ORDER BY released_at LIMIT $1 FOR UPDATE SKIP LOCKED",
        limit,
    )
    .fetch_all(transaction)
    .await
}

pub async fn delete_unattached_rows(
    transaction: &mut PgConnection,
    image_ids: &[Uuid],
) -> sqlx::Result<Vec<ImageKey>> {
    sqlx::query_as!(
        ImageKey,
        r#"DELETE FROM images
           WHERE id = ANY ($1)
               AND NOT EXISTS (SELECT FROM image_attachments WHERE image_id = images.id)
           RETURNING id, purpose AS "purpose: ImagePurpose""#,
        image_ids,
    )
    .fetch_all(transaction)
    .await
}

pub async fn clear_release_times(
    transaction: &mut PgConnection,
    image_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE images SET released_at = NULL WHERE id = ANY ($1)",
        image_ids
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Clears the uploader of up to `limit` images and detaches them from the records of `owner_types`.
pub async fn unlink_uploads(
    transaction: &mut PgConnection,
    uploader_id: Uuid,
    owner_types: &[&str],
    limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "WITH batch AS (SELECT id FROM images WHERE uploader_id = $1 LIMIT $3 FOR UPDATE),
             detached AS (
                 DELETE FROM image_attachments
                 WHERE image_id IN (SELECT id FROM batch) AND owner_type = ANY ($2)
             )
         UPDATE images SET uploader_id = NULL WHERE id IN (SELECT id FROM batch) RETURNING id",
        uploader_id,
        owner_types as &[&str],
        limit,
    )
    .fetch_all(transaction)
    .await
}

pub async fn restrict_reported_images(
    transaction: &mut PgConnection,
    image_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM restrict_reported_images($1)", image_ids)
        .execute(transaction)
        .await?;
    Ok(())
}

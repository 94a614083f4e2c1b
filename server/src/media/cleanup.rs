use std::time::Duration;

use actix_web::web::Data;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::ImageKey;
use super::queries;
use crate::jobs::{self, Job, JobContext, JobRegistry};
use crate::state::AppState;

const CLEANUP_INTERVAL: Duration = Duration::from_mins(10);
const BATCH_SIZE: i64 = 200;

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_job::<DeleteImageFiles>();
    registry.add_job::<MakeImageFilesPrivate>();
    registry.add_periodic_task(
        "delete_expired_images",
        CLEANUP_INTERVAL,
        delete_expired_images,
    );
}

#[derive(Serialize, Deserialize)]
struct DeleteImageFiles {
    keys: Vec<ImageKey>,
}

impl Job for DeleteImageFiles {
    const KIND: &'static str = "delete_image_files";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        for key in self.keys {
            context.state.media.delete_files(key).await?;
        }
        Ok(())
    }
}

/// The SQL function `restrict_reported_images` enqueues this job.
#[derive(Serialize, Deserialize)]
struct MakeImageFilesPrivate {
    image_id: Uuid,
}

impl Job for MakeImageFilesPrivate {
    const KIND: &'static str = "make_image_files_private";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        Ok(context
            .state
            .media
            .make_files_private(self.image_id)
            .await?)
    }
}

/// Deletes the images that have had no attachment for 24 hours. One that only reports use becomes
/// private instead.
async fn delete_expired_images(state: Data<AppState>) -> anyhow::Result<()> {
    loop {
        let mut transaction = state.background_pool.begin().await?;
        // The lock is a statement of its own, so that the next one sees every earlier attachment.
        let image_ids = queries::lock_expired_images(&mut transaction, BATCH_SIZE).await?;
        if image_ids.is_empty() {
            return Ok(());
        }
        delete_unattached_images(&mut transaction, &image_ids).await?;
        queries::restrict_reported_images(&mut transaction, &image_ids).await?;
        queries::clear_release_times(&mut transaction, &image_ids).await?;
        transaction.commit().await?;
    }
}

/// Detaches up to `limit` uploads of `uploader_id` from the records of `owner_types`, and deletes
/// them. An image that another record uses stays, without its uploader; one that only reports use
/// becomes private. Returns the number handled.
pub async fn delete_uploads(
    transaction: &mut PgConnection,
    uploader_id: Uuid,
    owner_types: &[&str],
    limit: i64,
) -> sqlx::Result<usize> {
    let image_ids = queries::unlink_uploads(transaction, uploader_id, owner_types, limit).await?;
    delete_unattached_images(transaction, &image_ids).await?;
    queries::restrict_reported_images(transaction, &image_ids).await?;
    Ok(image_ids.len())
}

/// Deletes each of `image_ids` that has no attachment, and enqueues the deletion of its files.
pub(super) async fn delete_unattached_images(
    transaction: &mut PgConnection,
    image_ids: &[Uuid],
) -> sqlx::Result<()> {
    let keys = queries::delete_unattached_rows(transaction, image_ids).await?;
    if !keys.is_empty() {
        jobs::enqueue(transaction, &DeleteImageFiles { keys }).await?;
    }
    Ok(())
}

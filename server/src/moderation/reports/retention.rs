//! Erases the copy and the details of a report 90 days after it closes.

use std::time::Duration;

use actix_web::web::Data;

use crate::jobs::JobRegistry;
use crate::media::release_images;
use crate::state::AppState;

/// The SQL function `insert_report` attaches a copy's images under this owner type.
const IMAGE_OWNER_TYPE: &str = "report";
const BATCH_SIZE: i64 = 1000;

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_periodic_task(
        "erase_expired_report_copies",
        Duration::from_hours(1),
        erase_expired_copies,
    );
}

async fn erase_expired_copies(state: Data<AppState>) -> anyhow::Result<()> {
    loop {
        let mut transaction = state.background_pool.begin().await?;
        let report_ids = sqlx::query_scalar!(
            "UPDATE reports SET content = NULL, details = NULL
             WHERE id IN (
                 SELECT id FROM reports
                 WHERE content IS NOT NULL AND closed_at <= now() - interval '90 days'
                 LIMIT $1
             )
             RETURNING id",
            BATCH_SIZE,
        )
        .fetch_all(&mut *transaction)
        .await?;
        if report_ids.is_empty() {
            return Ok(());
        }
        release_images(&mut transaction, IMAGE_OWNER_TYPE, &report_ids).await?;
        transaction.commit().await?;
    }
}

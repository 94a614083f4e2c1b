//! Removes the links to a collab that a change of its partners made invalid.

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::jobs::{Job, JobContext};

/// Unlinks each event that has not ended and could no longer link the collab: its brand is no
/// partner, or it is published and the collab is not.
///
/// It is a job because an edit of an event locks the event before its collab, so the transaction
/// that holds the collab's lock could deadlock with it.
#[derive(Serialize, Deserialize)]
pub struct UnlinkEvents {
    pub collab_id: Uuid,
}

impl Job for UnlinkEvents {
    const KIND: &'static str = "unlink_events";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        // Locks in ID order, as a batch of entries does.
        sqlx::query!(
            "UPDATE events SET collab_id = NULL
             WHERE id IN (
                 SELECT events.id FROM events JOIN collabs ON collabs.id = collab_id
                 WHERE collab_id = $1 AND get_event_state(events) IN ('draft', 'upcoming', 'open')
                     AND (
                         brand_id <> ALL (partner_ids)
                         OR (events.published_at IS NOT NULL AND (collabs.published_at <= now()) IS NOT TRUE)
                     )
                 ORDER BY events.id FOR NO KEY UPDATE OF events
             )",
            self.collab_id,
        )
        .execute(&context.state.background_pool)
        .await?;
        Ok(())
    }
}

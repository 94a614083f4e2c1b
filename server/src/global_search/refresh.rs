//! Rewrites the `search_text` of listings and posts after a brand, collab or category is renamed,
//! and after a collab is unpublished or published again.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::jobs::{Job, JobContext};

/// Bounds the time for which a batch blocks other writes to its rows.
const BATCH_SIZE: i64 = 100;

/// The SQL functions `enqueue_search_text_refresh` and `schedule_collab_search_refresh` enqueue it.
#[derive(Serialize, Deserialize)]
pub struct RefreshSearchText {
    scope: Scope,
    /// The collab or category of `scope`.
    renamed_id: Uuid,
    /// The oldest row of the previous batch.
    cursor: Option<Position>,
}

#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
enum Scope {
    CollabListings,
    CategoryListings,
    CollabPosts,
}

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
struct Position {
    created_at: DateTime<Utc>,
    id: Uuid,
}

const START_POSITION: Position = Position {
    created_at: DateTime::<Utc>::MAX_UTC,
    id: Uuid::max(),
};

impl Job for RefreshSearchText {
    const KIND: &'static str = "refresh_search_text";

    async fn run(mut self, context: &JobContext) -> anyhow::Result<()> {
        let mut transaction = context.state.background_pool.begin().await?;
        let positions = self.refresh_batch(&mut transaction).await?;
        if (positions.len() as i64) < BATCH_SIZE {
            return context.complete(transaction).await;
        }
        self.cursor = positions.into_iter().min();
        context.continue_with(transaction, &self).await
    }
}

impl RefreshSearchText {
    /// Assigning `search_text` fires the trigger that recomputes it. Every scope locks its rows
    /// newest first, so that jobs with common rows do not deadlock.
    async fn refresh_batch(&self, connection: &mut PgConnection) -> sqlx::Result<Vec<Position>> {
        let Position { created_at, id } = self.cursor.unwrap_or(START_POSITION);
        macro_rules! run_update {
            ($sql:literal) => {
                sqlx::query_as!(Position, $sql, self.renamed_id, created_at, id, BATCH_SIZE)
                    .fetch_all(connection)
                    .await
            };
        }
        match self.scope {
            Scope::CollabListings => run_update!(
                "UPDATE listings SET search_text = '' WHERE id = ANY (ARRAY(
                     SELECT id FROM listings WHERE collab_id = $1 AND (created_at, id) < ($2, $3)
                     ORDER BY created_at DESC, id DESC LIMIT $4 FOR NO KEY UPDATE
                 ))
                 RETURNING created_at, id"
            ),
            Scope::CategoryListings => run_update!(
                "UPDATE listings SET search_text = '' WHERE id = ANY (ARRAY(
                     SELECT id FROM listings WHERE category_id = $1 AND (created_at, id) < ($2, $3)
                     ORDER BY created_at DESC, id DESC LIMIT $4 FOR NO KEY UPDATE
                 ))
                 RETURNING created_at, id"
            ),
            Scope::CollabPosts => run_update!(
                "UPDATE posts SET search_text = '' WHERE id = ANY (ARRAY(
                     SELECT id FROM post_tags JOIN posts ON id = post_id
                     WHERE collab_id = $1 AND (posted_at, post_id) < ($2, $3)
                     ORDER BY posted_at DESC, post_id DESC LIMIT $4 FOR NO KEY UPDATE OF posts
                 ))
                 RETURNING created_at, id"
            ),
        }
    }
}

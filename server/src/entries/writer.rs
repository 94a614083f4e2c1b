//! Writes the entries of concurrent requests in one transaction.

use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::errors::{
    ACCOUNT_TOO_NEW, ENTRY_CLOSED, MAILBOX_ALREADY_ENTERED, OWN_BRAND_EVENT, SIZE_NOT_OFFERED,
    SIZE_REQUIRED,
};
use super::models::{Entry, EntryRestriction};
use super::queries::lock_open_events;
use crate::batcher::PartitionedBatcher;
use crate::draws::generate_ticket_id;
use crate::error::{ApiError, ApiResult, NOT_FOUND};

pub struct EntryWriter(PartitionedBatcher<EntryRequest, ApiResult<WrittenEntry>>);

pub struct EntryRequest {
    pub event_id: Uuid,
    pub user_id: Uuid,
    pub size: Option<String>,
}

pub struct WrittenEntry {
    pub entry: Entry,
    /// False when the member had already entered.
    pub is_new: bool,
}

impl EntryWriter {
    pub fn spawn(pool: PgPool) -> Self {
        Self(PartitionedBatcher::spawn(move |requests| {
            write_batch(pool.clone(), requests)
        }))
    }

    /// Returns after the entry is committed.
    pub async fn write_entry(&self, request: EntryRequest) -> ApiResult<WrittenEntry> {
        self.0.submit(request.user_id, request).await?
    }
}

/// The columns of a batch, for `unnest`.
#[derive(Default)]
struct Batch {
    event_ids: Vec<Uuid>,
    user_ids: Vec<Uuid>,
    ticket_ids: Vec<Uuid>,
    sizes: Vec<Option<String>>,
}

async fn write_batch(
    pool: PgPool,
    requests: Vec<EntryRequest>,
) -> ApiResult<Vec<ApiResult<WrittenEntry>>> {
    let mut batch = Batch::default();
    for request in requests {
        batch.event_ids.push(request.event_id);
        batch.user_ids.push(request.user_id);
        batch.ticket_ids.push(generate_ticket_id());
        batch.sizes.push(request.size);
    }
    let mut transaction = pool.begin().await?;
    let open_event_ids = lock_open_events(&mut transaction, &batch.event_ids).await?;
    insert_valid_entries(&mut transaction, &batch, &open_event_ids).await?;
    // Only a separate statement sees the row of a concurrent duplicate that the insert waited for.
    let outcomes = list_outcomes(&mut transaction, &batch, &open_event_ids).await?;
    transaction.commit().await?;
    Ok(outcomes.into_iter().map(Outcome::into_result).collect())
}

/// Skips invalid and repeated requests, so that none of them fails the batch. Rows are inserted in
/// key order, so that the batches of two processes cannot deadlock.
async fn insert_valid_entries(
    connection: &mut PgConnection,
    batch: &Batch,
    open_event_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO entries (event_id, mailbox_hash, user_id, ticket_id, size)
         SELECT event_id, hash_mailbox(email), user_id, ticket_id, size
         FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::text[])
             AS request (event_id, user_id, ticket_id, size)
         JOIN events ON events.id = event_id AND events.id = ANY ($5)
         JOIN users ON users.id = user_id
         WHERE get_entry_restriction(events, users) IS NULL AND accepts_size(events, size)
         ORDER BY 1, 2, 3
         ON CONFLICT DO NOTHING",
        &batch.event_ids,
        &batch.user_ids,
        &batch.ticket_ids,
        &batch.sizes as &[Option<String>],
        open_event_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The member's entry after the insert, and the facts that explain its absence.
struct Outcome {
    entry: Option<Json<Entry>>,
    is_new: bool,
    is_published: bool,
    is_open: bool,
    restriction: Option<EntryRestriction>,
    min_account_age_days: i32,
    has_size: bool,
    is_size_accepted: bool,
}

/// Returns one outcome per request, in order.
async fn list_outcomes(
    connection: &mut PgConnection,
    batch: &Batch,
    open_event_ids: &[Uuid],
) -> sqlx::Result<Vec<Outcome>> {
    // LIMIT keeps the entry an index lookup while a spike outdates the table's statistics.
    sqlx::query_as!(
        Outcome,
        r#"SELECT stored.entry AS "entry?: _", (stored.ticket_id = request.ticket_id) IS TRUE AS "is_new!",
               events.published_at IS NOT NULL AS "is_published!",
               request.event_id = ANY ($5) AS "is_open!",
               CASE WHEN stored.ticket_id IS NULL THEN (
                   SELECT get_entry_restriction(events, users) FROM users WHERE id = request.user_id
               ) END AS "restriction?: _",
               coalesce(min_account_age_days, 0) AS "min_account_age_days!",
               request.size IS NOT NULL AS "has_size!",
               accepts_size(events, request.size) IS TRUE AS "is_size_accepted!"
           FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::text[]) WITH ORDINALITY
               AS request (event_id, user_id, ticket_id, size, index)
           LEFT JOIN events ON events.id = request.event_id
           LEFT JOIN LATERAL (
               SELECT ticket_id, describe_entry(entries, events) AS entry FROM entries
               WHERE event_id = request.event_id AND user_id = request.user_id
               LIMIT 1
           ) AS stored ON true
           ORDER BY index"#,
        &batch.event_ids,
        &batch.user_ids,
        &batch.ticket_ids,
        &batch.sizes as &[Option<String>],
        open_event_ids,
    )
    .fetch_all(connection)
    .await
}

impl Outcome {
    fn into_result(self) -> ApiResult<WrittenEntry> {
        match self.entry {
            Some(Json(entry)) => Ok(WrittenEntry {
                entry,
                is_new: self.is_new,
            }),
            None => Err(self.explain_refusal()),
        }
    }

    fn explain_refusal(&self) -> ApiError {
        if !self.is_published {
            return NOT_FOUND;
        }
        if !self.is_open {
            return ENTRY_CLOSED;
        }
        match self.restriction {
            Some(EntryRestriction::OwnBrand) => OWN_BRAND_EVENT,
            Some(EntryRestriction::AccountTooNew) => {
                ACCOUNT_TOO_NEW.with_parameter("days", self.min_account_age_days)
            }
            // The request was valid, so its row conflicted with another member's.
            None if self.is_size_accepted => MAILBOX_ALREADY_ENTERED,
            None if self.has_size => SIZE_NOT_OFFERED.with_field("size"),
            None => SIZE_REQUIRED.with_field("size"),
        }
    }
}

//! Writes the entries of concurrent requests with one statement.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::errors::{
    ACCOUNT_TOO_NEW, ENTRY_CLOSED, MAILBOX_ALREADY_ENTERED, OWN_BRAND_EVENT, SIZE_NOT_OFFERED,
    SIZE_REQUIRED,
};
use super::models::{Entry, EntryRestriction, EntryResult};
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

async fn write_batch(
    pool: PgPool,
    requests: Vec<EntryRequest>,
) -> ApiResult<Vec<ApiResult<WrittenEntry>>> {
    let attempts = insert_valid_entries(&pool, &requests).await?;
    let skipped_attempts = attempts.iter().filter(|attempt| !attempt.is_inserted);
    // Only a separate statement sees the row of a concurrent duplicate that the insert waited for.
    let mut earlier_entries = find_earlier_entries(&pool, skipped_attempts)
        .await?
        .into_iter();
    let results = attempts.into_iter().map(|attempt| {
        let is_new = attempt.is_inserted;
        let entry = if is_new {
            attempt.into_new_entry()
        } else {
            let earlier_entry = earlier_entries.next().flatten();
            earlier_entry.ok_or_else(|| attempt.explain_refusal())?.0
        };
        Ok(WrittenEntry { entry, is_new })
    });
    Ok(results.collect())
}

/// A request, and the facts that decided whether it was inserted.
struct Attempt {
    event_id: Uuid,
    user_id: Uuid,
    ticket_id: Uuid,
    size: Option<String>,
    attempted_at: DateTime<Utc>,
    is_inserted: bool,
    is_published: bool,
    is_open: bool,
    /// Empty unless the event is open.
    seed_commitment: String,
    restriction: Option<EntryRestriction>,
    min_account_age_days: i32,
    is_size_accepted: bool,
}

/// Returns one attempt per request, in order. It skips invalid and repeated requests, so that none
/// of them fails the batch. Rows are inserted in key order, so that two batches cannot deadlock.
async fn insert_valid_entries(
    pool: &PgPool,
    requests: &[EntryRequest],
) -> sqlx::Result<Vec<Attempt>> {
    let (event_ids, user_ids, ticket_ids, sizes): (Vec<_>, Vec<_>, Vec<_>, Vec<_>) = requests
        .iter()
        .map(|request| {
            let size = request.size.as_deref();
            (
                request.event_id,
                request.user_id,
                generate_ticket_id(),
                size,
            )
        })
        .collect();
    sqlx::query_as!(
        Attempt,
        r#"WITH attempts AS (
               SELECT request.*, email, seed_commitment, min_account_age_days,
                   events.id IS NOT NULL AS is_open,
                   get_entry_restriction(events, users) AS restriction,
                   accepts_size(events, size) AS is_size_accepted
               FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::text[]) WITH ORDINALITY
                   AS request (event_id, user_id, ticket_id, size, index)
               LEFT JOIN lock_open_events($1) AS events ON events.id = event_id
               LEFT JOIN users ON users.id = user_id
           ), inserted AS (
               INSERT INTO entries (event_id, mailbox_hash, user_id, ticket_id, size)
               SELECT event_id, hash_mailbox(email), user_id, ticket_id, size FROM attempts
               WHERE is_open AND restriction IS NULL AND is_size_accepted
               ORDER BY 1, 2, 3
               ON CONFLICT DO NOTHING
               RETURNING ticket_id
           )
           SELECT event_id AS "event_id!", user_id AS "user_id!", ticket_id AS "ticket_id!", size,
               now() AS "attempted_at!", ticket_id IN (TABLE inserted) AS "is_inserted!",
               is_open OR (SELECT published_at FROM events WHERE id = event_id) IS NOT NULL AS "is_published!",
               is_open AS "is_open!", coalesce(seed_commitment, '') AS "seed_commitment!",
               restriction AS "restriction?: _",
               coalesce(min_account_age_days, 0) AS "min_account_age_days!",
               is_size_accepted IS TRUE AS "is_size_accepted!"
           FROM attempts ORDER BY index"#,
        &event_ids,
        &user_ids,
        &ticket_ids,
        &sizes as &[Option<&str>],
    )
    .fetch_all(pool)
    .await
}

/// Returns the member's stored entry for each of `attempts`, in order.
async fn find_earlier_entries(
    pool: &PgPool,
    attempts: impl Iterator<Item = &Attempt>,
) -> sqlx::Result<Vec<Option<Json<Entry>>>> {
    let (event_ids, user_ids): (Vec<_>, Vec<_>) = attempts
        .map(|attempt| (attempt.event_id, attempt.user_id))
        .unzip();
    if event_ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_scalar!(
        r#"SELECT (
               SELECT describe_entry(entries, events) FROM entries JOIN events ON id = event_id
               WHERE event_id = request.event_id AND user_id = request.user_id
           ) AS "entry: Json<Entry>"
           FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS request (event_id, user_id, index)
           ORDER BY index"#,
        &event_ids,
        &user_ids,
    )
    .fetch_all(pool)
    .await
}

impl Attempt {
    fn into_new_entry(self) -> Entry {
        Entry {
            event_id: self.event_id,
            user_id: self.user_id,
            ticket_id: self.ticket_id.simple().to_string(),
            seed_commitment: self.seed_commitment,
            size: self.size,
            created_at: self.attempted_at,
            result: EntryResult::Pending,
            rank: None,
            is_excluded: false,
            claim: None,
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
            None if self.size.is_some() => SIZE_NOT_OFFERED.with_field("size"),
            None => SIZE_REQUIRED.with_field("size"),
        }
    }
}

//! Messages that report a listing's changes in its threads. The caller holds the listing's lock.
//! Sockets receive them when its transaction commits.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::errors::UNKNOWN_THREAD;
use crate::error::ApiResult;

/// A change of the thread's listing.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum SystemEvent {
    #[serde(rename_all = "camelCase")]
    PriceChanged {
        previous_price_krw: i32,
        price_krw: i32,
    },
    Reserved,
    ReservedForBuyer,
    BackOnSale,
    Sold,
    TradeCompleted,
    ListingDeleted,
}

/// Adds `event` to every thread of the listing.
pub async fn add_system_message(
    connection: &mut PgConnection,
    listing_id: Uuid,
    event: SystemEvent,
) -> sqlx::Result<()> {
    let threads = lock_listing_threads(connection, listing_id).await?;
    insert_system_messages(connection, &threads, |_| event).await
}

/// Tells the thread `reserved_thread_id` that the reservation is for its buyer, and every other
/// thread that the listing is reserved. A thread that is not the listing's is a 422.
pub async fn announce_reservation(
    connection: &mut PgConnection,
    listing_id: Uuid,
    reserved_thread_id: Option<Uuid>,
) -> ApiResult<()> {
    let threads = lock_listing_threads(connection, listing_id).await?;
    let is_reserved = |thread: &ListingThread| Some(thread.id) == reserved_thread_id;
    if reserved_thread_id.is_some() && !threads.iter().any(is_reserved) {
        return Err(UNKNOWN_THREAD.with_field("threadId"));
    }
    let select_event = |thread: &ListingThread| {
        if is_reserved(thread) {
            SystemEvent::ReservedForBuyer
        } else {
            SystemEvent::Reserved
        }
    };
    Ok(insert_system_messages(connection, &threads, select_event).await?)
}

/// Tells the thread of `buyer_id` that the trade is completed, and every other that the listing is sold.
pub async fn announce_trade(
    connection: &mut PgConnection,
    listing_id: Uuid,
    buyer_id: Uuid,
) -> sqlx::Result<()> {
    let threads = lock_listing_threads(connection, listing_id).await?;
    let select_event = |thread: &ListingThread| {
        if thread.buyer_id == buyer_id {
            SystemEvent::TradeCompleted
        } else {
            SystemEvent::Sold
        }
    };
    insert_system_messages(connection, &threads, select_event).await
}

struct ListingThread {
    id: Uuid,
    buyer_id: Uuid,
}

/// Omits threads across a block, whose buyer cannot view the listing.
async fn lock_listing_threads(
    connection: &mut PgConnection,
    listing_id: Uuid,
) -> sqlx::Result<Vec<ListingThread>> {
    sqlx::query_as!(
        ListingThread,
        "SELECT id, buyer_id FROM threads
         WHERE listing_id = $1 AND NOT is_blocked(buyer_id, seller_id)
         ORDER BY id
         FOR NO KEY UPDATE",
        listing_id,
    )
    .fetch_all(connection)
    .await
}

async fn insert_system_messages(
    connection: &mut PgConnection,
    threads: &[ListingThread],
    select_event: impl Fn(&ListingThread) -> SystemEvent,
) -> sqlx::Result<()> {
    let (thread_ids, events): (Vec<Uuid>, Vec<_>) = threads
        .iter()
        .map(|thread| (thread.id, Json(select_event(thread))))
        .unzip();
    sqlx::query!(
        "INSERT INTO messages (thread_id, sequence, system_event)
         SELECT thread_id, last_sequence + 1, system_event
         FROM unnest($1::uuid[], $2::jsonb[]) AS added (thread_id, system_event)
         JOIN threads ON threads.id = thread_id",
        &thread_ids,
        &events as &[Json<SystemEvent>],
    )
    .execute(connection)
    .await?;
    Ok(())
}

use actix_web::web::{Data, Path};
use actix_web::{get, post};
use uuid::Uuid;

use super::models::{
    Message, MessageFilter, NewMessage, NewThread, Thread, ThreadFilter, UnreadMessageCount,
};
use super::writer::MessageWriter;
use super::{history, reading, threads};
use crate::error::ApiResult;
use crate::http::{Created, CreatedOrExisting, Json, Query};
use crate::idempotency::IdempotencyKey;
use crate::pagination::{Page, PageQuery};
use crate::session::Member;
use crate::state::AppState;
use crate::visibility::{TargetType, require_visible};

/// Starts the caller's thread on an active listing, or returns it when it exists.
#[utoipa::path(
    params(IdempotencyKey),
    responses((status = CREATED, body = Thread), (status = OK, body = Thread)),
)]
#[post("/threads")]
pub async fn create_thread(
    member: Member,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(new_thread): Json<NewThread>,
) -> ApiResult<CreatedOrExisting<Thread>> {
    let outcome = key
        .find_or_create_once(&state.pool, member.id, async |connection| {
            threads::open_thread(connection, member.id, new_thread.listing_id).await
        })
        .await?;
    Ok(CreatedOrExisting {
        body: threads::get_thread(&state.pool, member.id, outcome.id).await?,
        is_new: outcome.is_written,
    })
}

/// Lists the caller's threads, latest message first.
#[utoipa::path(params(ThreadFilter, PageQuery), responses((status = OK, body = Page<Thread>)))]
#[get("/threads")]
pub async fn list_threads(
    member: Member,
    state: Data<AppState>,
    Query(filter): Query<ThreadFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<Thread>>> {
    threads::list_threads(&state.pool, member.id, &filter, page.decode_descending()?)
        .await
        .map(Json)
}

/// Counts the unread messages in all of the caller's threads.
#[utoipa::path(responses((status = OK, body = UnreadMessageCount)))]
#[get("/threads/unread-count")]
pub async fn get_unread_message_count(
    member: Member,
    state: Data<AppState>,
) -> ApiResult<Json<UnreadMessageCount>> {
    let count = reading::count_unread_messages(&state.pool, member.id).await?;
    Ok(Json(UnreadMessageCount { count }))
}

/// Returns a thread of the caller.
#[utoipa::path(responses((status = OK, body = Thread)))]
#[get("/threads/{id}")]
pub async fn get_thread(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Thread>> {
    threads::get_thread(&state.pool, member.id, *id)
        .await
        .map(Json)
}

/// Lists a thread's messages: newest first, or oldest first with `afterSequence`.
#[utoipa::path(params(MessageFilter, PageQuery), responses((status = OK, body = Page<Message>)))]
#[get("/threads/{id}/messages")]
pub async fn list_messages(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    Query(filter): Query<MessageFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<Message>>> {
    let pool = &state.pool;
    require_visible(pool, member.id, TargetType::Thread, *id).await?;
    match filter.after_sequence {
        Some(after) => history::list_messages_after(pool, member.id, *id, after.get(), &page).await,
        None => history::list_newest_messages(pool, member.id, *id, &page).await,
    }
    .map(Json)
}

/// Sends a message, like the Socket.IO event `message:send`.
#[utoipa::path(responses((status = CREATED, body = Message)))]
#[post("/messages")]
pub async fn send_message(
    member: Member,
    state: Data<AppState>,
    writer: Data<MessageWriter>,
    Json(message): Json<NewMessage>,
) -> ApiResult<Created<Message>> {
    writer
        .write_message(&state.pool, member.id, message)
        .await
        .map(Created)
}

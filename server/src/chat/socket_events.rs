//! The Socket.IO events that clients send. Each checks membership of the thread.

use actix_web::web::Data;

use super::models::{JoinReply, JoinRequest, ReadReply, ReadRequest};
use super::writer::MessageWriter;
use super::{live, reading, threads};
use crate::error::ApiResult;
use crate::realtime::{SocketContext, SocketHandlers};
use crate::state::AppState;

pub fn register_socket_handlers(
    handlers: &mut SocketHandlers,
    state: &Data<AppState>,
    writer: Data<MessageWriter>,
) {
    handlers.add_event("message:send", move |context, message| {
        let writer = writer.clone();
        async move {
            let pool = &context.state.background_pool;
            writer.write_message(pool, context.user_id, message).await
        }
    });
    handlers.add_event("thread:join", join_thread);
    handlers.add_event("message:read", read_messages);
    live::start_delivery(handlers, state);
}

/// A socket receives the events of all its user's threads from the handshake on, so every message
/// after `lastSequence` reaches it.
async fn join_thread(context: SocketContext, request: JoinRequest) -> ApiResult<JoinReply> {
    let pool = &context.state.background_pool;
    let last_sequence =
        threads::get_last_sequence(pool, context.user_id, request.thread_id).await?;
    Ok(JoinReply { last_sequence })
}

async fn read_messages(context: SocketContext, request: ReadRequest) -> ApiResult<ReadReply> {
    let (thread_id, sequence) = (request.thread_id, request.sequence.get());
    let mut transaction = context.state.background_pool.begin().await?;
    let read_sequence =
        reading::mark_read(&mut transaction, context.user_id, thread_id, sequence).await?;
    transaction.commit().await?;
    Ok(ReadReply { read_sequence })
}

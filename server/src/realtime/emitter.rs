use std::sync::Arc;

use engineioxide::service::NotFoundService;
use serde::Serialize;
use socketioxide::operators::BroadcastOperators;
use socketioxide::service::SocketIoService;
use socketioxide::{SocketIo, TransportType};
use socketioxide_postgres::{PostgresAdapterConfig, PostgresAdapterCtr};
use sqlx::PgPool;
use uuid::Uuid;

use super::connection::{SocketIdentity, build_session_room, build_user_room};
use super::driver::ReconnectingDriver;
use super::{Adapter, NAMESPACE, Socket};
use crate::language::Language;

const MAX_MESSAGE_BYTES: usize = 128 * 1024;
const READ_BUFFER_BYTES: usize = 1024;
/// The outgoing packets that wait for one slow client. Further ones are dropped.
const MAX_QUEUED_PACKETS: usize = 128;

/// Reaches connected clients. Call it after the commit. Delivery is best effort: a failure is
/// logged, and clients fetch what they missed over HTTP.
pub struct Realtime {
    pub(super) io: SocketIo<Adapter>,
    pub(super) service: SocketIoService<NotFoundService, Adapter>,
}

/// A socket that is connected to this process.
pub struct LocalSocket {
    pub user_id: Uuid,
    pub session_id: Uuid,
    pub language: Language,
    pub(super) token_expires_at: chrono::DateTime<chrono::Utc>,
    socket: Socket,
}

impl Realtime {
    pub fn new(pool: PgPool) -> Self {
        let adapter = PostgresAdapterCtr::new_with_driver(
            ReconnectingDriver::new(pool),
            PostgresAdapterConfig::new(),
        );
        let (service, io) = SocketIo::builder()
            .transports([TransportType::Websocket])
            .ws_max_message_size(MAX_MESSAGE_BYTES)
            .ws_max_frame_size(MAX_MESSAGE_BYTES)
            .ws_read_buffer_size(READ_BUFFER_BYTES)
            .max_buffer_size(MAX_QUEUED_PACKETS)
            .with_adapter::<Adapter>(adapter)
            .build_svc();
        Self { io, service }
    }

    /// Disconnects the sockets of `session_id`, on all processes.
    pub async fn disconnect_session(&self, session_id: Uuid) {
        self.disconnect_room(build_session_room(session_id)).await;
    }

    /// Disconnects the sockets of `user_id`, on all processes.
    pub async fn disconnect_user(&self, user_id: Uuid) {
        self.disconnect_room(build_user_room(user_id)).await;
    }

    pub fn list_local_sockets(&self) -> Vec<LocalSocket> {
        collect_local_sockets(self.io.of(NAMESPACE))
    }

    pub fn find_local_sockets(&self, user_ids: &[Uuid]) -> Vec<LocalSocket> {
        collect_local_sockets(self.select_users(user_ids))
    }

    async fn disconnect_room(&self, room: String) {
        if let Some(sockets) = self.io.of(NAMESPACE)
            && let Err(error) = sockets.to(room).disconnect().await
        {
            tracing::warn!(%error, "failed to disconnect sockets");
        }
    }

    /// Returns `None` after shutdown, and for no users, because no rooms would select every socket.
    fn select_users(&self, user_ids: &[Uuid]) -> Option<BroadcastOperators<Adapter>> {
        let rooms: Vec<String> = user_ids.iter().copied().map(build_user_room).collect();
        let sockets = self.io.of(NAMESPACE)?;
        (!rooms.is_empty()).then(|| sockets.to(rooms))
    }
}

impl LocalSocket {
    pub fn emit(&self, event: &str, payload: &impl Serialize) {
        if let Err(error) = self.socket.emit(event, payload) {
            tracing::debug!(%error, event, "failed to emit to a closed or full socket");
        }
    }

    pub(super) fn disconnect(self) {
        if let Err(error) = self.socket.disconnect() {
            tracing::debug!(%error, "failed to disconnect a full socket");
        }
    }

    fn from_socket(socket: Socket) -> Option<Self> {
        let identity = socket.extensions.get::<Arc<SocketIdentity>>()?;
        Some(Self {
            user_id: identity.user_id,
            session_id: identity.session_id,
            language: identity.language,
            token_expires_at: identity.token_expires_at,
            socket,
        })
    }
}

fn collect_local_sockets(selection: Option<BroadcastOperators<Adapter>>) -> Vec<LocalSocket> {
    selection
        .into_iter()
        .flat_map(BroadcastOperators::sockets)
        .filter_map(LocalSocket::from_socket)
        .collect()
}

//! The handshake, and the dispatch of client events.

use std::sync::Arc;

use actix_web::web::Data;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::{Value, json};
use socketioxide::extract::{AckSender, Event, TryData};
use uuid::Uuid;

use super::{Adapter, Socket, SocketContext, SocketHandlers, queries};
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::state::AppState;

/// The handshake's `auth` object.
#[derive(Default, Deserialize)]
pub struct Handshake {
    token: String,
    language: Option<String>,
}

pub struct SocketIdentity {
    pub user_id: Uuid,
    pub session_id: Uuid,
    pub language: Language,
    pub token_expires_at: DateTime<Utc>,
    access_token: String,
}

pub fn build_user_room(user_id: Uuid) -> String {
    format!("user:{user_id}")
}

pub fn build_session_room(session_id: Uuid) -> String {
    format!("session:{session_id}")
}

pub struct Dispatcher {
    pub state: Data<AppState>,
    pub handlers: SocketHandlers,
}

impl Dispatcher {
    /// The connect middleware. It finishes before the client learns that it is connected, so no
    /// event precedes the rooms or the handler. The error code becomes `connect_error`'s message.
    pub async fn accept_socket(
        self: Arc<Self>,
        socket: Socket,
        handshake: Handshake,
    ) -> Result<(), &'static str> {
        let identity = self
            .authenticate(handshake)
            .await
            .inspect_err(log_server_error);
        let identity = Arc::new(identity.map_err(|error| error.code)?);
        socket.join([
            build_user_room(identity.user_id),
            build_session_room(identity.session_id),
        ]);
        socket.extensions.insert(identity.clone());
        socket.on_fallback(
            async move |Event(event), TryData::<Value>(payload), ack: AckSender<Adapter>| {
                let reply = self
                    .dispatch_event(&identity, &event, payload.unwrap_or_default())
                    .await
                    .inspect_err(log_server_error)
                    .unwrap_or_else(|error| json!({ "error": error.to_body(identity.language) }));
                if let Err(error) = ack.send(&reply) {
                    tracing::debug!(%error, "failed to acknowledge a socket event");
                }
            },
        );
        Ok(())
    }

    async fn authenticate(&self, handshake: Handshake) -> ApiResult<SocketIdentity> {
        let session = self.state.sessions.authenticate(&handshake.token).await?;
        let token_expires_at = session.token_expires_at;
        let member = session.into_member()?;
        let language = match handshake.language {
            Some(tag) => Language::from_header(&tag),
            None => queries::get_user_language(&self.state.background_pool, member.id).await?,
        };
        Ok(SocketIdentity {
            user_id: member.id,
            session_id: member.session_id,
            language,
            token_expires_at,
            access_token: handshake.token,
        })
    }

    /// Checks the session again, like every HTTP request, and runs the handler of `event`.
    async fn dispatch_event(
        &self,
        identity: &SocketIdentity,
        event: &str,
        payload: Value,
    ) -> ApiResult<Value> {
        let handler = self.handlers.get_event_handler(event)?;
        let session = self
            .state
            .sessions
            .authenticate(&identity.access_token)
            .await?;
        let context = SocketContext {
            state: self.state.clone(),
            user_id: session.into_member()?.id,
        };
        self.state.write_limiter.check(&context.user_id)?;
        handler(context, payload).await
    }
}

fn log_server_error(error: &ApiError) {
    if error.status.is_server_error() {
        tracing::error!(%error, "socket request failed");
    }
}

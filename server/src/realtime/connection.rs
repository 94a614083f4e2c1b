//! The handshake, and the dispatch of client events.

use std::sync::Arc;
use std::time::Instant;

use actix_web::web::Data;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::{Value, json};
use socketioxide::extract::{AckSender, Event, TryData};
use uuid::Uuid;

use super::handlers::EventHandler;
use super::{Adapter, Socket, SocketContext, SocketHandlers, queries};
use crate::capacity::Permit;
use crate::error::{ApiError, ApiResult, StatusCode};
use crate::language::Language;
use crate::session::Claims;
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
    /// Counts the socket against `MAX_SOCKETS`.
    _permit: Permit,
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
        let socket_permit = self.state.sockets.take_permit()?;
        let _request_permit = self.state.socket_requests.take_permit()?;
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
            _permit: socket_permit,
        })
    }

    async fn dispatch_event(
        &self,
        identity: &SocketIdentity,
        event: &str,
        payload: Value,
    ) -> ApiResult<Value> {
        let (event, handler) = self.handlers.get_event_handler(event)?;
        let started_at = Instant::now();
        let result = self.run_handler(identity, handler, payload).await;
        let status = result
            .as_ref()
            .err()
            .map_or(StatusCode::OK, |error| error.status);
        let latencies = &self.state.latencies;
        latencies.record_socket_event(event, status, started_at.elapsed());
        result
    }

    /// Checks the session again, like every HTTP request. The rate limit comes first, so that one
    /// socket cannot take the permits of all.
    async fn run_handler(
        &self,
        identity: &SocketIdentity,
        handler: &EventHandler,
        payload: Value,
    ) -> ApiResult<Value> {
        self.state.write_limiter.check(&identity.user_id)?;
        let _permit = self.state.socket_requests.take_permit()?;
        let claims = Claims {
            user_id: identity.user_id,
            session_id: identity.session_id,
            expires_at: identity.token_expires_at,
        };
        let session = self.state.sessions.load_session(claims).await?;
        let context = SocketContext {
            state: self.state.clone(),
            user_id: session.into_member()?.id,
        };
        handler(context, payload).await
    }
}

fn log_server_error(error: &ApiError) {
    if error.status.is_server_error() {
        tracing::error!(%error, "socket request failed");
    }
}

use std::collections::HashMap;

use actix_web::web::Data;
use anyhow::Context;
use futures_util::FutureExt;
use futures_util::future::BoxFuture;
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::Value;
use uuid::Uuid;

use crate::error::{ApiResult, ROUTE_NOT_FOUND};
use crate::state::AppState;
use crate::validation::parse_value;

/// The sender of a client event: a registered, active user with a valid session.
pub struct SocketContext {
    /// Handlers query through `state.background_pool`.
    pub state: Data<AppState>,
    pub user_id: Uuid,
}

pub(super) type EventHandler =
    Box<dyn Fn(SocketContext, Value) -> BoxFuture<'static, ApiResult<Value>> + Send + Sync>;
pub(super) type NotificationHandler =
    Box<dyn Fn(Data<AppState>, String) -> BoxFuture<'static, anyhow::Result<()>> + Send + Sync>;

/// The features' handlers of client events and of PostgreSQL notifications.
#[derive(Default)]
pub struct SocketHandlers {
    events: HashMap<&'static str, EventHandler>,
    pub(super) listeners: Vec<(&'static str, NotificationHandler)>,
}

impl SocketHandlers {
    /// Handles the client event `event`. Its payload is validated like a request body, and the
    /// acknowledgement is the result of `handler`, or `{ error: { code, message } }`.
    pub fn add_event<Request, Reply, F>(
        &mut self,
        event: &'static str,
        handler: impl Fn(SocketContext, Request) -> F + Send + Sync + 'static,
    ) where
        Request: DeserializeOwned + Send + 'static,
        Reply: Serialize,
        F: Future<Output = ApiResult<Reply>> + Send + 'static,
    {
        let handle_json = move |context, payload| {
            let call = parse_value(payload).map(|request| handler(context, request));
            async move {
                let reply = call?.await?;
                Ok(serde_json::to_value(reply).context("cannot serialize the acknowledgement")?)
            }
            .boxed()
        };
        let previous_handler = self.events.insert(event, Box::new(handle_json));
        assert!(
            previous_handler.is_none(),
            "socket event {event} is registered twice"
        );
    }

    /// Calls `handler` in every process with the JSON payload of each `NOTIFY` on `channel`, one at
    /// a time and in commit order, so that each process can emit to its own sockets.
    pub fn add_listener<Payload, F>(
        &mut self,
        channel: &'static str,
        handler: impl Fn(Data<AppState>, Payload) -> F + Send + Sync + 'static,
    ) where
        Payload: DeserializeOwned + Send + 'static,
        F: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        let handle_json = move |state, payload: String| {
            let call = serde_json::from_str(&payload).map(|payload| handler(state, payload));
            async move { call?.await }.boxed()
        };
        self.listeners.push((channel, Box::new(handle_json)));
    }

    /// Returns the registered name of `event`, and its handler.
    pub(super) fn get_event_handler(
        &self,
        event: &str,
    ) -> ApiResult<(&'static str, &EventHandler)> {
        let (name, handler) = self.events.get_key_value(event).ok_or(ROUTE_NOT_FOUND)?;
        Ok((name, handler))
    }
}

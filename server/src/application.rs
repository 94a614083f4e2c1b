//! The listening sockets of a server process, and its graceful shutdown.

use std::net::TcpListener;

use actix_web::dev::ServerHandle;
use actix_web::web::Data;
use anyhow::Context;

use crate::state::AppState;

pub struct Listeners {
    pub http: TcpListener,
    pub socket: TcpListener,
}

impl Listeners {
    pub fn bind(http_address: &str, socket_address: &str) -> anyhow::Result<Self> {
        Ok(Self {
            http: TcpListener::bind(http_address)
                .with_context(|| format!("cannot listen on HTTP_ADDRESS {http_address}"))?,
            socket: TcpListener::bind(socket_address)
                .with_context(|| format!("cannot listen on SOCKET_ADDRESS {socket_address}"))?,
        })
    }
}

/// A running server.
pub struct Application {
    pub state: Data<AppState>,
    pub(crate) http_server: ServerHandle,
}

impl Application {
    /// Stops accepting connections, then waits up to `shutdown_timeout` for the requests in flight
    /// and as long again for the background tasks.
    pub async fn stop(self) {
        tracing::info!("stopping");
        let state = self.state;
        let timeout = state.config.shutdown_timeout;
        self.http_server.stop(!timeout.is_zero()).await;

        state.shutdown.cancel();
        state.tasks.close();
        let drain = async {
            state.tasks.wait().await;
            tokio::join!(state.pool.close(), state.background_pool.close());
        };
        if tokio::time::timeout(timeout, drain).await.is_err() {
            tracing::warn!("background tasks exceeded SHUTDOWN_TIMEOUT_SECONDS");
        }
    }
}

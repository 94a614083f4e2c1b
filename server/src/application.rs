//! The listening sockets of a server process, and its graceful shutdown.

use std::net::TcpListener;

use actix_web::dev::ServerHandle;
use actix_web::web::Data;
use anyhow::Context;

use crate::state::AppState;

pub struct Listeners {
    pub http: TcpListener,
    pub socket: TcpListener,
    pub metrics: Option<TcpListener>,
}

impl Listeners {
    pub fn bind(http_address: &str, socket_address: &str) -> anyhow::Result<Self> {
        Ok(Self {
            http: bind_listener("HTTP_ADDRESS", http_address)?,
            socket: bind_listener("SOCKET_ADDRESS", socket_address)?,
            metrics: None,
        })
    }

    pub fn bind_metrics(mut self, address: Option<&str>) -> anyhow::Result<Self> {
        self.metrics = address
            .map(|address| bind_listener("METRICS_ADDRESS", address))
            .transpose()?;
        Ok(self)
    }
}

fn bind_listener(variable_name: &str, address: &str) -> anyhow::Result<TcpListener> {
    TcpListener::bind(address)
        .with_context(|| format!("cannot listen on {variable_name} {address}"))
}

/// A running server.
pub struct Application {
    pub state: Data<AppState>,
    pub(crate) http_server: ServerHandle,
    pub(crate) metrics_server: Option<ServerHandle>,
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
        // Stops last, because the background pool may hold a connection that its worker opened.
        if let Some(metrics_server) = self.metrics_server {
            metrics_server.stop(false).await;
        }
    }
}

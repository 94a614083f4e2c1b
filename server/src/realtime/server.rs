use std::sync::Arc;
use std::time::Duration;

use actix_web::web::Data;
use futures_util::StreamExt;
use hyper::server::conn::http1;
use hyper::service::{Service, service_fn};
use hyper_util::rt::{TokioIo, TokioTimer};
use socketioxide::extract::TryData;
use socketioxide::handler::ConnectHandler;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::Notify;

use super::connection::{Dispatcher, Handshake};
use super::handlers::NotificationHandler;
use super::upgrade::compact_request;
use super::{NAMESPACE, Socket, SocketHandlers, resync, revocation};
use crate::pg_listener::{ListenerEvent, ListenerEventStream, listen_for_events};
use crate::state::AppState;

/// `accept` fails without blocking while the process has no free file descriptor.
const ACCEPT_RETRY_DELAY: Duration = Duration::from_millis(100);

/// Serves Socket.IO on `listener` in the background, until `state.shutdown`.
pub async fn start_server(
    listener: std::net::TcpListener,
    state: &Data<AppState>,
    mut handlers: SocketHandlers,
) -> anyhow::Result<()> {
    let reconnections = Arc::new(Notify::new());
    for (channel, handler) in handlers.listeners.drain(..) {
        let events = listen_for_events(&state.background_pool, &[channel]).await?;
        state.spawn_until_shutdown(handle_listener_events(
            state.clone(),
            events,
            handler,
            reconnections.clone(),
        ));
    }
    state.spawn_until_shutdown(resync::emit_after_reconnections(
        state.clone(),
        reconnections,
    ));
    open_namespace(state, handlers).await?;

    let address = listener.local_addr()?;
    listener.set_nonblocking(true)?;
    state.spawn_until_shutdown(accept_connections(
        state.clone(),
        TcpListener::from_std(listener)?,
    ));
    state.spawn_until_shutdown(revocation::disconnect_expired_sockets(state.clone()));
    state.spawn_until_shutdown(revocation::disconnect_revoked_sockets(state.clone()));
    state.tasks.spawn(close_sockets_at_shutdown(state.clone()));
    tracing::info!(%address, "serving Socket.IO");
    Ok(())
}

async fn open_namespace(state: &Data<AppState>, handlers: SocketHandlers) -> sqlx::Result<()> {
    let dispatcher = Arc::new(Dispatcher {
        state: state.clone(),
        handlers,
    });
    let middleware = move |socket: Socket, TryData::<Handshake>(handshake)| {
        dispatcher.accept_socket(socket, handshake.unwrap_or_default())
    };
    state
        .realtime
        .io
        .ns(NAMESPACE, (async || {}).with(middleware))
        .await
}

async fn close_sockets_at_shutdown(state: Data<AppState>) {
    state.shutdown.cancelled().await;
    state.realtime.io.close().await;
}

async fn handle_listener_events(
    state: Data<AppState>,
    mut events: ListenerEventStream,
    handler: NotificationHandler,
    reconnections: Arc<Notify>,
) {
    while let Some(event) = events.next().await {
        let ListenerEvent::Notification(notification) = event else {
            reconnections.notify_one();
            continue;
        };
        if let Err(error) = handler(state.clone(), notification.payload().to_owned()).await {
            let (channel, error) = (notification.channel(), format!("{error:#}"));
            tracing::error!(channel, error, "failed to handle a PostgreSQL notification");
        }
    }
}

async fn accept_connections(state: Data<AppState>, listener: TcpListener) {
    loop {
        match listener.accept().await {
            Ok((stream, _)) => {
                tokio::spawn(serve_connection(state.clone(), stream));
            }
            Err(error) => {
                tracing::warn!(%error, "failed to accept a connection on SOCKET_ADDRESS");
                tokio::time::sleep(ACCEPT_RETRY_DELAY).await;
            }
        }
    }
}

/// Returns at the WebSocket upgrade. The timer enables hyper's timeout for request headers.
#[tracing::instrument(skip_all, level = "debug", err(level = "debug"))]
async fn serve_connection(state: Data<AppState>, stream: TcpStream) -> anyhow::Result<()> {
    stream.set_nodelay(true)?;
    let service = service_fn(|request| async {
        anyhow::Ok(
            state
                .realtime
                .service
                .call(compact_request(request)?)
                .await?,
        )
    });
    let connection = http1::Builder::new()
        .timer(TokioTimer::new())
        .serve_connection(TokioIo::new(stream), service);
    Ok(connection.with_upgrades().await?)
}

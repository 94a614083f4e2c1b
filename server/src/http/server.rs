use std::net::TcpListener;
use std::time::Duration;

use actix_cors::Cors;
use actix_web::dev::ServerHandle;
use actix_web::http::header;
use actix_web::middleware::{Compress, DefaultHeaders, from_fn};
use actix_web::web::{self, Data};
use actix_web::{App, HttpResponse, HttpServer};
use utoipa_actix_web::service_config::ServiceConfig;

use super::middleware::{limit_concurrency, record_request, render_error};
use crate::config::Origin;
use crate::error::{ApiResult, ROUTE_NOT_FOUND};
use crate::session::authenticate_request;
use crate::state::AppState;

/// Longer than the 60 s for which proxies and clients commonly reuse an idle connection.
const KEEP_ALIVE: Duration = Duration::from_secs(75);
const PREFLIGHT_MAX_AGE_SECONDS: usize = 7200;

/// Serves `listener` in the background. Each worker calls `configure` to register the routes and
/// the features' own state.
pub fn start_server(
    listener: TcpListener,
    state: Data<AppState>,
    configure: impl Fn(&mut ServiceConfig) + Clone + Send + 'static,
) -> std::io::Result<ServerHandle> {
    let address = listener.local_addr()?;
    let worker_count = state.config.http_worker_count;
    let shutdown_timeout = state.config.shutdown_timeout;
    let mut builder = HttpServer::new(move || {
        // The last middleware is the outermost.
        App::new()
            .app_data(state.clone())
            .configure(|routes| configure(&mut ServiceConfig::new(routes)))
            .default_service(web::to(refuse_unknown_route))
            .wrap(from_fn(authenticate_request))
            .wrap(from_fn(limit_concurrency))
            .wrap(from_fn(record_request))
            .wrap(from_fn(render_error))
            .wrap(build_default_headers())
            .wrap(build_cors(&state.config.cors_allowed_origins))
            .wrap(Compress::default())
    })
    .disable_signals()
    .tcp_nodelay(true)
    .keep_alive(KEEP_ALIVE)
    .shutdown_timeout(shutdown_timeout.as_secs());
    if let Some(worker_count) = worker_count {
        builder = builder.workers(worker_count.get());
    }

    let server = builder.listen(listener)?.run();
    let handle = server.handle();
    tokio::spawn(server);
    tracing::info!(%address, "serving HTTP");
    Ok(handle)
}

async fn refuse_unknown_route() -> ApiResult<HttpResponse> {
    Err(ROUTE_NOT_FOUND)
}

fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

fn build_cors(origins: &[Origin]) -> Cors {
    origins
        .iter()
        .fold(Cors::default(), |cors, origin| {
            cors.allowed_origin(&origin.0)
        })
        .allow_any_method()
        .allow_any_header()
        .expose_headers([header::RETRY_AFTER, header::CONTENT_DISPOSITION])
        .max_age(PREFLIGHT_MAX_AGE_SECONDS)
}

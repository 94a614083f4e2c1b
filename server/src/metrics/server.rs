use std::net::TcpListener;

use actix_web::dev::ServerHandle;
use actix_web::web::Data;
use actix_web::{App, HttpResponse, HttpServer, get};
use anyhow::Context;
use prometheus_client::encoding::text::encode;
use prometheus_client::registry::Registry;

use super::gauges;
use crate::error::ApiResult;
use crate::state::AppState;

const CONTENT_TYPE: &str = "application/openmetrics-text; version=1.0.0; charset=utf-8";

/// Serves `GET /metrics` on `listener` in the background. It has a thread of its own, so that an
/// overloaded API does not delay a scrape.
pub fn start_server(listener: TcpListener, state: Data<AppState>) -> std::io::Result<ServerHandle> {
    let address = listener.local_addr()?;
    let server = HttpServer::new(move || App::new().app_data(state.clone()).service(get_metrics))
        .disable_signals()
        .workers(1)
        .listen(listener)?
        .run();
    let handle = server.handle();
    tokio::spawn(server);
    tracing::info!(%address, "serving metrics");
    Ok(handle)
}

#[get("/metrics")]
async fn get_metrics(state: Data<AppState>) -> ApiResult<HttpResponse> {
    let mut registry = Registry::with_prefix("twofold");
    state.latencies.register_histograms(&mut registry);
    gauges::register_load(&mut registry, &state);
    gauges::register_pools(&mut registry, &state);
    gauges::register_jobs(&mut registry, &state.background_pool).await;

    let mut body = String::new();
    encode(&mut body, &registry).context("cannot encode the metrics")?;
    Ok(HttpResponse::Ok().content_type(CONTENT_TYPE).body(body))
}

//! The Twofold server. This file wires the features to the infrastructure.

// Infrastructure
pub mod application;
pub mod batcher;
pub mod config;
pub mod database;
pub mod error;
pub mod http;
pub mod idempotency;
pub mod language;
pub mod openapi;
pub mod pagination;
pub mod rate_limit;
pub mod search;
pub mod session;
pub mod state;
pub mod validation;

// Features
pub mod service;

use actix_web::web::Data;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::application::{Application, Listeners};
use crate::config::Config;
use crate::state::AppState;

/// Registers every HTTP route, for the server and for the OpenAPI document.
pub fn configure_routes(routes: &mut ServiceConfig) {
    service::configure_routes(routes);
}

/// Applies pending migrations, then starts the servers and the background tasks.
pub async fn start_application(
    config: Config,
    listeners: Listeners,
) -> anyhow::Result<Application> {
    database::migrate(&config.database_url).await?;
    let state = Data::new(AppState::new(config)?);

    let http_server = http::start_server(listeners.http, state.clone(), move |routes| {
        configure_routes(routes);
    })?;
    Ok(Application { state, http_server })
}

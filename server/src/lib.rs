//! The Twofold server. This file wires the features to the infrastructure.

// Infrastructure
pub mod application;
pub mod batcher;
pub mod capacity;
pub mod config;
pub mod cpu_pool;
pub mod database;
pub mod error;
pub mod http;
pub mod idempotency;
pub mod jobs;
pub mod language;
pub mod mail;
pub mod media;
pub mod metrics;
pub mod notifications;
pub mod openapi;
pub mod pagination;
pub mod pg_listener;
pub mod push;
pub mod rate_limit;
pub mod realtime;
pub mod search;
pub mod session;
pub mod state;
pub mod storage;
pub mod validation;
pub mod visibility;

// Features
pub mod account_deletion;
pub mod accounts;
pub mod articles;
pub mod auth;
pub mod blocks;
pub mod brands;
pub mod categories;
pub mod chat;
pub mod claims;
pub mod collabs;
pub mod comments;
pub mod data_export;
pub mod draws;
pub mod entries;
pub mod event_browsing;
pub mod event_management;
pub mod events;
pub mod feed;
pub mod follows;
pub mod global_search;
pub mod legal;
pub mod likes;
pub mod listings;
pub mod moderation;
pub mod picks;
pub mod posts;
pub mod profiles;
pub mod reviews;
pub mod service;
pub mod share;
pub mod target_likes;
pub mod trades;
pub mod users;

use actix_web::web::Data;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::application::{Application, Listeners};
use crate::config::Config;
use crate::jobs::JobRegistry;
use crate::realtime::SocketHandlers;
use crate::state::AppState;

/// Each function registers the HTTP routes of one feature. Actix tries the patterns in order, so the
/// routes of an opening and of an announcement come first.
const FEATURE_ROUTES: &[fn(&mut ServiceConfig)] = &[
    entries::configure_routes,
    collabs::configure_routes,
    accounts::configure_routes,
    account_deletion::configure_routes,
    blocks::configure_routes,
    data_export::configure_routes,
    articles::configure_routes,
    auth::configure_routes,
    legal::configure_routes,
    brands::configure_routes,
    categories::configure_routes,
    chat::configure_routes,
    claims::configure_routes,
    comments::configure_routes,
    draws::configure_routes,
    event_browsing::configure_routes,
    event_management::configure_routes,
    feed::configure_routes,
    follows::configure_routes,
    global_search::configure_routes,
    likes::configure_routes,
    listings::configure_routes,
    moderation::configure_routes,
    posts::configure_routes,
    profiles::configure_routes,
    reviews::configure_routes,
    trades::configure_routes,
    picks::configure_routes,
    service::configure_routes,
    notifications::configure_routes,
    push::configure_routes,
    media::configure_routes,
    share::configure_routes,
];

/// Registers every HTTP route, and collects their descriptions for the OpenAPI document.
pub fn configure_routes(routes: &mut ServiceConfig) {
    for configure_feature in FEATURE_ROUTES {
        configure_feature(routes);
    }
}

/// Like [`configure_routes`], but frees the descriptions after each feature. Together they would
/// grow the heap of every HTTP worker by 17 MB.
fn configure_served_routes(routes: &mut ServiceConfig) {
    for configure_feature in FEATURE_ROUTES {
        routes.map(|actix_routes| {
            configure_feature(&mut ServiceConfig::new(actix_routes));
            actix_routes
        });
    }
}

fn build_job_registry() -> JobRegistry {
    let mut registry = JobRegistry::default();
    registry.add_job::<mail::Mail>();
    account_deletion::register_jobs(&mut registry);
    claims::register_jobs(&mut registry);
    collabs::register_jobs(&mut registry);
    event_management::register_jobs(&mut registry);
    events::register_jobs(&mut registry);
    global_search::register_jobs(&mut registry);
    idempotency::register_jobs(&mut registry);
    auth::register_jobs(&mut registry);
    listings::register_jobs(&mut registry);
    trades::register_jobs(&mut registry);
    media::register_jobs(&mut registry);
    moderation::register_jobs(&mut registry);
    notifications::register_jobs(&mut registry);
    picks::register_jobs(&mut registry);
    registry
}

fn build_socket_handlers(
    state: &Data<AppState>,
    message_writer: Data<chat::MessageWriter>,
) -> SocketHandlers {
    let mut handlers = SocketHandlers::default();
    chat::register_socket_handlers(&mut handlers, state, message_writer);
    notifications::register_socket_handlers(&mut handlers);
    handlers
}

/// Applies pending migrations, then starts the servers and the background tasks.
pub async fn start_application(
    config: Config,
    listeners: Listeners,
) -> anyhow::Result<Application> {
    let sign_in_codes = Data::new(auth::SignInCodes::new(&config)?);
    let social_settings = Data::new(auth::SocialSettings::read(&config)?);
    let operator = Data::new(legal::Operator::read(&config)?);
    database::migrate(&config.database_url).await?;
    let state = Data::new(AppState::new(config)?);

    let message_writer = Data::new(chat::MessageWriter::spawn(state.background_pool.clone()));
    let socket_handlers = build_socket_handlers(&state, message_writer.clone());
    realtime::start_server(listeners.socket, &state, socket_handlers).await?;
    jobs::start_workers(&state, build_job_registry()).await?;
    let first_page_loader = Data::new(collabs::FirstPageLoader::spawn(
        state.background_pool.clone(),
    ));
    let entry_writer = Data::new(entries::EntryWriter::spawn(state.background_pool.clone()));
    let picks_loader = Data::new(picks::PicksLoader::spawn(state.background_pool.clone()));
    let http_server = http::start_server(listeners.http, state.clone(), move |routes| {
        routes.app_data(sign_in_codes.clone());
        routes.app_data(social_settings.clone());
        routes.app_data(operator.clone());
        routes.app_data(first_page_loader.clone());
        routes.app_data(entry_writer.clone());
        routes.app_data(message_writer.clone());
        routes.app_data(picks_loader.clone());
        configure_served_routes(routes);
    })?;
    let metrics_server = listeners
        .metrics
        .map(|listener| metrics::start_server(listener, state.clone()))
        .transpose()?;
    Ok(Application {
        state,
        http_server,
        metrics_server,
    })
}

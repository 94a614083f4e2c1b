//! Picks: banners, curated sections and Rising. See docs/editorial.md.

mod loader;
mod management;
mod models;
mod queries;
mod rising;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use loader::PicksLoader;
pub use rising::register_jobs;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_picks)
        .service(routes::get_picks_preview)
        .service(routes::get_picks_section);
    management::configure_routes(config);
}

//! The routes of the Search screen, one for each type of result. See docs/search.md.

mod completion;
mod hangul;
mod posts;
mod refresh;
mod routes;
mod users;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::search_collabs)
        .service(routes::search_brands)
        .service(routes::search_posts)
        .service(routes::search_listings)
        .service(routes::search_users);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_job::<refresh::RefreshSearchText>();
}

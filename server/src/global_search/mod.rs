//! The routes of the Search screen, one for each type of result. See docs/search.md.

mod completion;
mod hangul;
mod posts;
mod routes;
mod users;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::search_collabs)
        .service(routes::search_brands)
        .service(routes::search_posts)
        .service(routes::search_listings)
        .service(routes::search_users);
}

//! The Following feed, computed on read from the caller's follows.

mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(routes::list_following_feed);
}

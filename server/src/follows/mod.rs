//! Following brands and members. Triggers on `follows` maintain the counters.

mod errors;
mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use queries::lock_users;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::follow_target)
        .service(routes::unfollow_target);
}

//! Moderators' decisions.

mod execution;
mod models;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::create_moderation_action)
        .service(routes::list_moderation_actions);
}

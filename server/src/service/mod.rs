//! The health check, and the settings that the app reads at launch.

mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_health)
        .service(routes::get_config);
}

//! Alerts for new listings of a collab, with an optional size and maximum price.

mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_listing_alerts)
        .service(routes::create_listing_alert)
        .service(routes::update_listing_alert)
        .service(routes::delete_listing_alert);
}

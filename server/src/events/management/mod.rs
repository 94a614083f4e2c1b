//! What a brand's managers do with its events in Studio.

mod editing;
mod lifecycle;
mod models;
mod notices;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_managed_events)
        .service(routes::get_studio_event_summary)
        .service(routes::get_event_statistics)
        .service(routes::create_event)
        .service(routes::update_event)
        .service(routes::delete_event)
        .service(routes::publish_event)
        .service(routes::cancel_event)
        .service(routes::create_event_notice);
}

//! What a brand's managers do with its events in Studio, and the transitions that this schedules.
//! See docs/events.md.

mod editing;
mod errors;
mod lifecycle;
mod models;
mod notices;
mod queries;
mod routes;
mod transitions;
mod unlinking;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub use unlinking::UnlinkEvents;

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

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_job::<transitions::AdvanceEvent>();
    registry.add_job::<UnlinkEvents>();
}

//! Event lists and details with the viewer's entry, and opening reminders. See docs/events.md.

mod errors;
mod lists;
mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use models::{EventDetail, EventNotice};
pub use queries::get_event;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_events)
        .service(routes::get_event)
        .service(routes::set_event_reminder)
        .service(routes::delete_event_reminder);
}

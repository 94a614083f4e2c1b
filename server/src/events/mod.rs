//! Raffle events: browsing, reminders and management in Studio. See docs/events.md.

mod announcements;
mod audience;
mod dday;
mod errors;
mod lists;
mod locks;
mod management;
mod models;
mod queries;
mod routes;
mod transitions;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;
use crate::notifications::FanOutJob;

pub use announcements::{EventHeading, notify_audience};
pub use audience::AudienceGroup;
pub use errors::EVENT_CANCELLED;
pub use locks::{LockedEvent, lock_event, lock_owned_event, require_owned_event};
pub use models::{EventState, EventSummary, FulfillmentMethod};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_events)
        .service(routes::get_event)
        .service(routes::set_event_reminder)
        .service(routes::delete_event_reminder);
    management::configure_routes(config);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_job::<transitions::AdvanceEvent>();
    registry.add_job::<FanOutJob<audience::EventAudience>>();
}

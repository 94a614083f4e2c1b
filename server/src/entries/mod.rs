//! Entering an event, withdrawing, and a member's entry history. See docs/events.md.

mod anonymization;
mod errors;
mod models;
mod queries;
mod routes;
mod writer;

use utoipa_actix_web::service_config::ServiceConfig;

pub use anonymization::anonymize_entrant;
pub use models::{Entry, EntryRestriction};
pub use writer::{EntryRequest, EntryWriter};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::create_entry)
        .service(routes::withdraw_entry)
        .service(routes::list_my_entries);
}

//! Threads between a buyer and a seller. See docs/chat.md.

mod announcements;
mod errors;
mod history;
mod live;
mod models;
mod reading;
mod routes;
mod safety;
mod socket_events;
mod thread_updates;
mod threads;
mod writer;

use utoipa_actix_web::service_config::ServiceConfig;

pub use announcements::warn_recent_partners;
pub use socket_events::register_socket_handlers;
pub use writer::{MESSAGE_IMAGE, MessageWriter};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::create_thread)
        .service(routes::list_threads)
        // Precedes `get_thread`, whose path pattern also matches it.
        .service(routes::get_unread_message_count)
        .service(routes::get_thread)
        .service(routes::list_messages)
        .service(routes::send_message);
}

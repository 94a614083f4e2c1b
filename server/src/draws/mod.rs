//! The draw, and the proof from which anyone can recompute it. See docs/events.md.

mod algorithm;
mod errors;
mod execution;
mod models;
mod queries;
mod routes;
mod ticket_list;

use utoipa_actix_web::service_config::ServiceConfig;

pub use algorithm::{commit_to_seed, generate_seed, generate_ticket_id};
pub use models::Winner;
pub use ticket_list::close_ticket_list;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::run_draw)
        .service(routes::get_draw_proof)
        .service(routes::get_ticket_list)
        .service(routes::list_winners);
}

//! Completed trades and the price history of collabs. See docs/trades.md.

mod announcements;
mod completion;
mod errors;
mod models;
mod queries;
mod routes;
mod voiding;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub use completion::COVER_OWNER_TYPE;
pub use voiding::void_trade;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::complete_trade)
        .service(routes::list_my_trades)
        .service(routes::get_trade)
        .service(routes::get_price_history);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_job::<announcements::ReviewReminder>();
}

//! Members' reports and trade disputes.

mod filing;
mod models;
mod queries;
mod retention;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use models::{ReportReason, ReportState};
pub use queries::close_reports;
pub use retention::register_jobs;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::create_report)
        .service(routes::get_trade_dispute);
}

//! Prizes from the award to their fulfillment or forfeit. See docs/events.md.

mod announcements;
mod awards;
mod deadlines;
mod errors;
mod fields;
mod forfeits;
mod mail;
mod management;
mod models;
mod routes;
mod submission;

use utoipa_actix_web::service_config::ServiceConfig;

pub use awards::{Award, award_vacant_prizes};
pub use deadlines::register_jobs;
pub use forfeits::anonymize_winner;
pub use models::{Claim, ClaimCounts};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::claim_prize)
        .service(routes::decline_prize);
    management::configure_routes(config);
}

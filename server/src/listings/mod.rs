//! Second-hand listings, with saves and alerts. See docs/market.md.

mod alerts;
mod announcements;
mod browsing;
mod editing;
mod errors;
mod filter;
mod models;
mod price;
mod price_history;
mod prizes;
mod queries;
mod routes;
mod saves;
mod sellers;
mod status;
mod system_messages;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;
use crate::notifications::FanOutJob;

pub use browsing::search_listings;
pub use errors::LISTING_SOLD;
pub use filter::{ListingFilter, ListingSort};
pub use models::{Listing, ListingCard, ListingCondition, ListingStatus, ListingSummary};
pub use price::ListingPrice;
pub use price_history::PriceHistory;
pub use queries::{LockedListing, get_listing, lock_own_listing};
pub use status::delete_listing;
pub use system_messages::{SystemEvent, announce_trade};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_listings)
        // Precedes `get_listing`, whose path pattern also matches it.
        .service(routes::count_listings)
        .service(routes::create_listing)
        .service(routes::get_listing)
        .service(routes::update_listing)
        .service(routes::delete_listing)
        .service(routes::set_listing_status)
        .service(routes::list_my_listings)
        .service(routes::list_user_listings)
        .service(routes::save_listing)
        .service(routes::unsave_listing)
        .service(routes::list_saved_listings)
        .service(routes::list_listable_prizes);
    alerts::configure_routes(config);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_job::<FanOutJob<announcements::ListingAudience>>();
}

//! Collab products: browsing, management in Studio, and their notifications. See docs/catalog.md.

mod announcements;
mod audience;
mod cards;
mod errors;
mod first_page;
mod management;
mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;
use crate::notifications::FanOutJob;

pub use cards::{list_collab_cards, load_collab_cards};
pub use errors::{PUBLISH_TIME_PASSED, UNKNOWN_CATEGORY};
pub use first_page::FirstPageLoader;
pub use models::{CollabCard, CollabFilter, CollabSummary};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_collabs)
        .service(routes::get_collab)
        .service(routes::record_collab_view)
        .service(routes::set_collab_reminder)
        .service(routes::delete_collab_reminder);
    management::configure_routes(config);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_job::<announcements::AnnouncePublication>();
    registry.add_job::<announcements::AnnounceRelease>();
    registry.add_job::<FanOutJob<audience::CollabAudience>>();
}

//! The moderators' queue. A case groups the reports and appeals of one target.

mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use queries::get_case_summary;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_moderation_queue)
        .service(routes::count_moderation_queue)
        .service(routes::get_moderation_case);
}

//! Account deletion, from the app and from a web page. See docs/privacy.md.

mod activity;
mod content;
mod identity;
mod jobs;
mod page;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

/// The maximum number of records that one transaction of the job erases.
const BATCH_SIZE: i64 = 200;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::delete_account)
        .service(routes::get_deletion_page)
        .service(routes::submit_deletion_form);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_job::<jobs::EraseAccountData>();
}

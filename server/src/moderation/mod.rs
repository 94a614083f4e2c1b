//! Reports, the moderators' queue and actions, appeals and the term list. See docs/moderation.md.

mod actions;
mod announcements;
mod audit_log;
mod cases;
mod errors;
mod reports;
mod restrictions;
mod targets;
mod terms;

use utoipa_actix_web::service_config::ServiceConfig;

pub use reports::register_jobs;

pub fn configure_routes(config: &mut ServiceConfig) {
    actions::configure_routes(config);
    cases::configure_routes(config);
    reports::configure_routes(config);
    restrictions::configure_routes(config);
    terms::configure_routes(config);
}

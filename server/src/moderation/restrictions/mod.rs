//! Hidden targets and suspended users, and their owners' appeals.

mod appeals;
mod enforcement;
mod models;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use appeals::reject_appeals;
pub use enforcement::{hide_target, reinstate_user, suspend_user, unhide_target};
pub use models::Restriction;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_restriction)
        .service(routes::get_hidden_content)
        .service(routes::create_appeal);
}

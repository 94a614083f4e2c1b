//! Staff roles: the admin's routes and the operator's `grant-role` command.

mod command;
mod last_admin;
mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use command::{RoleGrant, grant_role};
pub use last_admin::{lock_roles, require_other_admin};

pub(super) fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_users)
        .service(routes::list_staff)
        .service(routes::set_user_roles);
}

//! A user's own account, registration, nicknames and staff roles.

pub mod email;
mod errors;
pub mod models;
mod nickname;
pub mod queries;
pub mod roles;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_account)
        .service(routes::update_account)
        .service(routes::complete_registration)
        .service(routes::get_nickname_availability);
    roles::configure_routes(config);
}

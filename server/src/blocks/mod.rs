//! Blocks between members. The SQL function `is_blocked` enforces them. See docs/privacy.md.

mod errors;
mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_blocks)
        .service(routes::block_user)
        .service(routes::unblock_user)
        .service(routes::list_chat_partners);
}

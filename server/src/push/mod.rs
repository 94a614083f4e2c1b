//! The devices that receive remote pushes, and the relay that reaches them.

mod models;
mod queries;
mod relay;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use models::PushPlatform;
pub use queries::delete_dead_tokens;
pub use relay::{PushAlert, PushMessage, PushRelay};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::register_push_token)
        .service(routes::delete_push_token);
}

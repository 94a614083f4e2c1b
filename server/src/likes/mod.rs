//! Likes of every target type. A trigger on `likes` maintains the target's `like_count`.

mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use models::LikeTargetType;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::like_target)
        .service(routes::unlike_target);
}

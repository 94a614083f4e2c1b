//! Comments on posts. A trigger on `comments` maintains the post's `comment_count`.

mod errors;
mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_comments)
        .service(routes::create_comment)
        .service(routes::delete_comment);
}

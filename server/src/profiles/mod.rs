//! Members' profiles, follow lists, liked content and suggestions. See docs/profiles.md.

mod liked;
mod models;
mod queries;
mod routes;
mod suggestions;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_profile)
        .service(routes::list_followers)
        .service(routes::list_followed_users)
        .service(routes::list_my_likes)
        .service(routes::list_suggested_users);
}

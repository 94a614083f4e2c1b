//! What brand managers do with collabs in Studio.

mod editing;
mod models;
mod publishing;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_managed_collabs)
        .service(routes::create_collab)
        .service(routes::update_collab)
        .service(routes::delete_collab)
        .service(routes::publish_collab)
        .service(routes::unpublish_collab)
        .service(routes::detach_collab_partner);
}

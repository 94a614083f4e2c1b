//! The term list. Database triggers report the new and edited content that matches it.

mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_moderation_terms)
        .service(routes::create_moderation_term)
        .service(routes::delete_moderation_term);
}

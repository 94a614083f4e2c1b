//! Product categories and their size lists.

mod errors;
mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use errors::DUPLICATE_SIZE;
pub use models::Category;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_categories)
        .service(routes::create_category)
        .service(routes::reorder_categories)
        .service(routes::update_category)
        .service(routes::delete_category);
}

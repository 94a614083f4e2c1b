//! Brands and creators, which differ only in `kind`.

mod editing;
mod errors;
mod extractors;
pub mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use models::{BrandCard, BrandPreview, BrandSummary};
pub use queries::list_brands;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_brands)
        .service(routes::create_brand)
        .service(routes::get_brand)
        .service(routes::update_brand)
        .service(routes::list_followed_brands);
}

//! What a brand's managers do with the claims of its events.

mod export;
mod fulfillment;
mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_claims)
        .service(routes::export_claims)
        .service(routes::redeem_pickup_code)
        .service(routes::fulfill_claim)
        .service(routes::expire_claim);
}

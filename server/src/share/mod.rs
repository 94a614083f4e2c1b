//! Public pages for share links, with a link preview and a button that opens the app.

mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(routes::get_share_page);
}

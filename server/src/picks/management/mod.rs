//! Arranging Picks. Every editor can change every section.

mod editing;
mod errors;
mod items;
mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_managed_picks_sections)
        .service(routes::get_managed_picks_section)
        .service(routes::create_picks_section)
        .service(routes::reorder_picks_sections)
        .service(routes::update_picks_section)
        .service(routes::delete_picks_section);
}

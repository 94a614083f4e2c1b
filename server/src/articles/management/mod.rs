//! Writing and publishing articles. Every editor can change every article.

mod blocks;
mod editing;
mod models;
mod publishing;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_managed_articles)
        .service(routes::create_article)
        .service(routes::update_article)
        .service(routes::delete_article)
        .service(routes::publish_article)
        .service(routes::unpublish_article);
}

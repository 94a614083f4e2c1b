//! Editorial articles: reading, and writing in Studio. See docs/editorial.md.

mod errors;
mod management;
mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use errors::check_version;
pub use models::{ArticleCard, ArticleSummary};
pub use queries::{list_latest_articles, load_article_cards};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_articles)
        .service(routes::get_article);
    management::configure_routes(config);
}

//! Reviews of trades, their replies, and trust profiles. See docs/trades.md.

mod errors;
mod models;
mod queries;
mod routes;
mod writing;

use utoipa_actix_web::service_config::ServiceConfig;

pub use models::{Review, ReviewState, TradeRole, TrustProfile};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::create_review)
        .service(routes::reply_to_review)
        .service(routes::list_user_reviews);
}

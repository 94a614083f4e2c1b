//! Members' outfit posts. See docs/posts.md.

mod announcements;
mod editing;
mod errors;
mod models;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use announcements::{announce_comment, announce_like};
pub use editing::erase_posts;
pub use models::PostCard;
pub use queries::{LockedPost, load_post_cards, lock_post};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_posts)
        .service(routes::list_user_posts)
        .service(routes::create_post)
        .service(routes::get_post)
        .service(routes::update_post)
        .service(routes::delete_post);
}

//! Image uploads, their attachment to records, and their cleanup. See docs/media.md.

mod attachments;
mod cleanup;
mod errors;
mod models;
mod queries;
mod routes;
mod store;
mod upload;

use utoipa_actix_web::service_config::ServiceConfig;

pub use attachments::{ImageField, release_images, replace_image, replace_images};
pub use cleanup::{delete_uploads, register_jobs};
pub use models::Image;
pub use queries::attach_images;
pub use store::MediaStore;
pub use upload::UploadProcessor;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::upload_image)
        .service(routes::get_public_image)
        .service(routes::get_chat_image);
}

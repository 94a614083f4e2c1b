//! The legal documents, as web pages and as JSON for the app.

mod document;
mod operator;
mod routes;

use chrono::NaiveDate;
use utoipa_actix_web::service_config::ServiceConfig;

pub use operator::Operator;
pub use routes::LanguageQuery;

/// The date on which the files in `documents/` took effect. Registration stores it with the
/// consent, so change it whenever their text changes.
pub const TERMS_VERSION: NaiveDate = NaiveDate::from_ymd_opt(2027, 1, 10).expect("a valid date");

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_legal_page)
        .service(routes::get_legal_document);
}

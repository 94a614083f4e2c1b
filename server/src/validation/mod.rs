//! Request field types that validate while they deserialize and write their limits into OpenAPI.

mod errors;
mod https_url;
mod integer;
mod list;
mod parse;
mod patch;
#[cfg(test)]
mod tests;
mod text;
mod timestamp;

pub use errors::{REQUIRED, define_field_error};
pub use https_url::HttpsUrl;
pub use integer::{Integer, format_thousands};
pub use list::List;
pub use parse::{InvalidValue, parse_body, parse_query, parse_value};
pub use patch::Patch;
pub use text::Text;
pub use timestamp::Timestamp;

//! The HTTP server, and the extractors and responses that handlers share.

mod client_ip;
mod extractors;
mod html;
mod middleware;
mod responses;
mod server;

pub use client_ip::ClientIp;
pub use extractors::{Json, Query};
pub use html::render_page;
pub use middleware::allow_large_body;
pub use responses::{Created, CreatedOrExisting, NoContent};
pub use server::start_server;

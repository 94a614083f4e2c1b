//! The test harness. A test module imports it with `use crate::support::*`.

mod app;
mod catalog;
mod chat;
mod client;
mod database;
mod events;
mod jobs;
mod listings;
mod lists;
mod mailbox;
mod media;
mod peer;
mod posts;
mod response;
mod socket;
mod trades;
mod users;
mod wait;

pub use app::*;
pub use catalog::*;
pub use chat::*;
pub use client::*;
pub use database::*;
pub use events::*;
pub use listings::*;
pub use mailbox::*;
pub use media::*;
pub use peer::*;
pub use posts::*;
pub use response::*;
pub use serde_json::{Value, json};
pub use socket::*;
pub use trades::*;
pub use users::*;
pub use uuid::Uuid;
pub use wait::*;

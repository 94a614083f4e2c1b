//! The test harness. A test module imports it with `use crate::support::*`.

mod app;
mod client;
mod database;
mod response;
mod users;
mod wait;

pub use app::*;
pub use client::*;
pub use database::*;
pub use response::*;
pub use serde_json::{Value, json};
pub use users::*;
pub use uuid::Uuid;
pub use wait::*;

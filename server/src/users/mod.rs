//! Users as other members see them.

pub mod models;

//! Tests of the real server over HTTP and Socket.IO, each with its own database.

// Clippy allows `unwrap` in helper functions only under this attribute.
#![cfg(test)]

pub mod support;

mod accounts;
mod auth;
mod brands;
mod categories;
mod chat;
mod collabs;
mod counts;
mod editorial;
mod events;
mod feed;
mod follows;
mod foundation;
mod jobs;
mod legal;
mod likes;
mod listings;
mod media;
mod moderation;
mod notifications;
mod posts;
mod privacy;
mod profiles;
mod realtime;
mod search;
mod share;
mod trades;

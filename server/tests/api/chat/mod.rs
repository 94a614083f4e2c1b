mod access;
mod fixture;
mod history;
mod listing_changes;
mod notifications;
mod reading;
mod sending;
mod threads;

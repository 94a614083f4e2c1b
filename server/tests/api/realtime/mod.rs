mod delivery;
mod events;
mod fixture;
mod sessions;

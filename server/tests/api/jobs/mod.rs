mod fixture;
mod mail;
mod queue;
mod scheduler;

mod follow_lists;
mod liked;
mod profile;
mod suggestions;

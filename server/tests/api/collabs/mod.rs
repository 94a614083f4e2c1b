mod drafts;
mod lists;
mod partners;
mod publishing;
mod releases;
mod views;

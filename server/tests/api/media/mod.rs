mod attachments;
mod cleanup;
mod fixture;
mod serving;
mod storage;
mod upload;

mod composition;
mod indexes;
mod publication;
mod renames;
mod results;

use crate::support::*;

async fn search_items(viewer: &TestUser, result_type: &str, query: &str) -> Vec<Value> {
    let request = viewer.get(format!("/search/{result_type}"));
    request.query("q", query).await.expect_items()
}

mod comments;
mod editing;
mod following;
mod likes;
mod lists;
mod publishing;
mod tags;
mod visibility;

use crate::support::*;

/// Returns a server with the author `hyun_fit`, the member `mingle`, and one post of the author.
async fn spawn_app_with_post() -> (TestApp, TestUser, TestUser, Value) {
    let app = TestApp::spawn().await;
    let author = app.create_named_member("hyun_fit").await;
    let member = app.create_named_member("mingle").await;
    let post = author.create_post().await;
    (app, author, member, post)
}

/// Publishes one post for each of `numbers`, with the number as its caption.
async fn create_numbered_posts(author: &TestUser, numbers: impl IntoIterator<Item = u32>) {
    let mut body = author.build_post(json!({})).await;
    for number in numbers {
        body["caption"] = json!(number.to_string());
        author.post("/posts", body.clone()).await.expect_status(201);
    }
}

fn format_numbers(numbers: impl Iterator<Item = u32>) -> Vec<String> {
    numbers.map(|number| number.to_string()).collect()
}

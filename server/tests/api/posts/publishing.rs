use super::spawn_app_with_post;
use crate::support::*;

#[tokio::test]
async fn keeps_the_order_of_photos() {
    let app = TestApp::spawn().await;
    let author = app.create_member().await;
    let (first, second) = (author.upload_image().await, author.upload_image().await);

    let post = author
        .create_post_with(json!({ "photoUrls": [second, first] }))
        .await;

    assert_eq!(
        collect_strings(post["photos"].as_array().unwrap(), "url"),
        [second, first]
    );
}

#[tokio::test]
async fn trims_the_caption() {
    let app = TestApp::spawn().await;
    let author = app.create_member().await;

    let post = author
        .create_post_with(json!({ "caption": " 출근룩\n" }))
        .await;

    assert_eq!(post["caption"], "출근룩");
}

#[tokio::test]
async fn requires_1_to_10_photos() {
    let app = TestApp::spawn().await;
    let author = app.create_member().await;
    let url = author.upload_image().await;

    for (photo_count, expected_status) in [(0, 422), (1, 201), (10, 201), (11, 422)] {
        let body = json!({ "photoUrls": vec![&url; photo_count] });
        author
            .post("/posts", body)
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn limits_the_caption_to_1000_graphemes() {
    let app = TestApp::spawn().await;
    let author = app.create_member().await;

    for (length, expected_status) in [(1000, 201), (1001, 422)] {
        let body = author
            .build_post(json!({ "caption": "🇰🇷".repeat(length) }))
            .await;
        author
            .post("/posts", body)
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn refuses_another_members_photo() {
    let (_app, _, member, post) = spawn_app_with_post().await;

    let response = member
        .post("/posts", json!({ "photoUrls": [post["photos"][0]["url"]] }))
        .await;

    response.expect_field_error("photoUrls");
}

#[tokio::test]
async fn retries_with_one_key_create_one_post() {
    let app = TestApp::spawn().await;
    let author = app.create_member().await;
    let body = author.build_post(json!({})).await;
    let requests = (0..3).map(|_| {
        author
            .post("/posts", body.clone())
            .header("Idempotency-Key", "first")
    });

    let responses = send_concurrently(requests).await;

    let posts = author.list_all_items("/posts").await;
    for response in responses {
        assert_eq!(collect_ids(&posts), [response.expect_status(201).get_id()]);
    }
}

#[tokio::test]
async fn the_share_page_previews_the_post_and_opens_the_app() {
    let (app, _, _, post) = spawn_app_with_post().await;

    let html = app
        .anonymous
        .get(post.get_string("shareUrl"))
        .await
        .get_text();

    assert!(html.contains(r#"og:title" content="hyun_fit""#));
    assert!(html.contains(r#"og:description" content="Trench season""#));
    assert!(html.contains(&format!(r#"href="twofold://posts/{}""#, post.get_id())));
}

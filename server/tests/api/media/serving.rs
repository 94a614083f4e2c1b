use twofold_server::media::{self, ImageField};

use super::fixture::*;
use crate::support::*;

#[tokio::test]
async fn a_public_image_is_cached_as_immutable() {
    let (app, member) = spawn_app_with_member().await;

    let response = app.anonymous.get(member.upload_image().await).await;

    assert_eq!(response.get_header("content-type"), "image/jpeg");
    assert_eq!(
        response.get_header("cache-control"),
        "public, max-age=31536000, immutable"
    );
}

#[tokio::test]
async fn an_unknown_file_is_an_uncached_404() {
    let (_app, member) = spawn_app_with_member().await;
    let unknown_size = member
        .upload_image()
        .await
        .replace("full.jpg", "original.jpg");
    let unknown_id = format!("/media/public/{}/full.jpg", Uuid::new_v4());

    for url in [
        &unknown_size,
        &unknown_id,
        "/media/public/..%2Fchat/full.jpg",
    ] {
        let response = member.get(url).await;

        response.expect_status(404);
        assert_eq!(response.get_header("cache-control"), "no-store");
    }
}

#[tokio::test]
async fn a_chat_image_is_never_cached() {
    let (_app, member) = spawn_app_with_member().await;

    let response = member.get(member.upload_chat_image().await).await;

    response.expect_status(200);
    assert_eq!(response.get_header("cache-control"), "private, no-store");
}

#[tokio::test]
async fn a_chat_image_is_unreachable_without_a_session() {
    let (app, member) = spawn_app_with_member().await;
    let url = member.upload_chat_image().await;

    app.anonymous.get(&url).await.expect_status(401);
    app.anonymous
        .get(url.replace("/chat/", "/public/"))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn an_attached_public_image_is_not_found_at_the_chat_route() {
    let (app, member) = spawn_app_with_member().await;
    let url = member.upload_image().await;
    let response = member.patch("/me", json!({ "avatarUrl": url })).await;
    response.expect_status(200);
    let viewer = app.create_member().await;

    let response = viewer.get(url.replace("/public/", "/chat/")).await;

    response.expect_status(404);
}

#[tokio::test]
async fn the_owning_record_decides_who_else_reads_a_chat_image() {
    let (app, sender) = spawn_app_with_member().await;
    let (recipient, outsider) = (app.create_member().await, app.create_member().await);
    let url = sender.upload_chat_image().await;
    app.execute_sql(
        "CREATE FUNCTION can_view_inbox_images(viewer_id uuid, owner_id uuid) RETURNS boolean
         RETURN viewer_id = owner_id",
    )
    .await;
    recipient.get(&url).await.expect_status(404);

    let field = ImageField::chat("inbox", "imageUrl");
    let mut connection = app.pool.acquire().await.unwrap();
    media::replace_image(&mut connection, field, recipient.id, sender.id, Some(&url))
        .await
        .unwrap();

    recipient.get(&url).await.expect_status(200);
    outsider.get(&url).await.expect_status(404);
}

#[tokio::test]
async fn the_url_of_a_stored_image_follows_a_new_public_url() {
    let (app, member) = spawn_app_with_member().await;
    let post = member.create_post().await;
    let public_url = "https://api.example.org";
    let variables = [
        ("DATABASE_URL", &*app.database.url),
        ("PUBLIC_URL", public_url),
    ];
    let second_app = TestApp::spawn_with(&variables).await;

    let client = second_app.anonymous.with_token(&member.access_token);
    let posts = client.get("/posts").await.expect_items();

    let expected_url = post["photos"][0]
        .get_string("url")
        .replace(&app.url, public_url);
    assert_eq!(posts[0]["photos"][0]["url"], expected_url);
}

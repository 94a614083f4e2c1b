use twofold_server::language::Language;
use wiremock::MockServer;

use super::fixture::*;
use crate::support::*;

async fn assert_url_refused(app: &TestApp, editor: &TestUser, url: &str) {
    let error = replace_album_photos(app, editor, &[url])
        .await
        .expect_err(url);
    assert_eq!(
        (error.status.as_u16(), error.code),
        (422, "image_unavailable")
    );
    assert!(
        error
            .to_body(Language::En)
            .field_errors
            .contains_key("photoUrls")
    );
}

#[tokio::test]
async fn images_are_described_in_the_order_of_the_request() {
    let (app, member) = spawn_app_with_member().await;
    let (first, second) = (member.upload_image().await, member.upload_image().await);
    let urls = [&*second, &first, &second];

    let image_ids = replace_album_photos(&app, &member, &urls).await.unwrap();

    let query = sqlx::query_scalar("SELECT describe_images($1)").bind(image_ids);
    let images: Value = query.fetch_one(&app.pool).await.unwrap();
    assert_eq!(collect_strings(images.as_array().unwrap(), "url"), urls);
}

#[tokio::test]
async fn missing_images_are_omitted_from_descriptions() {
    let app = TestApp::spawn().await;

    let descriptions: Value = app
        .query_scalar(
            "SELECT jsonb_build_array(
                 describe_image(NULL), describe_images(NULL), describe_images(ARRAY[gen_random_uuid()])
             )",
        )
        .await;

    assert_eq!(descriptions, json!([null, [], []]));
}

#[tokio::test]
async fn the_upload_of_another_user_is_refused() {
    let (app, member) = spawn_app_with_member().await;
    let url = app.create_member().await.upload_image().await;

    assert_url_refused(&app, &member, &url).await;
}

#[tokio::test]
async fn another_editor_can_keep_an_attached_image() {
    let (app, uploader) = spawn_app_with_member().await;
    let url = uploader.upload_image().await;
    let image_ids = replace_album_photos(&app, &uploader, &[&url])
        .await
        .unwrap();

    let retained_ids = replace_album_photos(&app, &app.create_member().await, &[&url]).await;

    assert_eq!(retained_ids.unwrap(), image_ids);
}

#[tokio::test]
async fn a_chat_image_is_refused_in_a_public_field() {
    let (app, member) = spawn_app_with_member().await;

    assert_url_refused(&app, &member, &member.upload_chat_image().await).await;
}

#[tokio::test]
async fn a_url_that_the_server_did_not_return_is_refused() {
    let (app, member) = spawn_app_with_member().await;
    let other_origin = member
        .upload_image()
        .await
        .replace(&app.url, "https://example.com");
    let unknown_id = format!("{}/media/public/{}/full.jpg", app.url, Uuid::new_v4());

    for url in [&other_origin, &unknown_id, "photo.jpg", "\0", ""] {
        assert_url_refused(&app, &member, url).await;
    }
}

#[tokio::test]
async fn the_url_of_another_server_is_not_fetched() {
    let (_app, member) = spawn_app_with_member().await;
    let other_server = MockServer::start().await;
    let avatar_url = format!("{}/photo.jpg", other_server.uri());

    let response = member
        .patch("/me", json!({ "avatarUrl": avatar_url }))
        .await;

    response.expect_field_error("avatarUrl");
    assert!(other_server.received_requests().await.unwrap().is_empty());
}

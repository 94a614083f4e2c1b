use image::ImageFormat;
use reqwest::multipart::Form;

use super::fixture::*;
use crate::support::*;

const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;

fn build_padded_form(byte_count: usize) -> Form {
    let mut content = encode_image(40, 30, ImageFormat::Jpeg);
    content.resize(byte_count, 0);
    build_file_form(content)
}

#[tokio::test]
async fn an_upload_is_stored_in_two_sizes() {
    let (app, member) = spawn_app_with_member().await;
    let form = build_file_form(encode_image(4096, 64, ImageFormat::Png));

    let image = member.post_media(form).await.expect_status(201);

    assert_eq!([&image["width"], &image["height"]], [2048, 32]);
    assert!(!image.get_string("thumbhash").is_empty());
    for (field, expected_width) in [("url", 2048), ("thumbnailUrl", 1080)] {
        let content = app.anonymous.get(image.get_string(field)).await.bytes;
        let stored = image::load_from_memory_with_format(&content, ImageFormat::Jpeg).unwrap();
        assert_eq!(stored.width(), expected_width);
    }
}

#[tokio::test]
async fn heic_named_jpg_is_refused_with_the_accepted_formats() {
    let (_app, member) = spawn_app_with_member().await;
    let form = build_file_form(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".to_vec());

    let error = member
        .post_media(form)
        .await
        .expect_error(422, "image_format_unsupported");

    assert_eq!(error["message"], "Choose a JPEG, PNG or WebP photo.");
}

#[tokio::test]
async fn a_damaged_file_is_refused() {
    let (_app, member) = spawn_app_with_member().await;
    let form = build_file_form(encode_image(40, 30, ImageFormat::Png)[..50].to_vec());

    member
        .post_media(form)
        .await
        .expect_error(422, "image_corrupt");
}

#[tokio::test]
async fn a_header_over_64_megapixels_is_refused() {
    let (_app, member) = spawn_app_with_member().await;
    let mut content = encode_image(40, 30, ImageFormat::Jpeg);
    let frame_offset = content
        .windows(2)
        .position(|marker| marker == [0xFF, 0xC0])
        .unwrap();
    let size = [8000_u16.to_be_bytes(), 8001_u16.to_be_bytes()].concat();
    content[frame_offset + 5..frame_offset + 9].copy_from_slice(&size);

    let response = member.post_media(build_file_form(content)).await;

    response.expect_error(422, "image_dimensions_too_large");
}

#[tokio::test]
async fn a_file_of_10_mb_is_accepted() {
    let (_app, member) = spawn_app_with_member().await;

    member
        .post_media(build_padded_form(MAX_FILE_BYTES))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn a_file_over_10_mb_is_refused() {
    let (_app, member) = spawn_app_with_member().await;

    let response = member
        .post_media(build_padded_form(MAX_FILE_BYTES + 1))
        .await;

    response.expect_error(413, "image_file_too_large");
}

#[tokio::test]
async fn the_file_is_required() {
    let (_app, member) = spawn_app_with_member().await;

    let response = member.post_media(Form::new().text("purpose", "chat")).await;

    assert_eq!(
        response.expect_field_error("file"),
        "This field is required."
    );
}

#[tokio::test]
async fn an_unknown_purpose_is_refused() {
    let (_app, member) = spawn_app_with_member().await;

    let response = member
        .post_media(build_image_form().text("purpose", "chats"))
        .await;

    response.expect_field_error("purpose");
}

#[tokio::test]
async fn a_json_body_is_malformed() {
    let (_app, member) = spawn_app_with_member().await;

    let response = member.post("/media", json!({ "file": "a.jpg" })).await;

    response.expect_error(400, "malformed_request");
}

#[tokio::test]
async fn a_suspended_user_cannot_upload() {
    let (app, member) = spawn_app_with_member().await;
    app.suspend_user(&member).await;

    let response = member.post_media(build_image_form()).await;

    response.expect_error(403, "account_suspended");
}

#[tokio::test]
async fn an_unregistered_user_cannot_upload_a_chat_image() {
    let app = TestApp::spawn().await;
    let user = app.create_unregistered_user().await;

    let response = user
        .post_media(build_image_form().text("purpose", "chat"))
        .await;

    response.expect_error(403, "registration_required");
}

#[tokio::test]
async fn uploads_with_one_idempotency_key_leave_one_image() {
    let (app, member) = spawn_app_with_member().await;
    let build_request = |_| {
        member
            .post_media(build_image_form())
            .header("Idempotency-Key", "photo-1")
    };

    let responses = send_concurrently((0..2).map(build_request)).await;
    app.drain_jobs().await;

    let image = responses[0].expect_status(201);
    assert_eq!(responses[1].expect_status(201), image);
    assert_eq!(app.count_rows("images").await, 1);
    member.get(image.get_string("url")).await.expect_status(200);
}

use twofold_server::storage::open_store;
use wiremock::matchers::{header_regex, method, path_regex};
use wiremock::{Mock, MockServer, ResponseTemplate};

use crate::support::*;

const BUCKET_URL: &str = "s3://photos/twofold";

/// Uploads through a server whose S3 endpoint answers correctly addressed writes with `status`.
async fn upload_to_bucket(status: u16) -> TestResponse {
    let endpoint = MockServer::start().await;
    Mock::given(method("PUT"))
        .and(path_regex(
            r"^/photos/twofold/public/\w\w/[\w-]{36}-(full|thumbnail)\.jpg$",
        ))
        .and(header_regex("authorization", "Credential=test-key-id/"))
        .respond_with(ResponseTemplate::new(status).insert_header("ETag", "\"1\""))
        .expect(1..)
        .mount(&endpoint)
        .await;
    let app = TestApp::spawn_with(&[
        ("MEDIA_STORE_URL", BUCKET_URL),
        ("AWS_ENDPOINT_URL", &endpoint.uri()),
        ("AWS_ACCESS_KEY_ID", "test-key-id"),
        ("AWS_SECRET_ACCESS_KEY", "test-secret"),
    ])
    .await;
    app.create_member()
        .await
        .post_media(build_image_form())
        .await
}

#[tokio::test]
async fn an_s3_url_stores_files_under_its_bucket_and_prefix() {
    upload_to_bucket(200).await.expect_status(201);
}

#[tokio::test]
async fn a_failing_store_answers_503() {
    upload_to_bucket(500)
        .await
        .expect_error(503, "media_unavailable");
}

#[test]
fn an_s3_url_requires_explicit_keys() {
    let environment = [("AWS_REGION", "ap-northeast-2")].into_iter().collect();

    let error = open_store(&BUCKET_URL.parse().unwrap(), &environment).unwrap_err();

    assert_eq!(error.to_string(), "AWS_ACCESS_KEY_ID is not set");
}

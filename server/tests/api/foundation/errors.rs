use super::fixture::{post_note, spawn_notes_app};
use crate::support::*;

#[tokio::test]
async fn an_unknown_route_is_a_json_404() {
    let app = TestApp::spawn().await;

    app.anonymous
        .get("/missing")
        .await
        .expect_error(404, "route_not_found");
}

#[tokio::test]
async fn a_malformed_id_is_not_found() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;

    let error = member.get("/notes/abc").await.expect_status(404);

    assert_eq!(
        error,
        json!({ "code": "not_found", "message": "No longer available" })
    );
}

#[tokio::test]
async fn a_body_that_is_not_a_json_object_is_malformed() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;

    for body in ["{", "[]", "null", r#"{"title":"\ud800"}"#] {
        let response = member.request(Method::POST, "/notes").body(body).await;
        response.expect_error(400, "malformed_request");
    }
}

#[tokio::test]
async fn a_body_over_256_kib_is_too_large() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;

    let response = post_note(&member, &"a".repeat(262_144)).await;

    response.expect_error(413, "body_too_large");
}

#[tokio::test]
async fn field_errors_follow_accept_language() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;

    let response = post_note(&member, &"a".repeat(81))
        .header("Accept-Language", "ko-KR")
        .await;

    let expected = json!({
        "code": "validation_failed",
        "message": "80자까지 입력할 수 있어요.",
        "fieldErrors": { "title": "80자까지 입력할 수 있어요." },
    });
    assert_eq!(response.expect_status(422), expected);
}

#[tokio::test]
async fn a_violated_constraint_returns_its_error() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    post_note(&member, "Sizes").await.expect_status(201);

    let error = post_note(&member, "Sizes")
        .await
        .expect_error(409, "title_taken");

    assert_eq!(
        error["fieldErrors"]["title"],
        "You already have a note called Sizes."
    );
}

#[tokio::test]
async fn an_internal_error_hides_its_cause() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    app.execute_sql("DROP TABLE notes").await;

    let error = member.get("/notes").await.expect_status(500);

    let expected =
        json!({ "code": "internal_error", "message": "Something went wrong. Try again." });
    assert_eq!(error, expected);
}

#[tokio::test]
async fn a_session_check_without_a_database_is_503_and_not_401() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    app.database.drop_now().await;

    let response = member.get("/notes").await;

    response.expect_error(503, "service_unavailable");
    assert_eq!(response.get_header("Retry-After"), "2");
}

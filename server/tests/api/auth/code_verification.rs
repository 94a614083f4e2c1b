use super::fixture::*;
use crate::support::*;

async fn make_incorrect_attempts(
    app: &TestApp,
    code: &str,
    attempt_count: usize,
) -> Vec<TestResponse> {
    let incorrect_code = choose_incorrect_code(code);
    send_concurrently((0..attempt_count).map(|_| verify_code(app, EMAIL, incorrect_code))).await
}

#[tokio::test]
async fn the_first_sign_in_creates_an_unregistered_user() {
    let app = TestApp::spawn().await;

    let session = sign_in(&app, EMAIL).await;

    let client = app.anonymous.with_token(&session.get_string("accessToken"));
    let account = client.get("/me").await.expect_status(200);
    assert_eq!(account, session["user"]);
    assert_eq!(account["email"], "mina@example.com");
    assert_eq!(account["isRegistered"], false);
}

#[tokio::test]
async fn a_known_address_opens_its_account() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    let session = sign_in(&app, &member.email).await;

    assert_eq!(session["user"].get_id(), member.id);
}

#[tokio::test]
async fn a_new_user_gets_the_language_of_the_request() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app, EMAIL).await;

    let response = verify_code(&app, EMAIL, &code)
        .header("Accept-Language", "ko-KR")
        .await;

    assert_eq!(response.expect_status(200)["user"]["language"], "ko");
}

#[tokio::test]
async fn the_address_ignores_case_and_surrounding_spaces() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app, "mina@example.com").await;

    let session = verify_code(&app, " Mina@Example.COM ", &code)
        .await
        .expect_status(200);

    assert_eq!(session["user"]["email"], "mina@example.com");
}

#[tokio::test]
async fn a_pasted_code_may_contain_spaces() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app, EMAIL).await;

    let pasted_code = format!(" {} {}\n", &code[..3], &code[3..]);

    verify_code(&app, EMAIL, &pasted_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn a_code_of_five_digits_is_a_field_error() {
    let app = TestApp::spawn().await;

    let message = verify_code(&app, EMAIL, "12345")
        .await
        .expect_field_error("code");

    assert_eq!(message, "Enter the 6-digit code.");
}

#[tokio::test]
async fn an_incorrect_code_is_400_with_the_remaining_attempts() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app, EMAIL).await;

    let response = verify_code(&app, EMAIL, choose_incorrect_code(&code)).await;

    let error = response.expect_error(400, "code_incorrect");
    assert_eq!(error["message"], "That code isn't right. Tries left: 4");
}

#[tokio::test]
async fn the_fifth_attempt_can_succeed() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app, EMAIL).await;

    make_incorrect_attempts(&app, &code, 4).await;

    verify_code(&app, EMAIL, &code).await.expect_status(200);
}

#[tokio::test]
async fn the_sixth_attempt_fails_with_the_correct_code() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app, EMAIL).await;

    make_incorrect_attempts(&app, &code, 5).await;

    verify_code(&app, EMAIL, &code)
        .await
        .expect_error(400, "code_expired");
}

#[tokio::test]
async fn fifty_concurrent_attempts_get_five_comparisons() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app, EMAIL).await;

    let responses = make_incorrect_attempts(&app, &code, 50).await;

    let compared = responses
        .iter()
        .filter(|response| response.body["code"] != "code_expired");
    assert_eq!(compared.count(), 5);
}

#[tokio::test]
async fn a_code_creates_one_session_under_concurrent_use() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app, EMAIL).await;

    send_concurrently((0..3).map(|_| verify_code(&app, EMAIL, &code))).await;

    assert_eq!(app.count_rows("sessions").await, 1);
}

#[tokio::test]
async fn a_code_expires_after_ten_minutes() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app, EMAIL).await;

    backdate_codes(&app, "10 minutes").await;

    verify_code(&app, EMAIL, &code)
        .await
        .expect_error(400, "code_expired");
}

#[tokio::test]
async fn a_replaced_code_stays_invalid_after_its_replacement_is_used() {
    let app = TestApp::spawn_with(&[NO_RESEND_INTERVAL]).await;
    let replaced_code = receive_code(&app, EMAIL).await;

    sign_in(&app, EMAIL).await;

    verify_code(&app, EMAIL, &replaced_code)
        .await
        .expect_error(400, "code_expired");
}

#[tokio::test]
async fn a_code_does_not_open_another_address() {
    let app = TestApp::spawn().await;
    let code = receive_code(&app, EMAIL).await;

    verify_code(&app, "jun@example.com", &code)
        .await
        .expect_error(400, "code_expired");
}

use super::fixture::spawn_app_with_members;
use crate::auth::fixture::{choose_incorrect_code, extract_code};
use crate::support::*;

fn submit_form(app: &TestApp, fields: &[(&str, &str)]) -> TestRequest {
    app.anonymous
        .request(Method::POST, "/account-deletion")
        .header("Content-Type", "application/x-www-form-urlencoded")
        .body(serde_urlencoded::to_string(fields).unwrap())
}

async fn receive_code_mail(app: &TestApp, email: &str) -> ReceivedMail {
    submit_form(app, &[("email", email)])
        .await
        .expect_status(200);
    app.mailbox.wait_for_mail(email).await
}

#[track_caller]
fn assert_page(response: &TestResponse, expected_status: u16, expected_text: &str) {
    response.expect_status(expected_status);
    let html = response.get_text();
    assert!(html.contains(expected_text), "{html}");
}

#[tokio::test]
async fn the_page_says_what_stays_in_both_languages() {
    let app = TestApp::spawn().await;

    for (language, expected_text) in [
        ("en", "What stays, without your name"),
        ("ko", "익명으로 남는 정보"),
    ] {
        let response = app
            .anonymous
            .get("/account-deletion")
            .query("language", language)
            .await;
        assert_page(&response, 200, expected_text);
    }
}

#[tokio::test]
async fn the_mail_says_that_its_code_deletes_the_account() {
    let (app, member, _) = spawn_app_with_members().await;

    let mail = receive_code_mail(&app, &member.email).await;

    assert!(
        mail.text.starts_with("Your code to delete your account"),
        "{}",
        mail.text
    );
}

#[tokio::test]
async fn the_correct_code_deletes_the_account() {
    let (app, member, _) = spawn_app_with_members().await;
    let code = extract_code(&receive_code_mail(&app, &member.email).await);
    let typed_email = format!(" {} ", member.email.to_uppercase());

    let response = submit_form(&app, &[("email", &typed_email), ("code", &code)]).await;

    assert_page(&response, 200, "Your account is deleted");
    member.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn an_incorrect_code_deletes_nothing() {
    let (app, member, _) = spawn_app_with_members().await;
    let code = extract_code(&receive_code_mail(&app, &member.email).await);
    let incorrect_code = choose_incorrect_code(&code);

    let response = submit_form(&app, &[("email", &member.email), ("code", incorrect_code)]).await;

    assert_page(&response, 400, "Tries left: 4");
    member.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn only_a_correct_code_discloses_that_an_address_has_no_account() {
    let app = TestApp::spawn().await;
    let code = extract_code(&receive_code_mail(&app, "mina@example.com").await);

    let response = submit_form(&app, &[("email", "mina@example.com"), ("code", &code)]).await;

    assert_page(&response, 200, "No account uses this address");
    assert_eq!(app.count_rows("users").await, 0);
}

#[tokio::test]
async fn code_requests_share_the_sign_in_quota() {
    let app = TestApp::spawn().await;
    receive_code_mail(&app, "mina@example.com").await;

    let response = submit_form(&app, &[("email", "mina@example.com")]).await;

    assert_page(&response, 429, "We just sent you a code.");
}

#[tokio::test]
async fn an_invalid_address_is_shown_again_as_text() {
    let app = TestApp::spawn().await;

    let response = submit_form(&app, &[("email", "\"><b>")]).await;

    assert_page(&response, 422, "Enter a valid email address.");
    assert_page(&response, 422, "value=\"&#34;&#62;&#60;b&#62;\"");
}

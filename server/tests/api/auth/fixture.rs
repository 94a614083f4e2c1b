use crate::support::*;

pub const EMAIL: &str = "mina@example.com";
pub const NO_RESEND_INTERVAL: (&str, &str) = ("CODE_RESEND_INTERVAL_SECONDS", "0");

pub fn request_code(app: &TestApp, email: &str) -> TestRequest {
    app.anonymous.post("/auth/code", json!({ "email": email }))
}

pub fn verify_code(app: &TestApp, email: &str, code: &str) -> TestRequest {
    app.anonymous
        .post("/auth/verify", json!({ "email": email, "code": code }))
}

/// Requests a code and reads it from the mail.
pub async fn receive_code(app: &TestApp, email: &str) -> String {
    request_code(app, email).await.expect_status(200);
    extract_code(&app.mailbox.wait_for_mail(email).await)
}

pub fn extract_code(mail: &ReceivedMail) -> String {
    mail.subject.chars().filter(char::is_ascii_digit).collect()
}

/// Returns the body of `POST /auth/verify`.
pub async fn sign_in(app: &TestApp, email: &str) -> Value {
    let code = receive_code(app, email).await;
    verify_code(app, email, &code).await.expect_status(200)
}

/// Moves every code request back in time by the SQL `interval`.
pub async fn backdate_codes(app: &TestApp, interval: &str) {
    let sql = format!("UPDATE sign_in_codes SET created_at = created_at - interval '{interval}'");
    app.execute_sql(sql).await;
}

pub fn choose_incorrect_code(code: &str) -> &'static str {
    if code == "000000" { "111111" } else { "000000" }
}

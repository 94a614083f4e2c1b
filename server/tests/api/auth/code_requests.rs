use super::fixture::*;
use crate::support::*;

#[tokio::test]
async fn the_mail_shows_six_unbroken_digits() {
    let app = TestApp::spawn().await;

    request_code(&app, EMAIL).await.expect_status(200);

    let mail = app.mailbox.wait_for_mail(EMAIL).await;
    let code = extract_code(&mail);
    assert_eq!(code.len(), 6);
    assert_eq!(mail.subject, format!("{code} is your Twofold code"));
    assert!(mail.text.starts_with(&format!("Your sign-in code: {code}")));
}

#[tokio::test]
async fn the_mail_is_in_the_language_of_the_request() {
    let app = TestApp::spawn().await;

    request_code(&app, EMAIL)
        .header("Accept-Language", "ko")
        .await
        .expect_status(200);

    let mail = app.mailbox.wait_for_mail(EMAIL).await;
    assert!(mail.text.contains("10분 안에 Twofold 앱에 입력해 주세요."));
}

#[tokio::test]
async fn the_code_is_stored_as_an_argon2_hash() {
    let app = TestApp::spawn().await;

    receive_code(&app, EMAIL).await;

    let code_hash: String = app
        .query_scalar("SELECT code_hash FROM sign_in_codes")
        .await;
    assert!(code_hash.starts_with("$argon2id$"), "{code_hash}");
}

#[tokio::test]
async fn known_and_unknown_addresses_get_the_same_response() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    for email in [&member.email, EMAIL] {
        let body = request_code(&app, email).await.expect_status(200);
        assert_eq!(
            body,
            json!({ "expiresInSeconds": 600, "resendAfterSeconds": 30 })
        );
    }
}

#[tokio::test]
async fn a_malformed_address_is_refused() {
    let app = TestApp::spawn().await;
    let addresses = [
        "mina",
        "mina@example",
        "mina kim@example.com",
        "미나@example.com",
        "mina@example.com, jun@example.com",
        "mina@example.com\r\nBcc: jun@example.com",
    ];

    for address in addresses {
        let message = request_code(&app, address)
            .await
            .expect_field_error("email");
        assert_eq!(message, "Enter a valid email address.", "{address}");
    }
}

#[tokio::test]
async fn a_second_request_within_the_resend_interval_is_refused() {
    let app = TestApp::spawn_with(&[("CODE_RESEND_INTERVAL_SECONDS", "3600")]).await;
    receive_code(&app, EMAIL).await;

    let response = request_code(&app, EMAIL).await;

    response.expect_error(429, "code_already_sent");
    let retry_after: u32 = response.get_header("Retry-After").parse().unwrap();
    assert!((1..=3600).contains(&retry_after));
}

#[tokio::test]
async fn a_request_after_thirty_seconds_is_accepted() {
    let app = TestApp::spawn().await;
    receive_code(&app, EMAIL).await;

    backdate_codes(&app, "30 seconds").await;

    request_code(&app, EMAIL).await.expect_status(200);
}

#[tokio::test]
async fn concurrent_requests_get_ten_codes_per_address() {
    let app = TestApp::spawn_with(&[NO_RESEND_INTERVAL]).await;

    send_concurrently((0..15).map(|_| request_code(&app, EMAIL))).await;

    assert_eq!(app.mailbox.count_mails(EMAIL), 10);
}

#[tokio::test]
async fn the_address_limit_lasts_a_day() {
    let app = TestApp::spawn_with(&[("CODE_DAILY_LIMIT_PER_ADDRESS", "1")]).await;
    receive_code(&app, EMAIL).await;

    backdate_codes(&app, "23 hours").await;
    request_code(&app, EMAIL)
        .await
        .expect_error(429, "code_address_limit_reached");

    backdate_codes(&app, "1 hour").await;
    request_code(&app, EMAIL).await.expect_status(200);
}

#[tokio::test]
async fn an_ip_address_gets_300_codes_by_default() {
    let app = TestApp::spawn().await;
    app.execute_sql(
        "INSERT INTO sign_in_codes (email, client_ip)
         SELECT index || '@example.com', '127.0.0.1' FROM generate_series(1, 299) AS index",
    )
    .await;

    request_code(&app, "jun@example.com")
        .await
        .expect_status(200);
    request_code(&app, EMAIL)
        .await
        .expect_error(429, "code_ip_limit_reached");
}

#[tokio::test]
async fn the_ip_limit_lasts_an_hour() {
    let app = TestApp::spawn_with(&[("CODE_HOURLY_LIMIT_PER_IP", "1")]).await;
    receive_code(&app, "jun@example.com").await;

    backdate_codes(&app, "50 minutes").await;
    request_code(&app, EMAIL)
        .await
        .expect_error(429, "code_ip_limit_reached");

    backdate_codes(&app, "10 minutes").await;
    request_code(&app, EMAIL).await.expect_status(200);
}

#[tokio::test]
async fn the_ip_limit_ignores_a_forwarded_header_from_an_untrusted_peer() {
    let app = TestApp::spawn_with(&[("CODE_HOURLY_LIMIT_PER_IP", "1")]).await;
    receive_code(&app, "jun@example.com").await;

    let response = request_code(&app, EMAIL)
        .header("X-Forwarded-For", "192.0.2.1")
        .await;

    response.expect_error(429, "code_ip_limit_reached");
}

#[tokio::test]
async fn the_ip_limit_counts_each_ipv4_address_and_ipv6_subnet_behind_a_trusted_proxy() {
    let variables = [
        NO_RESEND_INTERVAL,
        ("CODE_HOURLY_LIMIT_PER_IP", "1"),
        ("TRUSTED_PROXIES", "127.0.0.1"),
    ];
    let app = TestApp::spawn_with(&variables).await;
    let expected_statuses = [
        ("192.0.2.1", 200),
        ("192.0.2.2", 200),
        ("192.0.2.1", 429),
        ("2001:db8::1", 200),
        ("2001:db8::2", 429),
    ];

    for (client_ip, expected_status) in expected_statuses {
        let request = request_code(&app, EMAIL).header("X-Forwarded-For", client_ip);
        request.await.expect_status(expected_status);
    }
}

#[tokio::test]
async fn an_smtp_failure_is_503_and_consumes_no_quota() {
    let variables = [
        ("CODE_DAILY_LIMIT_PER_ADDRESS", "1"),
        ("CODE_HOURLY_LIMIT_PER_IP", "1"),
    ];
    let app = TestApp::spawn_with(&variables).await;

    app.mailbox.set_refusing(true);
    request_code(&app, EMAIL)
        .await
        .expect_error(503, "mail_unavailable");

    app.mailbox.set_refusing(false);
    request_code(&app, EMAIL).await.expect_status(200);
}

#[tokio::test]
async fn an_smtp_failure_keeps_the_previous_code() {
    let app = TestApp::spawn_with(&[NO_RESEND_INTERVAL]).await;
    let code = receive_code(&app, EMAIL).await;

    app.mailbox.set_refusing(true);
    request_code(&app, EMAIL).await.expect_status(503);

    verify_code(&app, EMAIL, &code).await.expect_status(200);
}

#[tokio::test]
async fn the_cleanup_deletes_only_codes_older_than_a_day() {
    let app = TestApp::spawn().await;
    receive_code(&app, "jun@example.com").await;
    backdate_codes(&app, "25 hours").await;
    receive_code(&app, EMAIL).await;

    app.run_periodic_task("delete_expired_credentials").await;

    let emails: Vec<String> = app
        .query_scalar("SELECT array_agg(email) FROM sign_in_codes")
        .await;
    assert_eq!(emails, ["mina@example.com"]);
}

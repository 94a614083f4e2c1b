use super::fixture::{post_note, spawn_notes_app};
use crate::support::*;

/// Returns an app and a member who has used their whole quota.
async fn exhaust_write_limit() -> (TestApp, TestUser) {
    let app = spawn_notes_app(&[("WRITE_LIMIT_PER_MINUTE", "1")]).await;
    let member = app.create_member().await;
    post_note(&member, "First").await.expect_status(201);
    (app, member)
}

#[tokio::test]
async fn a_write_over_the_limit_is_429_with_retry_after() {
    let (_app, member) = exhaust_write_limit().await;

    let response = post_note(&member, "Second").await;

    response.expect_error(429, "rate_limited");
    let seconds: u32 = response.get_header("Retry-After").parse().unwrap();
    assert!((1..=60).contains(&seconds), "Retry-After: {seconds}");
}

#[tokio::test]
async fn the_write_limit_does_not_apply_to_reads() {
    let (_app, member) = exhaust_write_limit().await;

    member.get("/notes").await.expect_status(200);
}

#[tokio::test]
async fn each_user_has_their_own_write_limit() {
    let (app, _member) = exhaust_write_limit().await;

    post_note(&app.create_member().await, "First")
        .await
        .expect_status(201);
}

async fn get_forwarded_client_ip(trusted_proxies: &str) -> Value {
    let app = spawn_notes_app(&[("TRUSTED_PROXIES", trusted_proxies)]).await;
    let request = app.anonymous.get("/client-ip");
    request
        .header("X-Forwarded-For", "192.0.2.9, 192.0.2.1")
        .await
        .expect_status(200)
}

#[tokio::test]
async fn the_client_ip_ignores_forwarded_headers_by_default() {
    assert_eq!(get_forwarded_client_ip("").await, "127.0.0.1");
}

#[tokio::test]
async fn the_client_ip_comes_from_a_trusted_proxy() {
    assert_eq!(get_forwarded_client_ip("127.0.0.1").await, "192.0.2.1");
}

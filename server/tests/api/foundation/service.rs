use crate::support::*;

#[tokio::test]
async fn health_needs_no_token() {
    let app = TestApp::spawn().await;

    let health = app.anonymous.get("/health").await.expect_status(200);

    assert_eq!(health, json!({ "status": "ok" }));
}

#[tokio::test]
async fn config_names_the_socket_url_without_a_trailing_slash() {
    let app = TestApp::spawn_with(&[("PUBLIC_SOCKET_URL", "https://socket.example.com/")]).await;
    let member = app.create_member().await;

    let config = member.get("/config").await.expect_status(200);

    assert_eq!(config["socketUrl"], "https://socket.example.com");
}

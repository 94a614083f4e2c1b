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

    let config = app.anonymous.get("/config").await.expect_status(200);

    assert_eq!(config["socketUrl"], "https://socket.example.com");
}

#[tokio::test]
async fn health_is_503_without_a_database() {
    let app = TestApp::spawn().await;
    app.anonymous.get("/health").await.expect_status(200);

    app.database.drop_now().await;

    app.anonymous
        .get("/health")
        .await
        .expect_error(503, "service_unavailable");
}

#[tokio::test]
async fn the_server_reconnects_to_its_database() {
    let app = TestApp::spawn().await;
    app.anonymous.get("/health").await.expect_status(200);

    app.execute_sql(
        "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
         WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()",
    )
    .await;

    wait_until("health is 200", async || {
        app.anonymous.get("/health").await.status == 200
    })
    .await;
}

async fn get_error_from_origin(origin: &str) -> TestResponse {
    let app = TestApp::spawn_with(&[("CORS_ALLOWED_ORIGINS", "https://app.example.com/")]).await;
    app.anonymous.get("/missing").header("Origin", origin).await
}

#[tokio::test]
async fn a_configured_origin_can_read_errors() {
    let response = get_error_from_origin("https://app.example.com").await;

    assert_eq!(
        response.get_header("Access-Control-Allow-Origin"),
        "https://app.example.com"
    );
}

#[tokio::test]
async fn another_origin_gets_no_cors_header() {
    let response = get_error_from_origin("https://other.example.com").await;

    assert!(!response.headers.contains_key("Access-Control-Allow-Origin"));
}

use sqlx::PgTransaction;
use tokio::task::JoinHandle;

use crate::support::*;

/// An app whose only permit belongs to a request that waits for a table lock.
struct SaturatedApp {
    lock: PgTransaction<'static>,
    blocked_response: JoinHandle<TestResponse>,
    member: TestUser,
    app: TestApp,
}

async fn spawn_saturated_app() -> SaturatedApp {
    let app = TestApp::spawn_with(&[("MAX_CONCURRENT_REQUESTS", "1")]).await;
    let member = app.create_member().await;
    let lock = app.pool.begin_with("BEGIN; LOCK TABLE categories").await;
    let blocked_response = tokio::spawn(member.get("/categories").into_future());
    wait_until("the request is in flight", async || {
        app.state.http_requests.count_taken_permits() == 1
    })
    .await;
    SaturatedApp {
        lock: lock.unwrap(),
        blocked_response,
        member,
        app,
    }
}

#[tokio::test]
async fn a_request_past_the_limit_is_503_with_retry_after() {
    let saturated = spawn_saturated_app().await;

    let response = saturated.member.get("/me").await;

    response.expect_error(503, "server_busy");
    assert_eq!(response.get_header("Retry-After"), "2");
}

#[tokio::test]
async fn service_resumes_when_the_request_in_flight_finishes() {
    let saturated = spawn_saturated_app().await;

    saturated.lock.commit().await.unwrap();

    saturated.blocked_response.await.unwrap().expect_status(200);
    saturated.member.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn the_health_check_is_exempt_from_the_limit() {
    let saturated = spawn_saturated_app().await;

    let response = saturated.app.anonymous.get("/health").await;

    response.expect_status(200);
}

#[tokio::test]
async fn a_socket_connects_while_http_is_at_its_limit() {
    let saturated = spawn_saturated_app().await;

    let connection = saturated.app.try_connect_socket(&saturated.member).await;

    assert_eq!(connection.err(), None);
}

#[tokio::test]
async fn a_socket_event_past_the_limit_is_refused() {
    let app = TestApp::spawn_with(&[("MAX_CONCURRENT_REQUESTS", "1")]).await;
    let mut socket = app.connect_socket(&app.create_member().await).await;
    let _permit = app.state.socket_requests.take_permit().unwrap();

    let payload = json!({ "threadId": Uuid::new_v4() });
    let reply = socket.emit("thread:join", payload).await;

    assert_eq!(reply["error"]["code"], "server_busy");
}

#[tokio::test]
async fn a_socket_past_the_limit_is_refused() {
    let app = TestApp::spawn_with(&[("MAX_SOCKETS", "1")]).await;
    let member = app.create_member().await;
    let _socket = app.connect_socket(&member).await;

    let connection = app.try_connect_socket(&member).await;

    assert_eq!(connection.unwrap_err(), "server_busy");
}

#[tokio::test]
async fn a_closed_socket_stops_counting_against_the_limit() {
    let app = TestApp::spawn_with(&[("MAX_SOCKETS", "1")]).await;
    let member = app.create_member().await;

    drop(app.connect_socket(&member).await);

    wait_until("another socket connects", async || {
        app.try_connect_socket(&member).await.is_ok()
    })
    .await;
}

#[tokio::test]
async fn a_request_without_a_free_database_connection_is_503() {
    let app = TestApp::spawn_with(&[
        ("DATABASE_POOL_SIZE", "1"),
        ("DATABASE_ACQUIRE_TIMEOUT_SECONDS", "2"),
    ])
    .await;
    let _connection = app.state.pool.acquire().await.unwrap();

    let response = app.anonymous.get("/config").await;

    response.expect_error(503, "service_unavailable");
}

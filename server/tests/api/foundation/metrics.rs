use std::net::TcpListener;

use twofold_server::metrics;

use crate::support::*;

/// Returns the value of the sample `series`, which is a metric name with its labels.
async fn scrape_sample(app: &TestApp, series: &str) -> f64 {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let client = TestClient::new(&format!("http://{}", listener.local_addr().unwrap()));
    let server = metrics::start_server(listener, app.state.clone()).unwrap();
    let text = client.get("/metrics").await.get_text();
    server.stop(false).await;
    let value = text
        .lines()
        .find_map(|line| line.strip_prefix(series)?.strip_prefix(' '));
    let value = value.unwrap_or_else(|| panic!("expected {series} in:\n{text}"));
    value.parse().unwrap()
}

#[tokio::test]
async fn requests_are_counted_by_route_pattern_and_status() {
    let app = TestApp::spawn().await;

    for _ in 0..2 {
        let path = format!("/collabs/{}", Uuid::new_v4());
        app.anonymous.get(path).await.expect_status(401);
    }

    let series = r#"twofold_http_request_duration_seconds_count{method="GET",route="/collabs/{id}",status="401"}"#;
    assert_eq!(scrape_sample(&app, series).await, 2.0);
}

#[tokio::test]
async fn an_unknown_method_and_path_do_not_become_labels() {
    let app = TestApp::spawn().await;

    let request = app.anonymous.request("PURGE".parse().unwrap(), "/missing");
    request.await.expect_status(404);

    let series = r#"twofold_http_request_duration_seconds_count{method="other",route="unmatched",status="404"}"#;
    assert_eq!(scrape_sample(&app, series).await, 1.0);
}

#[tokio::test]
async fn socket_events_are_counted_by_name_and_status() {
    let app = TestApp::spawn().await;
    let mut socket = app.connect_socket(&app.create_member().await).await;

    let payload = json!({ "threadId": Uuid::new_v4() });
    socket.emit("thread:join", payload).await;

    let series = r#"twofold_socket_event_duration_seconds_count{event="thread:join",status="404"}"#;
    assert_eq!(scrape_sample(&app, series).await, 1.0);
}

#[tokio::test]
async fn connected_sockets_are_counted() {
    let app = TestApp::spawn().await;

    let _socket = app.connect_socket(&app.create_member().await).await;

    assert_eq!(scrape_sample(&app, "twofold_sockets").await, 1.0);
}

#[tokio::test]
async fn a_held_database_connection_is_busy() {
    let app = TestApp::spawn().await;

    let _connection = app.state.pool.acquire().await.unwrap();

    let series = r#"twofold_database_connections{pool="http",state="busy"}"#;
    assert_eq!(scrape_sample(&app, series).await, 1.0);
}

#[tokio::test]
async fn the_job_age_is_that_of_the_oldest_due_job() {
    let app = TestApp::spawn().await;

    app.execute_sql(
        "INSERT INTO jobs (kind, run_at)
         VALUES ('unhandled', now() - interval '1 hour'), ('unhandled', now())",
    )
    .await;

    let series = r#"twofold_job_oldest_age_seconds{kind="unhandled"}"#;
    let age_in_hours = scrape_sample(&app, series).await / 3600.0;
    assert_eq!(age_in_hours.floor(), 1.0);
}

#[tokio::test]
async fn a_scrape_reports_a_missing_database() {
    let app = TestApp::spawn().await;

    app.database.drop_now().await;

    assert_eq!(scrape_sample(&app, "twofold_database_up").await, 0.0);
}

#[tokio::test]
async fn the_api_address_serves_no_metrics() {
    let app = TestApp::spawn().await;

    let response = app.anonymous.get("/metrics").await;

    response.expect_error(404, "route_not_found");
}

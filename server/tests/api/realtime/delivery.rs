use super::fixture::Cluster;
use crate::support::*;

/// Ends every `LISTEN` connection while the database refuses new ones, then waits for replacements.
async fn interrupt_listeners(app: &TestApp) {
    let name = &app.database.name;
    let listeners = format!(
        "pg_stat_activity WHERE datname = '{name}' AND state = 'idle' AND query LIKE 'LISTEN%'"
    );
    let listener_count = app.count_rows(&listeners).await;
    execute_on_server(format!("ALTER DATABASE {name} ALLOW_CONNECTIONS false")).await;
    execute_on_server(format!(
        "SELECT pg_terminate_backend(pid, 60000) FROM {listeners}"
    ))
    .await;
    execute_on_server(format!("ALTER DATABASE {name} ALLOW_CONNECTIONS true")).await;
    wait_until("the listeners reconnect", async || {
        app.count_rows(&listeners).await == listener_count
    })
    .await;
}

#[tokio::test]
async fn an_event_reaches_every_socket_of_a_user() {
    let cluster = Cluster::spawn().await;
    let mut first_socket = cluster.connect_to_peer(&cluster.member, None).await;
    let mut second_socket = cluster.connect_to_peer(&cluster.member, None).await;

    cluster.emit_news(&[cluster.member.id], "Restock").await;

    assert_eq!(first_socket.wait_for_event("news").await, "Restock");
    assert_eq!(second_socket.wait_for_event("news").await, "Restock");
}

#[tokio::test]
async fn an_event_reaches_no_other_user() {
    let cluster = Cluster::spawn().await;
    let other_member = cluster.app.create_member().await;
    let mut socket = cluster.connect_to_peer(&cluster.member, None).await;

    cluster
        .emit_news(&[other_member.id], "For another user")
        .await;
    cluster.emit_news(&[], "For nobody").await;
    cluster
        .emit_news(&[cluster.member.id], "For this user")
        .await;

    assert_eq!(socket.wait_for_event("news").await, "For this user");
}

#[tokio::test]
async fn a_disconnect_request_crosses_processes_after_a_database_outage() {
    let cluster = Cluster::spawn().await;
    let Cluster { app, member, .. } = &cluster;
    let mut socket = cluster.connect_to_peer(member, None).await;

    interrupt_listeners(app).await;
    app.state.realtime.disconnect_user(member.id).await;

    socket.wait_for_disconnect().await;
}

#[tokio::test]
async fn delivery_resumes_after_a_database_outage() {
    let cluster = Cluster::spawn().await;
    let mut socket = cluster.connect_to_peer(&cluster.member, None).await;

    interrupt_listeners(&cluster.app).await;
    cluster.emit_news(&[cluster.member.id], "Restock").await;

    assert_eq!(socket.wait_for_event("news").await, "Restock");
}

#[tokio::test]
async fn a_socket_receives_sync_required_after_a_database_outage() {
    let cluster = Cluster::spawn().await;
    let mut socket = cluster.connect_to_peer(&cluster.member, None).await;

    interrupt_listeners(&cluster.app).await;

    assert_eq!(socket.wait_for_event("sync:required").await, json!({}));
}

#[tokio::test]
async fn a_socket_has_the_language_of_its_handshake_or_else_of_its_user() {
    let cluster = Cluster::spawn().await;
    let Cluster { app, member, .. } = &cluster;
    app.update_user(member, "language = 'ko'").await;
    let mut english_socket = cluster.connect_to_peer(member, Some("en-US")).await;
    let mut default_socket = cluster.connect_to_peer(member, None).await;

    app.execute_sql(format!(r#"NOTIFY greetings, '["{}"]'"#, member.id))
        .await;

    assert_eq!(english_socket.wait_for_event("greeting").await, "Hello");
    assert_eq!(
        default_socket.wait_for_event("greeting").await,
        "안녕하세요"
    );
}

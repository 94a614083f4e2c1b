use chrono::TimeDelta;

use super::fixture::Cluster;
use crate::support::*;

#[tokio::test]
async fn the_handshake_needs_a_valid_token() {
    let app = TestApp::spawn().await;
    let expired_token = app
        .create_member()
        .await
        .sign_access_token(TimeDelta::minutes(-1));

    for token in [
        json!(null),
        json!(7),
        json!("invalid"),
        json!(expired_token),
    ] {
        let connection = TestSocket::connect(&app.socket_url, json!({ "token": token })).await;

        assert_eq!(connection.unwrap_err(), "unauthenticated");
    }
}

#[tokio::test]
async fn the_handshake_refuses_a_suspended_user() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    app.suspend_user(&member).await;

    let code = app.try_connect_socket(&member).await.unwrap_err();

    assert_eq!(code, "account_suspended");
}

#[tokio::test]
async fn the_handshake_refuses_an_unregistered_user() {
    let app = TestApp::spawn().await;
    let user = app.create_unregistered_user().await;

    let code = app.try_connect_socket(&user).await.unwrap_err();

    assert_eq!(code, "registration_required");
}

#[tokio::test]
async fn a_socket_disconnects_when_its_token_expires() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let mut socket = None;

    wait_until(
        "a handshake finishes within the token's lifetime",
        async || {
            let auth = json!({ "token": member.sign_access_token(TimeDelta::seconds(2)) });
            socket = TestSocket::connect(&app.socket_url, auth).await.ok();
            socket.is_some()
        },
    )
    .await;

    socket.unwrap().wait_for_disconnect().await;
}

#[tokio::test]
async fn disconnecting_a_session_leaves_the_other_sessions_connected() {
    let cluster = Cluster::spawn().await;
    let Cluster { app, member, .. } = &cluster;
    let other_device = app.create_session(member.id).await;
    let mut socket = cluster.connect_to_peer(member, None).await;
    let mut other_socket = cluster.connect_to_peer(&other_device, None).await;

    app.state
        .realtime
        .disconnect_session(member.session_id)
        .await;
    socket.wait_for_disconnect().await;
    cluster.emit_news(&[member.id], "Restock").await;

    assert_eq!(other_socket.wait_for_event("news").await, "Restock");
}

#[tokio::test]
async fn disconnecting_a_user_reaches_every_process() {
    let cluster = Cluster::spawn().await;
    let other_device = cluster.app.create_session(cluster.member.id).await;
    let mut local_socket = cluster.app.connect_socket(&other_device).await;
    let mut peer_socket = cluster.connect_to_peer(&cluster.member, None).await;

    cluster
        .app
        .state
        .realtime
        .disconnect_user(cluster.member.id)
        .await;

    local_socket.wait_for_disconnect().await;
    peer_socket.wait_for_disconnect().await;
}

#[tokio::test]
async fn the_periodic_check_disconnects_only_revoked_sessions() {
    let cluster = Cluster::spawn().await;
    let Cluster { app, member, .. } = &cluster;
    let suspended_member = app.create_member().await;
    let mut active_socket = cluster.connect_to_peer(member, None).await;
    let mut revoked_socket = cluster.connect_to_peer(&suspended_member, None).await;

    app.suspend_user(&suspended_member).await;
    revoked_socket.wait_for_disconnect().await;
    cluster.emit_news(&[member.id], "Restock").await;

    assert_eq!(active_socket.wait_for_event("news").await, "Restock");
}

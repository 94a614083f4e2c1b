use super::fixture::Cluster;
use crate::support::*;

async fn connect_member(language: &str) -> (Cluster, TestSocket) {
    let cluster = Cluster::spawn().await;
    let socket = cluster
        .connect_to_peer(&cluster.member, Some(language))
        .await;
    (cluster, socket)
}

#[tokio::test]
async fn an_event_is_acknowledged_with_its_result() {
    let (cluster, mut socket) = connect_member("en").await;

    let reply = socket.emit("echo", json!({ "text": " 안녕 " })).await;

    assert_eq!(
        reply,
        json!({ "text": "안녕", "userId": cluster.member.id })
    );
}

#[tokio::test]
async fn an_invalid_field_is_refused_in_the_language_of_the_socket() {
    let (_cluster, mut socket) = connect_member("ko").await;

    let reply = socket.emit("echo", json!({ "text": "12345678901" })).await;

    assert_eq!(reply["error"]["code"], "validation_failed");
    assert_eq!(reply["error"]["message"], "10자까지 입력할 수 있어요.");
}

#[tokio::test]
async fn a_payload_that_is_not_an_object_is_malformed() {
    let (_cluster, mut socket) = connect_member("en").await;

    for payload in [json!(null), json!("Hello"), json!([1])] {
        assert_eq!(
            socket.emit("echo", payload).await["error"]["code"],
            "malformed_request"
        );
    }
}

#[tokio::test]
async fn an_unknown_event_is_acknowledged_with_an_error() {
    let (_cluster, mut socket) = connect_member("en").await;

    let reply = socket.emit("unknown", json!({})).await;

    assert_eq!(reply["error"]["code"], "route_not_found");
}

//! Events arrive in commit order, so a test that first receives a later event has proven the
//! absence of an earlier one.

use super::fixture::*;
use crate::support::*;

/// Makes a new member send `recipient` a message, and asserts that no other event precedes its events.
async fn assert_no_pending_events(app: &TestApp, recipient: &TestUser, socket: &mut TestSocket) {
    app.drain_jobs().await;
    let listing = recipient.create_listing().await;
    let thread = app.create_member().await.contact_seller(&listing).await;
    assert_eq!(
        socket.wait_for_event("message:new").await["threadId"],
        thread["id"]
    );
    assert_eq!(
        socket.wait_for_event("thread:update").await["id"],
        thread["id"]
    );
    assert_eq!(
        socket.wait_for_event("notification:new").await["targetId"],
        thread["id"]
    );
}

/// Reads the scenario's thread as the viewer, and returns the resulting `thread:update`.
async fn receive_thread_update(scenario: &Scenario) -> Value {
    let mut socket = scenario.app.connect_socket(&scenario.viewer).await;
    let message = &scenario.market.message;
    socket
        .emit(
            "message:read",
            json!({ "threadId": message["threadId"], "sequence": message["sequence"] }),
        )
        .await;
    socket.wait_for_event("thread:update").await
}

#[tokio::test]
async fn every_client_event_is_refused_on_both_sides_of_a_block() {
    let (app, seller, buyer) = spawn_app_with_members().await;
    let thread = buyer.contact_seller(&seller.create_listing().await).await;
    let payload = build_message(&thread, json!({ "text": "Hello?", "sequence": 1 }));
    let sockets = [
        app.connect_socket(&seller).await,
        app.connect_socket(&buyer).await,
    ];

    seller.block_user(&buyer).await;

    for mut socket in sockets {
        for event in ["thread:join", "message:send", "message:read"] {
            let acknowledgement = socket.emit(event, payload.clone()).await;
            assert_eq!(
                acknowledgement["error"]["code"], "not_found",
                "{event}: {acknowledgement}"
            );
        }
    }
}

#[tokio::test]
async fn no_server_event_crosses_a_block_in_either_direction() {
    let (app, seller, buyer) = spawn_app_with_members().await;
    for (blocker, blocked) in [(&seller, &buyer), (&buyer, &seller)] {
        let listing = seller.create_listing().await;
        buyer.save_listing(&listing).await;
        buyer.open_thread(&listing).await;
        let mut socket = app.connect_socket(&buyer).await;
        blocker.block_user(blocked).await;

        seller
            .update_listing(&listing, json!({ "priceKrw": 200_000 }))
            .await;

        assert_no_pending_events(&app, &buyer, &mut socket).await;
        blocker.unblock_user(blocked).await;
    }
}

#[tokio::test]
async fn a_hidden_member_raises_no_notification() {
    let (app, member, hidden_member) = spawn_app_with_members().await;
    let mut socket = app.connect_socket(&member).await;
    app.update_user(&hidden_member, "hidden_at = now()").await;

    hidden_member.follow_target("user", member.id).await;

    assert_no_pending_events(&app, &member, &mut socket).await;
}

#[tokio::test]
async fn a_thread_update_omits_a_hidden_message_and_listing() {
    let scenario = Scenario::create().await;
    scenario.hide_content().await;

    let update = receive_thread_update(&scenario).await;

    assert_eq!(update["lastMessage"]["isHidden"], true);
    assert_eq!(update["lastMessage"]["text"], Value::Null);
    assert_eq!(update["listing"], Value::Null);
}

#[tokio::test]
async fn a_thread_update_omits_a_suspended_partner_and_their_message() {
    let scenario = Scenario::create().await;
    scenario.app.suspend_user(&scenario.subject).await;

    let update = receive_thread_update(&scenario).await;

    assert_eq!(update["partnerStatus"], "suspended");
    assert!(!update.to_string().contains(SEARCH_TERM), "{update}");
}

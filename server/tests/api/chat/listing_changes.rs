use super::fixture::{TestChat, collect_sequences};
use crate::support::*;

async fn list_event_types(user: &TestUser, thread: &Value) -> Vec<String> {
    let messages = user.list_messages(thread).await;
    messages
        .iter()
        .map(|message| message["systemEvent"].get_string("type"))
        .collect()
}

async fn hide_listing(chat: &TestChat) {
    chat.app
        .execute_sql("UPDATE listings SET hidden_at = now()")
        .await;
}

fn reserve_for_thread(chat: &TestChat, thread: &Value) -> TestRequest {
    let body = json!({ "status": "reserved", "threadId": thread["id"] });
    chat.seller
        .put(format_listing_path(&chat.listing) + "/status", body)
}

#[tokio::test]
async fn a_price_change_reaches_the_buyer_as_a_system_message() {
    let chat = TestChat::spawn().await;
    let mut socket = chat.app.connect_socket(&chat.buyer).await;

    chat.seller
        .update_listing(&chat.listing, json!({ "priceKrw": 230_000 }))
        .await;

    assert_eq!(
        socket.wait_for_event("message:new").await["systemEvent"],
        json!({ "type": "price_changed", "previousPriceKrw": 248_000, "priceKrw": 230_000 })
    );
    assert_eq!(
        socket.wait_for_event("thread:update").await["listing"]["priceKrw"],
        230_000
    );
}

#[tokio::test]
async fn an_edit_that_keeps_the_price_adds_no_message() {
    let chat = TestChat::spawn().await;

    chat.seller
        .update_listing(
            &chat.listing,
            json!({ "title": "Tiger", "priceKrw": 248_000 }),
        )
        .await;

    assert!(chat.buyer.list_messages(&chat.thread).await.is_empty());
}

#[tokio::test]
async fn each_status_change_adds_one_message() {
    let chat = TestChat::spawn().await;

    for status in ["reserved", "reserved", "active", "sold"] {
        chat.seller.set_listing_status(&chat.listing, status).await;
    }

    assert_eq!(
        list_event_types(&chat.buyer, &chat.thread).await,
        ["reserved", "back_on_sale", "sold"]
    );
}

#[tokio::test]
async fn only_the_named_thread_is_marked_as_reserved_for_its_buyer() {
    let chat = TestChat::spawn().await;
    let other_buyer = chat.app.create_member().await;
    let other_thread = other_buyer.open_thread(&chat.listing).await;

    reserve_for_thread(&chat, &chat.thread)
        .await
        .expect_status(200);

    assert_eq!(
        list_event_types(&chat.buyer, &chat.thread).await,
        ["reserved_for_buyer"]
    );
    assert_eq!(
        list_event_types(&other_buyer, &other_thread).await,
        ["reserved"]
    );
    assert_eq!(chat.get_seller_thread().await["isReservedForBuyer"], true);
    assert_eq!(
        other_buyer.get_thread(&other_thread).await["isReservedForBuyer"],
        false
    );
}

#[tokio::test]
async fn naming_another_thread_moves_the_reservation() {
    let chat = TestChat::spawn().await;
    let other_buyer = chat.app.create_member().await;
    let other_thread = other_buyer.open_thread(&chat.listing).await;

    for thread in [&chat.thread, &other_thread] {
        reserve_for_thread(&chat, thread).await.expect_status(200);
    }

    assert_eq!(
        other_buyer.get_thread(&other_thread).await["isReservedForBuyer"],
        true
    );
    assert_eq!(
        chat.buyer.get_thread(&chat.thread).await["isReservedForBuyer"],
        false
    );
}

#[tokio::test]
async fn a_reservation_cannot_name_the_thread_of_another_listing() {
    let chat = TestChat::spawn().await;
    let other_thread = chat
        .buyer
        .open_thread(&chat.seller.create_listing().await)
        .await;

    reserve_for_thread(&chat, &other_thread)
        .await
        .expect_field_error("threadId");

    assert_eq!(
        chat.seller.get_listing(&chat.listing).await["status"],
        "active"
    );
}

#[tokio::test]
async fn a_thread_outlives_its_listing() {
    let chat = TestChat::spawn().await;

    chat.seller.delete_listing(&chat.listing).await;

    let thread = chat.buyer.get_thread(&chat.thread).await;
    assert_eq!(thread["isListingAvailable"], false);
    assert_eq!(thread["listing"]["title"], "Tiger High");
    assert_eq!(
        thread["lastMessage"]["systemEvent"]["type"],
        "listing_deleted"
    );
    assert_eq!(chat.send_as_buyer("Hello").await["sequence"], 2);
}

#[tokio::test]
async fn only_the_seller_receives_the_hidden_listing_of_a_thread() {
    let chat = TestChat::spawn().await;

    hide_listing(&chat).await;

    let buyer_thread = chat.buyer.get_thread(&chat.thread).await;
    let seller_thread = chat.get_seller_thread().await;
    assert_eq!(buyer_thread["listing"], Value::Null);
    assert_eq!(seller_thread["listing"]["title"], "Tiger High");
}

#[tokio::test]
async fn a_thread_omits_the_listing_of_a_suspended_seller() {
    let chat = TestChat::spawn().await;

    chat.app.suspend_user(&chat.seller).await;

    let thread = chat.buyer.get_thread(&chat.thread).await;
    assert_eq!(thread["listing"], Value::Null);
}

#[tokio::test]
async fn a_price_change_of_a_hidden_listing_adds_no_message() {
    let chat = TestChat::spawn().await;
    hide_listing(&chat).await;

    chat.seller
        .update_listing(&chat.listing, json!({ "priceKrw": 230_000 }))
        .await;

    assert_eq!(chat.buyer.get_thread(&chat.thread).await["lastSequence"], 0);
}

#[tokio::test]
async fn concurrent_price_changes_and_messages_leave_no_gap() {
    let chat = TestChat::spawn().await;
    let requests = (1..=8).flat_map(|index| {
        [
            chat.seller.patch(
                format_listing_path(&chat.listing),
                json!({ "priceKrw": index * 1000 }),
            ),
            chat.buyer.post("/messages", chat.build_text("Hello")),
        ]
    });

    send_concurrently(requests).await;

    assert_eq!(
        collect_sequences(&chat.buyer.list_messages(&chat.thread).await),
        Vec::from_iter(1..=16)
    );
}

#[tokio::test]
async fn a_change_to_more_threads_than_fit_one_notify_payload_is_delivered() {
    let chat = TestChat::spawn().await;
    let mut socket = chat.app.connect_socket(&chat.buyer).await;
    chat.app
        .execute_sql(
            "WITH buyers AS (INSERT INTO users SELECT FROM generate_series(1, 200) RETURNING id)
             INSERT INTO threads (listing_id, buyer_id, seller_id, last_sequence)
             SELECT listing_id, buyers.id, seller_id, 2000000000 FROM buyers, threads",
        )
        .await;

    chat.seller.set_listing_status(&chat.listing, "sold").await;

    assert_eq!(
        socket.wait_for_event("message:new").await["systemEvent"]["type"],
        "sold"
    );
}

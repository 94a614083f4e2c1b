use super::fixture::TestChat;
use crate::support::*;

#[tokio::test]
async fn a_new_thread_describes_its_listing_and_partner() {
    let TestChat { thread, .. } = TestChat::spawn().await;

    assert_eq!(thread["listing"]["title"], "Tiger High");
    assert_eq!(thread["partner"]["nickname"], "jun.archive");
    assert_eq!(thread["lastMessage"], Value::Null);
    assert_eq!(thread["unreadCount"], 0);
}

#[tokio::test]
async fn concurrent_requests_create_one_thread() {
    let chat = TestChat::spawn().await;
    let buyer = chat.app.create_member().await;

    let responses = send_concurrently((0..4).map(|_| buyer.post_thread(&chat.listing))).await;

    assert_eq!(sort_statuses(&responses), [200, 200, 200, 201]);
    assert_eq!(buyer.list_all_items("/threads").await.len(), 1);
}

#[tokio::test]
async fn a_seller_cannot_chat_on_their_own_listing() {
    let chat = TestChat::spawn().await;

    chat.seller
        .post_thread(&chat.listing)
        .await
        .expect_error(403, "own_listing_chat");
}

#[tokio::test]
async fn only_an_active_listing_accepts_a_new_thread() {
    let chat = TestChat::spawn().await;
    let other_buyer = chat.app.create_member().await;

    for status in ["reserved", "sold"] {
        chat.seller.set_listing_status(&chat.listing, status).await;

        other_buyer
            .post_thread(&chat.listing)
            .await
            .expect_error(409, "listing_not_active");
    }
}

#[tokio::test]
async fn an_existing_thread_continues_in_every_status() {
    let chat = TestChat::spawn().await;

    for status in ["reserved", "sold"] {
        chat.seller.set_listing_status(&chat.listing, status).await;

        let thread = chat
            .buyer
            .post_thread(&chat.listing)
            .await
            .expect_status(200);
        assert_eq!(thread["id"], chat.thread["id"]);
        assert_eq!(chat.send_as_buyer("Hello").await["text"], "Hello");
    }
}

#[tokio::test]
async fn the_seller_lists_a_thread_from_its_first_member_message() {
    let chat = TestChat::spawn().await;
    chat.seller
        .set_listing_status(&chat.listing, "reserved")
        .await;
    assert_eq!(chat.seller.list_all_items("/threads").await.len(), 0);

    chat.send_as_buyer("Hello").await;

    assert_eq!(
        chat.seller.list_all_items("/threads").await[0]["lastMessage"]["text"],
        "Hello"
    );
}

#[tokio::test]
async fn pages_threads_by_their_latest_message() {
    let chat = TestChat::spawn().await;
    let mut expected_ids = vec![chat.thread.get_id()];
    for _ in 0..21 {
        let buyer = chat.app.create_member().await;
        let thread = buyer.open_thread(&chat.listing).await;
        buyer.send_message(&thread, "Hello").await;
        expected_ids.insert(1, thread.get_id());
    }

    chat.send_as_buyer("Hello").await;

    assert_eq!(
        collect_ids(&chat.seller.list_all_items("/threads").await),
        expected_ids
    );
}

#[tokio::test]
async fn filters_threads_by_role_and_by_listing() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("Hello").await;
    let purchase = chat
        .seller
        .open_thread(&chat.buyer.create_listing().await)
        .await;

    for (query, expected) in [
        ("role=buyer".to_owned(), &purchase),
        ("role=seller".to_owned(), &chat.thread),
        (format!("listingId={}", chat.listing.get_id()), &chat.thread),
    ] {
        let threads = chat
            .seller
            .get(format!("/threads?{query}"))
            .await
            .expect_items();

        assert_eq!(collect_ids(&threads), [expected.get_id()], "{query}");
    }
}

#[tokio::test]
async fn a_listing_has_the_id_of_the_viewers_thread() {
    let chat = TestChat::spawn().await;

    let listing = chat.buyer.get_listing(&chat.listing).await;

    assert_eq!(listing["threadId"], chat.thread["id"]);
}

#[tokio::test]
async fn a_listing_counts_only_the_threads_with_messages() {
    let chat = TestChat::spawn().await;
    chat.send_as_buyer("Hello").await;
    chat.app
        .create_member()
        .await
        .open_thread(&chat.listing)
        .await;

    let listing = chat.buyer.get_listing(&chat.listing).await;

    assert_eq!(listing["threadCount"], 1);
}

#[tokio::test]
async fn an_existing_thread_continues_while_its_listing_is_hidden() {
    let chat = TestChat::spawn().await;

    chat.app
        .execute_sql("UPDATE listings SET hidden_at = now()")
        .await;

    assert_eq!(chat.send_as_buyer("Hello").await["text"], "Hello");
}

#[tokio::test]
async fn a_request_returns_the_existing_thread_of_a_deleted_listing() {
    let chat = TestChat::spawn().await;
    chat.seller.delete_listing(&chat.listing).await;

    let response = chat.buyer.post_thread(&chat.listing).await;

    assert_eq!(response.expect_status(200)["id"], chat.thread["id"]);
}

#[tokio::test]
async fn a_deleted_listing_accepts_no_new_thread() {
    let chat = TestChat::spawn().await;
    chat.seller.delete_listing(&chat.listing).await;

    let response = chat
        .app
        .create_member()
        .await
        .post_thread(&chat.listing)
        .await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn a_repeated_idempotency_key_returns_the_first_thread() {
    let chat = TestChat::spawn().await;
    let buyer = chat.app.create_member().await;
    let post_with_key = |listing| {
        buyer
            .post_thread(listing)
            .header("Idempotency-Key", "first")
    };
    let other_listing = chat.seller.create_listing().await;
    let first_thread = post_with_key(&chat.listing).await.expect_status(201);

    let repeat = post_with_key(&other_listing).await;

    assert_eq!(repeat.expect_status(201), first_thread);
    assert_eq!(buyer.list_all_items("/threads").await.len(), 1);
}

use super::fixture::{TestChat, collect_sequences};
use crate::support::*;

async fn spawn_chat_with_25_messages() -> (TestChat, String) {
    let chat = TestChat::spawn().await;
    send_concurrently((0..25).map(|_| chat.buyer.post("/messages", chat.build_text("Hello"))))
        .await;
    let path = format_thread_path(&chat.thread) + "/messages";
    (chat, path)
}

#[tokio::test]
async fn a_new_message_does_not_shift_the_older_pages() {
    let (chat, path) = spawn_chat_with_25_messages().await;
    let first_page = chat.seller.get(&path).await.expect_status(200);
    chat.send_as_buyer("Hello").await;

    let second_page = chat
        .seller
        .get(&path)
        .query("page", &first_page.get_string("nextCursor"))
        .await;

    assert_eq!(first_page["items"][0]["sequence"], 25);
    assert_eq!(
        collect_sequences(&second_page.expect_items()),
        [5, 4, 3, 2, 1]
    );
}

#[tokio::test]
async fn pages_forward_after_a_sequence() {
    let (chat, path) = spawn_chat_with_25_messages().await;

    let messages = chat
        .seller
        .list_all_items(&format!("{path}?afterSequence=2"))
        .await;

    assert_eq!(collect_sequences(&messages), Vec::from_iter(3..=25));
}

//! Builders of threads and messages.

use super::{JsonFields, TestRequest, TestUser, Uuid, Value, json, merge_fields};

impl TestUser {
    pub fn post_thread(&self, listing: &Value) -> TestRequest {
        self.post("/threads", json!({ "listingId": listing.get_id() }))
    }

    pub async fn open_thread(&self, listing: &Value) -> Value {
        self.post_thread(listing).await.expect_status(201)
    }

    pub async fn get_thread(&self, thread: &Value) -> Value {
        self.get(format_thread_path(thread))
            .await
            .expect_status(200)
    }

    pub async fn send_message(&self, thread: &Value, text: &str) -> Value {
        let request = self.post("/messages", build_message(thread, json!({ "text": text })));
        request.await.expect_status(201)
    }

    pub async fn send_photo(&self, thread: &Value) -> Value {
        let message = build_message(
            thread,
            json!({ "imageUrl": self.upload_chat_image().await }),
        );
        self.post("/messages", message).await.expect_status(201)
    }

    /// Returns every message of `thread`, oldest first.
    pub async fn list_messages(&self, thread: &Value) -> Vec<Value> {
        self.list_all_items(&(format_thread_path(thread) + "/messages?afterSequence=0"))
            .await
    }
}

/// A payload of `message:send` with a new `clientMessageId` and the fields of `content`.
pub fn build_message(thread: &Value, content: Value) -> Value {
    let defaults = json!({ "threadId": thread.get_id(), "clientMessageId": Uuid::new_v4() });
    merge_fields(defaults, content)
}

pub fn format_thread_path(thread: &Value) -> String {
    format!("/threads/{}", thread.get_id())
}

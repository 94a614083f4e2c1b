use crate::support::*;

/// The empty thread of the buyer "yuna.k" on the listing "Tiger High" of "jun.archive".
pub struct TestChat {
    pub app: TestApp,
    pub seller: TestUser,
    pub buyer: TestUser,
    pub listing: Value,
    pub thread: Value,
}

impl TestChat {
    pub async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        let seller = app.create_named_member("jun.archive").await;
        let buyer = app.create_named_member("yuna.k").await;
        let listing = seller.create_listing().await;
        let thread = buyer.open_thread(&listing).await;
        Self {
            app,
            seller,
            buyer,
            listing,
            thread,
        }
    }

    pub async fn send_as_buyer(&self, text: &str) -> Value {
        self.buyer.send_message(&self.thread, text).await
    }

    pub fn build_text(&self, text: &str) -> Value {
        build_message(&self.thread, json!({ "text": text }))
    }

    /// Emits `event` from a new socket of `user`, and returns the acknowledgement.
    pub async fn emit_as(&self, user: &TestUser, event: &str, payload: Value) -> Value {
        self.app
            .connect_socket(user)
            .await
            .emit(event, payload)
            .await
    }

    pub async fn read_as_seller(&self, sequence: i32) -> Value {
        let payload = json!({ "threadId": self.thread.get_id(), "sequence": sequence });
        self.emit_as(&self.seller, "message:read", payload).await
    }

    pub async fn get_seller_thread(&self) -> Value {
        self.seller.get_thread(&self.thread).await
    }

    pub async fn get_seller_unread_count(&self) -> Value {
        self.seller
            .get("/threads/unread-count")
            .await
            .expect_status(200)["count"]
            .take()
    }

    pub async fn hide_message(&self, message: &Value) {
        let id = message.get_id();
        self.app
            .execute_sql(format!(
                "UPDATE messages SET hidden_at = now() WHERE id = '{id}'"
            ))
            .await;
    }
}

pub fn collect_sequences(messages: &[Value]) -> Vec<i64> {
    messages
        .iter()
        .map(|message| message["sequence"].as_i64().unwrap())
        .collect()
}

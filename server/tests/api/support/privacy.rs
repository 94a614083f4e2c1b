//! Blocks and account deletion.

use super::{TestApp, TestUser, json};

impl TestUser {
    pub async fn block_user(&self, user: &TestUser) {
        self.put(format!("/blocks/{}", user.id), json!({}))
            .await
            .expect_status(204);
    }

    pub async fn unblock_user(&self, user: &TestUser) {
        self.delete(format!("/blocks/{}", user.id))
            .await
            .expect_status(204);
    }
}

impl TestApp {
    /// Deletes the account and waits until its data is erased.
    pub async fn delete_account(&self, user: &TestUser) {
        user.delete("/me").await.expect_status(204);
        self.drain_jobs().await;
    }
}

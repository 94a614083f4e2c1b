use super::{TestClient, Value, collect_strings};

impl TestClient {
    /// Follows `nextCursor` and returns the items of every page.
    pub async fn list_all_items(&self, path: &str) -> Vec<Value> {
        let mut response = self.get(path).await;
        let mut items = response.expect_items();
        while let Some(cursor) = response.body["nextCursor"].as_str() {
            response = self.get(path).query("page", cursor).await;
            items.extend(response.expect_items());
        }
        items
    }

    /// Returns the text of the user's notifications, newest first.
    pub async fn list_notification_bodies(&self) -> Vec<String> {
        collect_strings(&self.list_all_items("/notifications").await, "body")
    }
}

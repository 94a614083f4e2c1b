mod alerts;
mod browsing;
mod editing;
mod paging;
mod prizes;
mod saves;
mod status;
mod visibility;

use crate::support::*;

struct Market {
    app: TestApp,
    seller: TestUser,
    buyer: TestUser,
}

impl Market {
    async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        Self {
            seller: app.create_member().await,
            buyer: app.create_member().await,
            app,
        }
    }

    async fn create_collab(&self, title: &str) -> Uuid {
        self.app
            .create_catalog()
            .await
            .create_published_collab(title)
            .await
    }

    /// The titles on every page of `path`, as the buyer sees them.
    async fn list_titles(&self, path: &str) -> Vec<String> {
        collect_strings(&self.buyer.list_all_items(path).await, "title")
    }

    async fn list_buyer_notifications(&self) -> Vec<String> {
        self.app.drain_jobs().await;
        self.buyer.list_notification_bodies().await
    }

    async fn post_listing(&self, overrides: Value) -> TestResponse {
        self.seller
            .post("/listings", self.seller.build_listing(overrides).await)
            .await
    }
}

mod completion;
mod history;
mod prices;
mod replies;
mod reviews;
mod trust;
mod voiding;

use crate::support::*;

struct Parties {
    app: TestApp,
    seller: TestUser,
    buyer: TestUser,
    outsider: TestUser,
}

impl Parties {
    async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        Self {
            seller: app.create_named_member("jun.archive").await,
            buyer: app.create_named_member("yuna.k").await,
            outsider: app.create_member().await,
            app,
        }
    }

    /// Returns an active listing about which the buyer has sent a message.
    async fn start_trade(&self) -> Value {
        let listing = self.seller.create_listing().await;
        self.buyer.contact_seller(&listing).await;
        listing
    }

    /// Returns the sold listing.
    async fn complete_trade(&self) -> Value {
        self.seller.sell_to(&self.buyer).await
    }

    /// Returns the buyer's review of a new trade.
    async fn rate_seller(&self, rating: i32) -> Value {
        let listing = self.complete_trade().await;
        self.buyer.create_review(&listing, rating).await
    }

    async fn get_trust_profile(&self, user: &TestUser) -> Value {
        self.outsider.get_review_page(user).await["user"].take()
    }

    /// Returns the trade counts of the seller and the buyer.
    async fn get_trade_counts(&self) -> [Value; 2] {
        [
            self.get_trust_profile(&self.seller).await["tradeCount"].take(),
            self.get_trust_profile(&self.buyer).await["tradeCount"].take(),
        ]
    }

    async fn backdate_trades(&self, interval: &str) {
        let sql = format!("UPDATE trades SET completed_at = now() - interval '{interval}'");
        self.app.execute_sql(sql).await;
    }

    async fn void_trade(&self, sold_listing: &Value) -> bool {
        let trade_id = sold_listing.get_string("tradeId").parse().unwrap();
        let mut transaction = self.app.pool.begin().await.unwrap();
        let result = twofold_server::trades::void_trade(&mut transaction, trade_id).await;
        transaction.commit().await.unwrap();
        result.unwrap()
    }
}

/// Returns the bodies of the user's notifications of the kind `trade`, newest first.
async fn list_trade_notifications(user: &TestUser) -> Vec<String> {
    let mut notifications = user.list_all_items("/notifications").await;
    notifications.retain(|notification| notification["kind"] == "trade");
    collect_strings(&notifications, "body")
}

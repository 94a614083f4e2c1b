//! Builders of trades and reviews.

use super::{JsonFields, TestRequest, TestUser, Value, format_listing_path, json};

impl TestUser {
    /// Opens a thread and sends a message, which makes this user an eligible buyer.
    pub async fn contact_seller(&self, listing: &Value) -> Value {
        let thread = self.open_thread(listing).await;
        self.send_message(&thread, "Is it still available?").await;
        thread
    }

    pub fn post_completion(&self, listing: &Value, buyer: &TestUser) -> TestRequest {
        let path = format_listing_path(listing) + "/complete";
        self.post(path, json!({ "buyerId": buyer.id }))
    }

    /// Creates a listing and completes its trade with `buyer`. Returns the sold listing.
    pub async fn sell_to(&self, buyer: &TestUser) -> Value {
        self.sell_with(buyer, json!({})).await
    }

    pub async fn sell_with(&self, buyer: &TestUser, listing_overrides: Value) -> Value {
        let listing = self.create_listing_with(listing_overrides).await;
        buyer.contact_seller(&listing).await;
        self.post_completion(&listing, buyer)
            .await
            .expect_status(200)
    }

    pub async fn get_trade(&self, sold_listing: &Value) -> Value {
        self.get(format_trade_path(sold_listing))
            .await
            .expect_status(200)
    }

    pub fn post_review(&self, listing: &Value, rating: i32) -> TestRequest {
        let review =
            json!({ "listingId": listing.get_id(), "rating": rating, "comment": "On time." });
        self.post("/reviews", review)
    }

    pub async fn create_review(&self, listing: &Value, rating: i32) -> Value {
        self.post_review(listing, rating).await.expect_status(201)
    }

    pub fn post_reply(&self, review: &Value, body: &str) -> TestRequest {
        let path = format!("/reviews/{}/reply", review.get_id());
        self.post(path, json!({ "body": body }))
    }

    pub async fn get_review_page(&self, user: &TestUser) -> Value {
        self.get(format_reviews_path(user)).await.expect_status(200)
    }
}

pub fn format_trade_path(sold_listing: &Value) -> String {
    format!("/trades/{}", sold_listing.get_string("tradeId"))
}

pub fn format_reviews_path(user: &TestUser) -> String {
    format!("/users/{}/reviews", user.id)
}

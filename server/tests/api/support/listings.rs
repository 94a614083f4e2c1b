//! Builders of listings.

use super::{JsonFields, TestUser, Value, json, merge_fields};

impl TestUser {
    /// A valid body for `POST /listings`, with the fields of `overrides` replaced.
    pub async fn build_listing(&self, overrides: Value) -> Value {
        let categories = self.get("/categories").await.expect_items();
        let defaults = json!({
            "title": "Tiger High",
            "categoryId": categories[0].get_id(),
            "size": "265",
            "condition": "like_new",
            "priceKrw": 248_000,
            "description": "Worn once. Box included.",
            "photoUrls": [self.upload_image().await],
        });
        merge_fields(defaults, overrides)
    }

    pub async fn create_listing(&self) -> Value {
        self.create_listing_with(json!({})).await
    }

    pub async fn create_listing_with(&self, overrides: Value) -> Value {
        let body = self.build_listing(overrides).await;
        self.post("/listings", body).await.expect_status(201)
    }

    pub async fn get_listing(&self, listing: &Value) -> Value {
        self.get(format_listing_path(listing))
            .await
            .expect_status(200)
    }

    pub async fn update_listing(&self, listing: &Value, changes: Value) -> Value {
        let request = self.patch(format_listing_path(listing), changes);
        request.await.expect_status(200)
    }

    pub async fn set_listing_status(&self, listing: &Value, status: &str) -> Value {
        let path = format_listing_path(listing) + "/status";
        self.put(path, json!({ "status": status }))
            .await
            .expect_status(200)
    }

    pub async fn delete_listing(&self, listing: &Value) {
        self.delete(format_listing_path(listing))
            .await
            .expect_status(204);
    }

    pub async fn save_listing(&self, listing: &Value) {
        let request = self.put(format_listing_path(listing) + "/save", json!({}));
        request.await.expect_status(204);
    }
}

pub fn format_listing_path(listing: &Value) -> String {
    format!("/listings/{}", listing.get_id())
}

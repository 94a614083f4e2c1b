//! Builders of posts and comments.

use super::{JsonFields, TestUser, Value, json, merge_fields};

impl TestUser {
    /// A valid body for `POST /posts`, with the fields of `overrides` replaced.
    pub async fn build_post(&self, overrides: Value) -> Value {
        let defaults =
            json!({ "photoUrls": [self.upload_image().await], "caption": "Trench season" });
        merge_fields(defaults, overrides)
    }

    pub async fn create_post(&self) -> Value {
        self.create_post_with(json!({})).await
    }

    pub async fn create_post_with(&self, overrides: Value) -> Value {
        let body = self.build_post(overrides).await;
        self.post("/posts", body).await.expect_status(201)
    }

    pub async fn get_post(&self, post: &Value) -> Value {
        self.get(format_post_path(post)).await.expect_status(200)
    }

    pub async fn update_post(&self, post: &Value, changes: Value) -> Value {
        self.patch(format_post_path(post), changes)
            .await
            .expect_status(200)
    }

    pub async fn create_comment(&self, post: &Value, body: &str) -> Value {
        let request = self.post(format_comments_path(post), json!({ "body": body }));
        request.await.expect_status(201)
    }
}

pub fn format_post_path(post: &Value) -> String {
    format!("/posts/{}", post.get_id())
}

pub fn format_comments_path(post: &Value) -> String {
    format_post_path(post) + "/comments"
}

//! Builders of brands, collabs, follows and likes.

use super::{JsonFields, TestApp, TestUser, Uuid, Value, json};

/// The brand "Hanul Athletic" with its manager, and the creator "Jogak Studio".
pub struct TestCatalog {
    pub brand_id: Uuid,
    pub partner_id: Uuid,
    /// The category "Sneakers".
    pub category_id: Uuid,
    pub manager: TestUser,
    /// An upload of the manager.
    pub image_url: String,
}

impl TestApp {
    pub async fn create_mutual_follower(&self, user: &TestUser) -> TestUser {
        let follower = self.create_member().await;
        follower.follow_target("user", user.id).await;
        user.follow_target("user", follower.id).await;
        follower
    }

    pub async fn create_catalog(&self) -> TestCatalog {
        let brand_id = self.create_brand("Hanul Athletic").await;
        let manager = self.create_brand_manager(brand_id).await;
        TestCatalog {
            brand_id,
            partner_id: self.insert_brand("Jogak Studio", "creator").await,
            category_id: self.get_category_id("Sneakers").await,
            image_url: manager.upload_image().await,
            manager,
        }
    }

    pub async fn create_brand(&self, name: &str) -> Uuid {
        self.insert_brand(name, "brand").await
    }

    pub async fn get_category_id(&self, name: &str) -> Uuid {
        let sql = format!("SELECT id FROM categories WHERE name = '{name}'");
        self.query_scalar(sql).await
    }

    pub async fn create_follower(&self, brand_id: Uuid) -> TestUser {
        let member = self.create_member().await;
        member.follow_target("brand", brand_id).await;
        member
    }

    async fn insert_brand(&self, name: &str, kind: &str) -> Uuid {
        let sql = "INSERT INTO brands (name, kind) VALUES ($1, $2::brand_kind) RETURNING id";
        let query = sqlx::query_scalar(sql).bind(name).bind(kind);
        query.fetch_one(&self.pool).await.unwrap()
    }
}

impl TestCatalog {
    /// A valid body for `POST /collabs`, with the fields of `overrides` replaced.
    pub fn build_collab(&self, overrides: Value) -> Value {
        let defaults = json!({
            "title": "Patchwork Runner",
            "partnerIds": [self.brand_id, self.partner_id],
            "imageUrls": [self.image_url],
            "description": "A low runner in hand-cut patchwork.",
            "releaseAt": "2099-01-15T02:00:00Z",
            "priceKrw": 219_000,
            "categoryId": self.category_id,
            "isLimited": true,
        });
        merge_fields(defaults, overrides)
    }

    pub async fn create_draft(&self, overrides: Value) -> Uuid {
        let request = self.manager.post("/collabs", self.build_collab(overrides));
        request.await.expect_status(201).get_id()
    }

    pub async fn publish_collab(&self, id: Uuid) -> Value {
        let request = self
            .manager
            .post(format!("/collabs/{id}/publish"), json!({}));
        request.await.expect_status(200)
    }

    pub async fn unpublish_collab(&self, id: Uuid) -> Value {
        let request = self
            .manager
            .post(format!("/collabs/{id}/unpublish"), json!({}));
        request.await.expect_status(200)
    }

    /// Schedules the publication for 2098.
    pub async fn schedule_collab(&self, id: Uuid) -> Value {
        let publication = json!({ "publishAt": "2098-01-01T00:00:00Z" });
        let request = self
            .manager
            .post(format!("/collabs/{id}/publish"), publication);
        request.await.expect_status(200)
    }

    pub async fn update_collab(&self, id: Uuid, changes: Value) -> Value {
        let request = self.manager.patch(format!("/collabs/{id}"), changes);
        request.await.expect_status(200)
    }

    pub async fn create_published_collab(&self, title: &str) -> Uuid {
        let id = self.create_draft(json!({ "title": title })).await;
        self.publish_collab(id).await;
        id
    }
}

impl TestUser {
    pub async fn follow_target(&self, target_type: &str, id: Uuid) {
        let request = self.put(format!("/follows/{target_type}/{id}"), json!({}));
        request.await.expect_status(204);
    }

    pub async fn like_target(&self, target_type: &str, id: Uuid) {
        let request = self.put(format!("/likes/{target_type}/{id}"), json!({}));
        request.await.expect_status(204);
    }

    pub async fn get_collab(&self, id: Uuid) -> Value {
        self.get(format!("/collabs/{id}")).await.expect_status(200)
    }

    pub async fn get_brand(&self, id: Uuid) -> Value {
        self.get(format!("/brands/{id}")).await.expect_status(200)
    }
}

/// Returns the object `defaults` with the fields of the object `overrides` replaced.
pub fn merge_fields(mut defaults: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        defaults[name] = value.clone();
    }
    defaults
}

mod articles;
mod likes;
mod picks;
mod publishing;
mod rising;
mod sections;

use crate::support::*;

/// A server with a catalog, an editor and a member.
struct Fixture {
    app: TestApp,
    catalog: TestCatalog,
    editor: TestUser,
    member: TestUser,
}

impl Fixture {
    async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        Self {
            catalog: app.create_catalog().await,
            editor: app.create_editor().await,
            member: app.create_member().await,
            app,
        }
    }

    async fn create_collab(&self, title: &str) -> Uuid {
        self.catalog.create_published_collab(title).await
    }

    async fn create_draft(&self, overrides: Value) -> Uuid {
        let defaults = json!({
            "title": "Seoul motifs",
            "coverUrl": self.editor.upload_image().await,
            "blocks": [{ "type": "paragraph", "text": "Look up." }],
            "linkedCollabIds": [],
        });
        let request = self
            .editor
            .post("/articles", merge_fields(defaults, overrides));
        request.await.expect_status(201).get_id()
    }

    fn publish_article(&self, id: Uuid, body: Value) -> TestRequest {
        self.editor.post(format!("/articles/{id}/publish"), body)
    }

    async fn unpublish_article(&self, id: Uuid) {
        let request = self
            .editor
            .post(format!("/articles/{id}/unpublish"), json!({}));
        request.await.expect_status(200);
    }

    fn update_article(&self, id: Uuid, changes: Value) -> TestRequest {
        self.editor.patch(format!("/articles/{id}"), changes)
    }

    async fn create_published_article(&self, overrides: Value) -> Uuid {
        let id = self.create_draft(overrides).await;
        self.publish_article(id, json!({})).await.expect_status(200);
        id
    }

    /// Requests the article as the member.
    fn get_article(&self, id: Uuid) -> TestRequest {
        self.member.get(format!("/articles/{id}"))
    }

    /// The section's title is its `kind`.
    fn post_section(&self, kind: &str, items: Value) -> TestRequest {
        let section = json!({ "kind": kind, "title": kind, "items": items });
        self.editor.post("/picks/sections", section)
    }

    async fn create_section(&self, kind: &str, items: Value) -> Uuid {
        self.post_section(kind, items)
            .await
            .expect_status(201)
            .get_id()
    }

    /// Returns the sections that the member sees.
    async fn list_sections(&self) -> Vec<Value> {
        let picks = self.member.get("/picks").await.expect_status(200);
        picks["sections"].as_array().unwrap().clone()
    }

    /// Returns the items of every section that the member sees.
    async fn list_items(&self) -> Vec<Value> {
        let sections = self.list_sections().await.into_iter();
        sections
            .flat_map(|section| section["items"].as_array().unwrap().clone())
            .collect()
    }

    async fn list_item_titles(&self) -> Vec<String> {
        collect_strings(&self.list_items().await, "title")
    }
}

use crate::support::*;

/// A post that tags the published collabs "Runner" and "Tote", in that order.
struct TaggedPost {
    _app: TestApp,
    author: TestUser,
    catalog: TestCatalog,
    runner_id: Uuid,
    tote_id: Uuid,
    post: Value,
}

impl TaggedPost {
    async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        let (author, catalog) = (app.create_member().await, app.create_catalog().await);
        let tote_id = catalog.create_published_collab("Tote").await;
        let runner_id = catalog.create_published_collab("Runner").await;
        let tags = json!({ "taggedCollabIds": [runner_id, tote_id] });
        Self {
            post: author.create_post_with(tags).await,
            _app: app,
            author,
            catalog,
            runner_id,
            tote_id,
        }
    }

    async fn set_tags(&self, collab_ids: &[Uuid]) -> Value {
        self.author
            .update_post(&self.post, json!({ "taggedCollabIds": collab_ids }))
            .await
    }

    async fn list_tag_titles(&self) -> Vec<String> {
        let post = self.author.get_post(&self.post).await;
        collect_strings(post["taggedCollabs"].as_array().unwrap(), "title")
    }
}

#[tokio::test]
async fn a_post_keeps_the_order_of_its_tags() {
    let fixture = TaggedPost::spawn().await;

    assert_eq!(
        fixture.post["taggedCollabIds"],
        json!([fixture.runner_id, fixture.tote_id])
    );
    assert_eq!(fixture.list_tag_titles().await, ["Runner", "Tote"]);
}

#[tokio::test]
async fn a_repeated_tag_is_stored_once() {
    let fixture = TaggedPost::spawn().await;

    fixture
        .set_tags(&[fixture.tote_id, fixture.runner_id, fixture.tote_id])
        .await;

    assert_eq!(fixture.list_tag_titles().await, ["Tote", "Runner"]);
}

#[tokio::test]
async fn refuses_a_tag_of_a_draft_or_missing_collab() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;

    for collab_id in [catalog.create_draft(json!({})).await, Uuid::new_v4()] {
        let body = catalog
            .manager
            .build_post(json!({ "taggedCollabIds": [collab_id] }))
            .await;
        catalog
            .manager
            .post("/posts", body)
            .await
            .expect_field_error("taggedCollabIds");
    }
}

#[tokio::test]
async fn an_edit_removes_the_tag_of_a_published_collab() {
    let fixture = TaggedPost::spawn().await;

    fixture.set_tags(&[fixture.tote_id]).await;

    assert_eq!(fixture.list_tag_titles().await, ["Tote"]);
}

#[tokio::test]
async fn a_post_omits_the_tag_of_an_unpublished_collab() {
    let fixture = TaggedPost::spawn().await;

    fixture.catalog.unpublish_collab(fixture.runner_id).await;

    let post = fixture.author.get_post(&fixture.post).await;
    assert_eq!(post["taggedCollabIds"], json!([fixture.tote_id]));
    for field in ["tags", "taggedCollabs"] {
        assert_eq!(
            collect_ids(post[field].as_array().unwrap()),
            [fixture.tote_id],
            "{field}"
        );
    }
}

#[tokio::test]
async fn an_edit_can_resend_the_tag_of_an_unpublished_collab() {
    let fixture = TaggedPost::spawn().await;
    fixture.catalog.unpublish_collab(fixture.runner_id).await;

    fixture
        .set_tags(&[fixture.tote_id, fixture.runner_id])
        .await;

    fixture.catalog.publish_collab(fixture.runner_id).await;
    assert_eq!(fixture.list_tag_titles().await, ["Tote", "Runner"]);
}

#[tokio::test]
async fn changing_the_tags_keeps_the_tag_of_an_unpublished_collab() {
    let fixture = TaggedPost::spawn().await;
    let cap_id = fixture.catalog.create_published_collab("Cap").await;
    fixture.catalog.unpublish_collab(fixture.runner_id).await;

    fixture.set_tags(&[cap_id]).await;

    fixture.catalog.publish_collab(fixture.runner_id).await;
    assert_eq!(fixture.list_tag_titles().await, ["Runner", "Cap"]);
}

#[tokio::test]
async fn clearing_the_tags_keeps_the_tag_of_an_unpublished_collab() {
    let fixture = TaggedPost::spawn().await;
    fixture.catalog.unpublish_collab(fixture.tote_id).await;

    fixture.set_tags(&[]).await;

    fixture.catalog.publish_collab(fixture.tote_id).await;
    assert_eq!(fixture.list_tag_titles().await, ["Tote"]);
}

#[tokio::test]
async fn resending_the_visible_tags_does_not_mark_the_post_edited() {
    let fixture = TaggedPost::spawn().await;
    fixture.catalog.unpublish_collab(fixture.runner_id).await;

    let saved = fixture.set_tags(&[fixture.tote_id]).await;

    assert_eq!(saved["editedAt"], Value::Null);
}

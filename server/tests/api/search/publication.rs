use super::search_items;
use crate::support::*;

/// A listing and a post that link the unpublished collab "Runner".
struct Fixture {
    app: TestApp,
    member: TestUser,
    catalog: TestCatalog,
    collab_id: Uuid,
}

impl Fixture {
    async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        let (member, catalog) = (app.create_member().await, app.create_catalog().await);
        let collab_id = catalog.create_published_collab("Runner").await;
        member
            .create_listing_with(json!({ "collabId": collab_id }))
            .await;
        member
            .create_post_with(json!({ "taggedCollabIds": [collab_id] }))
            .await;
        catalog.unpublish_collab(collab_id).await;
        app.drain_jobs().await;
        Self {
            app,
            member,
            catalog,
            collab_id,
        }
    }

    /// Returns the numbers of listings and of posts that `query` finds.
    async fn count_results(&self, query: &str) -> [usize; 2] {
        [
            search_items(&self.member, "listings", query).await.len(),
            search_items(&self.member, "posts", query).await.len(),
        ]
    }
}

#[tokio::test]
async fn the_title_of_an_unpublished_collab_finds_nothing() {
    let fixture = Fixture::spawn().await;

    assert_eq!(fixture.count_results("runner").await, [0, 0]);
}

#[tokio::test]
async fn the_new_title_of_a_scheduled_collab_finds_nothing() {
    let fixture = Fixture::spawn().await;
    fixture.catalog.schedule_collab(fixture.collab_id).await;

    let changes = json!({ "title": "Sprinter" });
    fixture
        .catalog
        .update_collab(fixture.collab_id, changes)
        .await;
    fixture.app.drain_jobs().await;

    assert_eq!(fixture.count_results("sprinter").await, [0, 0]);
}

#[tokio::test]
async fn a_republished_collab_finds_its_listing_and_post() {
    let fixture = Fixture::spawn().await;

    fixture.catalog.publish_collab(fixture.collab_id).await;
    fixture.app.drain_jobs().await;

    assert_eq!(fixture.count_results("runner").await, [1, 1]);
}

#[tokio::test]
async fn a_scheduled_collab_finds_its_listing_and_post_once_it_is_published() {
    let fixture = Fixture::spawn().await;

    let schedule = "UPDATE collabs SET published_at = now() + interval '1 second'";
    fixture.app.execute_sql(schedule).await;

    wait_until("the title finds both", async || {
        fixture.count_results("runner").await == [1, 1]
    })
    .await;
}

//! The events of a collab that loses a partner.

use crate::support::*;

/// A published collab of two partners, each with a manager.
struct Fixture {
    app: TestApp,
    catalog: TestCatalog,
    partner_manager: TestUser,
    collab_id: Uuid,
}

impl Fixture {
    async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        let catalog = app.create_catalog().await;
        Self {
            partner_manager: app.create_brand_manager(catalog.partner_id).await,
            collab_id: catalog.create_published_collab("Ink High").await,
            catalog,
            app,
        }
    }

    fn build_terms(&self) -> Value {
        json!({ "collabId": self.collab_id })
    }

    async fn create_owner_event(&self) -> TestEvent {
        self.catalog
            .manager
            .create_published_event(self.build_terms())
            .await
    }

    async fn create_partner_event(&self) -> TestEvent {
        self.partner_manager
            .create_published_event(self.build_terms())
            .await
    }

    /// Sets the partners to `brand_ids` and a new brand.
    async fn set_partners_with_new_brand(&self, brand_ids: &[Uuid]) {
        let partner_ids = [brand_ids, &[self.app.create_brand("Ridge Unit").await]].concat();
        self.catalog
            .update_collab(self.collab_id, json!({ "partnerIds": partner_ids }))
            .await;
        self.app.drain_jobs().await;
    }

    async fn add_third_partner(&self) {
        self.set_partners_with_new_brand(&[self.catalog.brand_id, self.catalog.partner_id])
            .await;
    }

    async fn detach_partner(&self) {
        let path = format!("/collabs/{}/detach", self.collab_id);
        self.partner_manager
            .post(path, json!({}))
            .await
            .expect_status(204);
        self.app.drain_jobs().await;
    }
}

async fn get_collab_id(event: &TestEvent) -> Value {
    event.get_detail(&event.manager).await["collabId"].take()
}

#[tokio::test]
async fn a_detachment_that_unpublishes_the_collab_unlinks_an_open_event() {
    let fixture = Fixture::spawn().await;
    let event = fixture.create_owner_event().await;

    fixture.detach_partner().await;

    assert_eq!(get_collab_id(&event).await, Value::Null);
}

#[tokio::test]
async fn an_unlinked_event_no_longer_shows_the_collabs_image() {
    let fixture = Fixture::spawn().await;
    let event = fixture.create_owner_event().await;

    fixture.detach_partner().await;

    assert_eq!(event.get_detail(&event.manager).await["cover"], Value::Null);
}

#[tokio::test]
async fn an_unlinked_event_can_be_edited() {
    let fixture = Fixture::spawn().await;
    let event = fixture.create_owner_event().await;
    fixture.detach_partner().await;

    let response = event
        .manager
        .patch(event.get_path(), json!({ "winnerCount": 2 }))
        .await;

    assert_eq!(response.expect_status(200)["winnerCount"], 2);
}

#[tokio::test]
async fn an_entry_from_before_the_detachment_can_win() {
    let fixture = Fixture::spawn().await;
    let event = fixture.create_owner_event().await;
    let entrant = fixture.app.create_entrant(&event).await;
    fixture.detach_partner().await;

    fixture.app.draw_event(&event).await;

    assert_eq!(event.get_entry(&entrant).await["result"], "won");
}

#[tokio::test]
async fn a_collab_that_stays_published_keeps_only_the_events_of_its_remaining_partners() {
    let fixture = Fixture::spawn().await;
    fixture.add_third_partner().await;
    let owner_event = fixture.create_owner_event().await;
    fixture.create_partner_event().await;

    fixture.detach_partner().await;

    let path = format!("/events?collabId={}", fixture.collab_id);
    let events = fixture.catalog.manager.list_all_items(&path).await;
    assert_eq!(collect_ids(&events), [owner_event.id]);
}

#[tokio::test]
async fn an_edit_that_removes_a_partner_unlinks_its_event() {
    let fixture = Fixture::spawn().await;
    let event = fixture.create_partner_event().await;

    fixture
        .set_partners_with_new_brand(&[fixture.catalog.brand_id])
        .await;

    assert_eq!(get_collab_id(&event).await, Value::Null);
}

#[tokio::test]
async fn a_detachment_unlinks_the_draft_of_the_detached_brand() {
    let fixture = Fixture::spawn().await;
    let draft = fixture
        .partner_manager
        .create_draft_event(fixture.build_terms())
        .await;

    fixture.detach_partner().await;

    assert_eq!(get_collab_id(&draft).await, Value::Null);
}

#[tokio::test]
async fn the_owners_draft_keeps_its_link() {
    let fixture = Fixture::spawn().await;
    let draft = fixture
        .catalog
        .manager
        .create_draft_event(fixture.build_terms())
        .await;

    fixture.detach_partner().await;

    assert_eq!(get_collab_id(&draft).await, json!(fixture.collab_id));
}

#[tokio::test]
async fn an_ended_event_keeps_its_link() {
    let fixture = Fixture::spawn().await;
    fixture.add_third_partner().await;
    let event = fixture.create_partner_event().await;
    fixture.app.advance_event_clock(&event, 25).await;

    fixture.detach_partner().await;

    assert_eq!(get_collab_id(&event).await, json!(fixture.collab_id));
}

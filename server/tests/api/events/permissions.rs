use crate::support::*;

fn build_management_requests(caller: &TestUser, event: &TestEvent) -> [TestRequest; 9] {
    [
        caller.patch(event.get_path(), json!({ "title": "Mine" })),
        caller.delete(event.get_path()),
        caller.post(event.build_path("publish"), json!({})),
        caller.post(event.build_path("cancel"), json!({ "reason": "Mine" })),
        caller.post(event.build_path("notices"), json!({ "body": "Mine" })),
        caller.post(event.build_path("draw"), json!({})),
        caller.get(event.build_path("statistics")),
        caller.get(event.build_path("claims")),
        caller.get(event.build_path("claims.csv")),
    ]
}

#[tokio::test]
async fn another_brands_manager_cannot_manage_an_event() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    app.advance_event_clock(&event, 49).await;
    let other_manager = app.create_manager_of("Ridge Unit").await;

    for request in build_management_requests(&other_manager, &event) {
        request.await.expect_error(403, "not_event_owner");
    }
}

#[tokio::test]
async fn another_brands_manager_cannot_change_a_claim() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [winner] = app.draw_entrants(&event).await;
    let claim_id = event.claim_prize(&winner).await.get_id();
    let other_manager = app.create_manager_of("Ridge Unit").await;

    for suffix in ["fulfill", "expire"] {
        let path = format!("/claims/{claim_id}/{suffix}");
        other_manager
            .post(path, json!({ "reason": "Late" }))
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn a_draft_is_invisible_outside_its_brand() {
    let app = TestApp::spawn().await;
    let manager = app.create_manager_of("Hanul Athletic").await;
    let draft = manager.create_draft_event(json!({})).await;
    let other_manager = app.create_manager_of("Ridge Unit").await;
    let member_requests = [
        other_manager.get(draft.get_path()),
        other_manager.get(draft.build_path("draw")),
        other_manager.get(draft.build_path("winners")),
        other_manager.put(draft.build_path("reminder"), json!({})),
        draft.enter(&other_manager),
        app.anonymous.get(format!("/share/event/{}", draft.id)),
    ];

    for request in member_requests
        .into_iter()
        .chain(build_management_requests(&other_manager, &draft))
    {
        request.await.expect_status(404);
    }
    assert!(
        other_manager
            .get("/studio/events")
            .await
            .expect_items()
            .is_empty()
    );
}

use crate::support::*;

async fn create_entered_event(manager: &TestUser, member: &TestUser, terms: Value) -> TestEvent {
    let event = manager.create_published_event(terms).await;
    event.enter(member).await.expect_status(201);
    event
}

#[tokio::test]
async fn wins_that_need_action_precede_newer_entries_across_pages() {
    let app = TestApp::spawn().await;
    let manager = app.create_manager_of("Hanul Athletic").await;
    let member = app.create_member().await;
    let purchase =
        json!({ "prizeKind": "purchase", "priceKrw": 1000, "checkoutUrl": "https://example.com" });
    let unclaimed = create_entered_event(&manager, &member, json!({})).await;
    let unpaid = create_entered_event(&manager, &member, purchase).await;
    app.draw_event(&unclaimed).await;
    app.draw_event(&unpaid).await;
    unpaid.claim_prize(&member).await;
    let mut expected = vec![(unclaimed.id, true), (unpaid.id, true)];
    for _ in 0..20 {
        expected.insert(
            2,
            (
                create_entered_event(&manager, &member, json!({})).await.id,
                false,
            ),
        );
    }

    let entries = member.list_all_items("/me/entries").await;

    let actual = entries
        .iter()
        .map(|entry| (entry["event"].get_id(), entry["needsAction"] == true));
    assert_eq!(actual.collect::<Vec<_>>(), expected);
}

#[tokio::test]
async fn the_history_holds_no_other_members_entries() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    app.create_entrant(&event).await;

    assert!(
        event
            .manager
            .get("/me/entries")
            .await
            .expect_items()
            .is_empty()
    );
}

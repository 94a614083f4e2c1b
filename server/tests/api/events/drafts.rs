use crate::support::*;

#[tokio::test]
async fn a_new_event_is_a_draft_with_a_delivered_gift() {
    let app = TestApp::spawn().await;
    let manager = app.create_manager_of("Hanul Athletic").await;

    let event = manager
        .post("/events", build_event(json!({})))
        .await
        .expect_status(201);

    assert_eq!(event["state"], "draft");
    assert_eq!(event["prizeKind"], "gift");
    assert_eq!(event["fulfillmentMethod"], "delivery");
    assert_eq!(event["claimPeriodHours"], 72);
    assert_eq!(event["seedCommitment"], Value::Null);
}

#[tokio::test]
async fn invalid_terms_are_refused_on_their_field() {
    let app = TestApp::spawn().await;
    let manager = app.create_manager_of("Hanul Athletic").await;
    let [earlier, past, later] = [-3, -2, 30].map(format_time_in_hours);
    let cases = [
        ("endsAt", json!({ "startsAt": earlier, "endsAt": past })),
        ("endsAt", json!({ "startsAt": later, "endsAt": later })),
        (
            "announceAt",
            json!({ "announceAt": format_time_in_hours(23) }),
        ),
        ("winnerCount", json!({ "winnerCount": 0 })),
        ("sizes", json!({ "sizes": ["M", " M "] })),
        ("collabId", json!({ "collabId": Uuid::new_v4() })),
        ("prizeKind", json!({ "priceKrw": 1000 })),
        ("priceKrw", json!({ "prizeKind": "purchase" })),
        (
            "checkoutUrl",
            json!({ "prizeKind": "purchase", "priceKrw": 1000 }),
        ),
        ("pickupLocation", json!({ "fulfillmentMethod": "pickup" })),
        (
            "pickupHours",
            json!({ "fulfillmentMethod": "pickup", "pickupLocation": "Seongsu" }),
        ),
    ];

    for (field, overrides) in cases {
        manager
            .post("/events", build_event(overrides))
            .await
            .expect_field_error(field);
    }
    assert_eq!(app.count_rows("events").await, 0);
}

#[tokio::test]
async fn results_may_be_due_at_the_end_of_entry() {
    let app = TestApp::spawn().await;
    let time = "2099-03-02T09:00:00Z";

    let event = app
        .create_event(json!({ "endsAt": time, "announceAt": time }))
        .await;

    assert_eq!(event.get_detail(&event.manager).await["announceAt"], time);
}

#[tokio::test]
async fn a_retried_create_leaves_one_event() {
    let app = TestApp::spawn().await;
    let manager = app.create_manager_of("Hanul Athletic").await;
    let create = |_| {
        manager
            .post("/events", build_event(json!({})))
            .header("Idempotency-Key", "a")
    };

    let responses = send_concurrently([0, 1].map(create)).await;

    assert_eq!(
        responses[0].expect_status(201).get_id(),
        responses[1].body.get_id()
    );
    assert_eq!(app.count_rows("events").await, 1);
}

#[tokio::test]
async fn an_edit_keeps_absent_fields_and_clears_null_ones() {
    let app = TestApp::spawn().await;
    let purchase = json!({
        "prizeKind": "purchase", "priceKrw": 229_000, "checkoutUrl": "https://example.com/pay",
        "sizes": ["M"],
    });
    let event = app.create_event(purchase).await;

    let changes = json!({ "prizeKind": "gift", "priceKrw": null, "checkoutUrl": null });
    let edited = event
        .manager
        .patch(event.get_path(), changes)
        .await
        .expect_status(200);

    assert_eq!(edited["priceKrw"], Value::Null);
    assert_eq!(edited["sizes"], json!(["M"]));
}

#[tokio::test]
async fn a_draft_can_be_deleted() {
    let app = TestApp::spawn().await;
    let manager = app.create_manager_of("Hanul Athletic").await;
    let draft = manager.create_draft_event(json!({})).await;

    manager.delete(draft.get_path()).await.expect_status(204);

    manager
        .get(draft.get_path())
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn a_published_event_cannot_be_deleted() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;

    let response = event.manager.delete(event.get_path()).await;

    response.expect_error(409, "event_not_draft");
}

#[tokio::test]
async fn a_new_event_cannot_use_the_cover_that_another_manager_uploaded() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let cover = json!({ "coverUrl": catalog.image_url });
    catalog.manager.create_draft_event(cover.clone()).await;
    let second_manager = app.create_brand_manager(catalog.brand_id).await;

    let response = second_manager.post("/events", build_event(cover)).await;

    response.expect_field_error("coverUrl");
}

#[tokio::test]
async fn a_duplicate_can_use_the_cover_that_another_manager_uploaded() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let cover = json!({ "coverUrl": catalog.image_url });
    let source = catalog.manager.create_draft_event(cover.clone()).await;
    let second_manager = app.create_brand_manager(catalog.brand_id).await;

    let overrides = merge_fields(cover, json!({ "duplicateOf": source.id }));
    let duplicate = second_manager.create_draft_event(overrides).await;

    assert_eq!(
        duplicate.get_detail(&second_manager).await["coverUrl"],
        catalog.image_url
    );
}

#[tokio::test]
async fn a_draft_whose_end_has_passed_cannot_be_published() {
    let app = TestApp::spawn().await;
    let manager = app.create_manager_of("Hanul Athletic").await;
    let draft = manager.create_draft_event(json!({})).await;
    app.advance_event_clock(&draft, 25).await;

    let response = draft.post_as_manager("publish", json!({})).await;

    assert_eq!(
        response.expect_field_error("endsAt"),
        "Entry must end in the future."
    );
}

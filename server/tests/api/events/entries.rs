use crate::support::*;

#[tokio::test]
async fn an_entry_has_a_16_byte_ticket_and_the_commitment() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let member = app.create_member().await;

    let entry = event.enter(&member).await.expect_status(201);

    let detail = event.get_detail(&member).await;
    assert_eq!(hex::decode(entry.get_string("ticketId")).unwrap().len(), 16);
    assert_eq!(entry.get_string("seedCommitment"), detail["seedCommitment"]);
    assert_eq!(detail["entry"], entry);
}

#[tokio::test]
async fn an_entry_names_its_member() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let member = app.create_member().await;

    let entry = event.enter(&member).await.expect_status(201);

    assert_eq!(entry["userId"], json!(member.id));
}

#[tokio::test]
async fn a_repeat_returns_the_same_entry_even_after_the_close() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let member = app.create_member().await;
    let entry = event.enter(&member).await.expect_status(201);
    app.advance_event_clock(&event, 25).await;

    assert_eq!(event.enter(&member).await.expect_status(200), entry);
}

#[tokio::test]
async fn an_entry_can_be_withdrawn_while_the_event_is_open() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let entrant = app.create_entrant(&event).await;
    app.create_entrant(&event).await;

    entrant
        .delete(event.build_path("entries"))
        .await
        .expect_status(204);

    let detail = event.get_detail(&entrant).await;
    assert_eq!(detail["entry"], Value::Null);
    assert_eq!(detail["entryCount"], 1);
}

#[tokio::test]
async fn an_entry_cannot_be_withdrawn_after_the_close() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let entrant = app.create_entrant(&event).await;
    app.advance_event_clock(&event, 25).await;

    let response = entrant.delete(event.build_path("entries")).await;

    response.expect_error(409, "entry_closed");
}

#[tokio::test]
async fn an_entry_does_not_update_the_event_row() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let row_version_sql = "SELECT xmin::text FROM events";
    let row_version: String = app.query_scalar(row_version_sql).await;

    app.create_entrant(&event).await;

    assert_eq!(
        app.query_scalar::<String>(row_version_sql).await,
        row_version
    );
}

#[tokio::test]
async fn an_event_with_sizes_requires_one_of_them() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "sizes": ["260", "265"] })).await;
    let member = app.create_member().await;
    let enter_with =
        |size: Value| member.post(event.build_path("entries"), json!({ "size": size }));

    assert_eq!(
        enter_with(Value::Null).await.expect_field_error("size"),
        "Choose your size."
    );
    assert_eq!(
        enter_with(json!("300")).await.expect_field_error("size"),
        "This event doesn't offer that size."
    );
    assert_eq!(
        enter_with(json!("265")).await.expect_status(201)["size"],
        "265"
    );
}

#[tokio::test]
async fn a_manager_cannot_enter_an_event_of_their_brand() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;

    let response = event.enter(&event.manager).await;

    response.expect_error(403, "own_brand_event");
    assert_eq!(
        event.get_detail(&event.manager).await["entryRestriction"],
        "own_brand"
    );
}

#[tokio::test]
async fn a_manager_can_enter_an_event_of_another_brand() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let other_manager = app.create_manager_of("Ridge Unit").await;

    event.enter(&other_manager).await.expect_status(201);
}

#[tokio::test]
async fn an_account_must_have_the_minimum_age() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "minAccountAgeDays": 30 })).await;
    let member = app.create_member().await;

    app.update_user(&member, "created_at = now() - interval '719 hours'")
        .await;
    let refusal = event
        .enter(&member)
        .await
        .expect_error(403, "account_too_new");
    assert_eq!(
        refusal["message"],
        "This event has a 30-day minimum account age."
    );

    app.update_user(&member, "created_at = now() - interval '720 hours'")
        .await;
    event.enter(&member).await.expect_status(201);
}

#[tokio::test]
async fn aliases_of_one_mailbox_get_one_entry() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let cases = [
        ("mina.kim@gmail.com", 201),
        ("minakim+raffle@gmail.com", 409),
        ("m.i.n.a.kim@googlemail.com", 409),
        ("mina.kim@naver.com", 201),
        ("mina.kim+2@naver.com", 409),
        ("minakim@naver.com", 201),
    ];

    for (email, expected_status) in cases {
        let member = app.create_member().await;
        app.update_user(&member, &format!("email = '{email}'"))
            .await;
        assert_eq!(
            event.enter(&member).await.status,
            expected_status,
            "{email}"
        );
    }
}

#[tokio::test]
async fn members_without_an_email_address_each_get_an_entry() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;

    for _ in 0..2 {
        let member = app.create_member().await;
        app.update_user(&member, "email = NULL").await;
        event.enter(&member).await.expect_status(201);
    }
}

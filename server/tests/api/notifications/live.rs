use chrono::Utc;

use super::*;

#[tokio::test]
async fn a_socket_receives_the_notification_as_the_list_returns_it() {
    let app = TestApp::spawn().await;
    let (actor, member) = (app.create_member().await, app.create_member().await);
    let mut socket = app.connect_socket(&member).await;

    send_notification(&app, &build_like(&actor, &member), &member).await;

    let event = socket.wait_for_event("notification:new").await;
    assert_eq!(member.get("/notifications").await.expect_items(), [event]);
}

#[tokio::test]
async fn each_socket_of_a_user_receives_its_own_language() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let mut english_socket = app.connect_socket_in(&member, "en").await;
    let mut korean_socket = app.connect_socket_in(&member, "ko").await;

    send_text(&app, &TRADE, &member, "Ink").await;

    assert_eq!(
        english_socket.wait_for_event("notification:new").await["body"],
        "Ink"
    );
    assert_eq!(
        korean_socket.wait_for_event("notification:new").await["body"],
        "Ink 알림"
    );
}

#[tokio::test]
async fn a_rolled_back_notification_is_not_emitted() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let mut socket = app.connect_socket(&member).await;
    let mut transaction = app.pool.begin().await.unwrap();
    let notification = build_notification(&TRADE, &member, "Rolled back");

    notifications::notify(&mut transaction, &notification, &[member.id])
        .await
        .unwrap();
    transaction.rollback().await.unwrap();
    send_text(&app, &TRADE, &member, "Committed").await;

    assert_eq!(
        socket.wait_for_event("notification:new").await["body"],
        "Committed"
    );
}

#[tokio::test]
async fn a_user_whose_id_lies_between_two_recipients_receives_nothing() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let mut socket = app.connect_socket(&member).await;
    let notification = build_notification(&TRADE, &member, "For others");

    let mut connection = app.pool.acquire().await.unwrap();
    notifications::notify(&mut connection, &notification, &[Uuid::nil(), Uuid::max()])
        .await
        .unwrap();
    send_text(&app, &TRADE, &member, "Own").await;

    assert_eq!(
        socket.wait_for_event("notification:new").await["body"],
        "Own"
    );
}

#[tokio::test]
async fn a_disabled_kind_updates_the_badge_without_an_alert() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    set_preference(&member, "trade", false).await;
    let mut socket = app.connect_socket(&member).await;

    send_text(&app, &TRADE, &member, "Muted").await;
    send_text(&app, &RELEASE, &member, "Audible").await;

    socket.wait_for_event("notification:update").await;
    assert_eq!(
        socket.wait_for_event("notification:new").await["body"],
        "Audible"
    );
}

#[tokio::test]
async fn a_device_that_holds_the_reminder_gets_an_update_instead_of_an_alert() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let path = format!("/me/device-reminders/release/{}", member.id);
    member
        .put(path, json!({ "firesAt": Utc::now() }))
        .await
        .expect_status(204);
    let mut socket = app.connect_socket(&member).await;

    send_text(&app, &RELEASE, &member, "Released").await;

    assert_eq!(
        socket.wait_for_event("notification:update").await,
        json!({})
    );
}

#[tokio::test]
async fn reading_on_one_device_updates_the_other() {
    let app = TestApp::spawn().await;
    let phone = app.create_member().await;
    send_text(&app, &TRADE, &phone, "Sold").await;
    let mut tablet_socket = app
        .connect_socket(&app.create_session(phone.id).await)
        .await;

    phone
        .post("/notifications/read", json!({}))
        .await
        .expect_status(204);

    assert_eq!(
        tablet_socket.wait_for_event("notification:update").await,
        json!({})
    );
}

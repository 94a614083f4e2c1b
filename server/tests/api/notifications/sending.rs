use futures_util::future::join_all;

use super::*;

#[tokio::test]
async fn an_actor_is_not_notified_of_their_own_action() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    send_notification(&app, &build_like(&member, &member), &member).await;

    assert_eq!(app.count_rows("notifications").await, 0);
}

#[tokio::test]
async fn a_repeated_notification_stays_read() {
    let app = TestApp::spawn().await;
    let (actor, member) = (app.create_member().await, app.create_member().await);
    send_notification(&app, &build_like(&actor, &member), &member).await;
    member
        .post("/notifications/read", json!({}))
        .await
        .expect_status(204);

    send_notification(&app, &build_like(&actor, &member), &member).await;

    assert_eq!(count_unread_notifications(&member).await, 0);
}

#[tokio::test]
async fn concurrent_equal_notifications_write_one_row() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    join_all((0..5).map(|_| send_text(&app, &TRADE, &member, "Sold"))).await;

    assert_eq!(member.list_notification_bodies().await, ["Sold"]);
}

#[tokio::test]
async fn no_row_is_written_across_a_block() {
    let app = TestApp::spawn().await;
    let (actor, member) = (app.create_member().await, app.create_member().await);
    app.insert_block(&member, &actor).await;

    send_notification(&app, &build_like(&actor, &member), &member).await;

    assert_eq!(app.count_rows("notifications").await, 0);
}

#[tokio::test]
async fn a_suspended_user_receives_only_moderation_notifications() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let suspension = define_template("test_suspension", NotificationKind::Moderation);
    app.suspend_user(&member).await;

    send_text(&app, &TRADE, &member, "Sold").await;
    send_text(&app, &suspension, &member, "Suspended").await;

    app.update_user(&member, "status = 'active'").await;
    assert_eq!(member.list_notification_bodies().await, ["Suspended"]);
}

#[tokio::test]
async fn a_thread_keeps_only_its_latest_chat_notification() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    send_text(&app, &MESSAGE, &member, "Hello").await;
    send_text(&app, &MESSAGE, &member, "Still available?").await;

    assert_eq!(
        member.list_notification_bodies().await,
        ["Still available?"]
    );
}

#[tokio::test]
async fn a_message_after_a_read_one_is_unread_under_a_new_id() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    send_text(&app, &MESSAGE, &member, "Hello").await;
    let first_id = member.get("/notifications").await.expect_items()[0].get_id();
    member
        .post("/notifications/read", json!({}))
        .await
        .expect_status(204);

    send_text(&app, &MESSAGE, &member, "Hello").await;

    assert_eq!(count_unread_notifications(&member).await, 1);
    assert_ne!(
        member.get("/notifications").await.expect_items()[0].get_id(),
        first_id
    );
}

#[tokio::test]
async fn one_call_sends_each_user_their_latest_message() {
    let app = TestApp::spawn().await;
    let (buyer, seller) = (app.create_member().await, app.create_member().await);
    let messages = [(&seller, "Hello"), (&buyer, "Hi"), (&seller, "Size 265?")]
        .map(|(recipient, text)| (build_notification(&MESSAGE, recipient, text), recipient.id));
    let entries = messages
        .each_ref()
        .map(|(notification, user_id)| (notification, *user_id));

    let mut connection = app.pool.acquire().await.unwrap();
    notifications::notify_each(&mut connection, &entries)
        .await
        .unwrap();

    assert_eq!(seller.list_notification_bodies().await, ["Size 265?"]);
    assert_eq!(buyer.list_notification_bodies().await, ["Hi"]);
}

#[tokio::test]
async fn withdrawal_deletes_the_notifications_of_a_target_source_or_actor() {
    let app = TestApp::spawn().await;
    let (record, member) = (app.create_member().await, app.create_member().await);
    for notification in [
        build_notification(&TRADE, &record, "Target"),
        build_notification(&TRADE, &member, "Source").with_source(TargetType::User, record.id),
        build_like(&record, &member),
        build_notification(&TRADE, &member, "Unrelated"),
    ] {
        send_notification(&app, &notification, &member).await;
    }

    let mut connection = app.pool.acquire().await.unwrap();
    notifications::withdraw_notifications(&mut connection, record.id)
        .await
        .unwrap();

    assert_eq!(member.list_notification_bodies().await, ["Unrelated"]);
    assert_eq!(app.count_rows("notifications").await, 1);
}

#[tokio::test]
async fn every_kind_is_enabled_until_it_is_disabled() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    set_preference(&member, "listing_alert", false).await;

    let mut items = member.get("/notification-preferences").await.expect_items();

    assert_eq!(items.len(), 11);
    items.retain(|item| item["enabled"] == false);
    assert_eq!(collect_strings(&items, "kind"), ["listing_alert"]);
}

#[tokio::test]
async fn new_collab_writes_no_row_while_it_is_disabled() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    set_preference(&member, "new_collab", false).await;
    send_text(&app, &NEW_COLLAB, &member, "While disabled").await;
    set_preference(&member, "new_collab", true).await;
    send_text(&app, &NEW_COLLAB, &member, "While enabled").await;

    assert_eq!(member.list_notification_bodies().await, ["While enabled"]);
}

#[tokio::test]
async fn another_disabled_kind_still_writes_the_row() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    set_preference(&member, "trade", false).await;

    send_text(&app, &TRADE, &member, "Sold").await;

    assert_eq!(member.list_notification_bodies().await, ["Sold"]);
}

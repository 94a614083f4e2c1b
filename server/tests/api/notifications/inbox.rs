use super::*;

#[tokio::test]
async fn a_notification_describes_its_actor_and_target() {
    let app = TestApp::spawn().await;
    let (actor, member) = (
        app.create_named_member("mingle").await,
        app.create_member().await,
    );
    send_notification(&app, &build_like(&actor, &member), &member).await;

    let items = member.get("/notifications").await.expect_items();

    let expected = json!({
        "id": items[0].get_id(),
        "kind": "like",
        "targetType": "user",
        "targetId": member.id,
        "body": "mingle liked your post",
        "bodySegments": [
            { "text": "mingle", "isEmphasized": true },
            { "text": " liked your post", "isEmphasized": false },
        ],
        "actor": { "id": actor.id, "nickname": "mingle", "avatar": null },
        "logo": null,
        "thumbnail": null,
        "createdAt": items[0].get_string("createdAt"),
        "readAt": null,
    });
    assert_eq!(items, [expected]);
}

#[tokio::test]
async fn a_notification_describes_its_logo_and_thumbnail() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let urls = [member.upload_image().await, member.upload_image().await];
    let ids: Vec<Uuid> = app
        .query_scalar("SELECT array_agg(id ORDER BY created_at) FROM images")
        .await;
    let notification = build_notification(&TRADE, &member, "Sold")
        .with_logo(Some(ids[0]))
        .with_thumbnail(Some(ids[1]));
    send_notification(&app, &notification, &member).await;

    let items = member.get("/notifications").await.expect_items();

    assert_eq!(
        ["logo", "thumbnail"].map(|field| items[0][field].get_string("url")),
        urls
    );
}

#[tokio::test]
async fn the_body_uses_the_language_of_the_request() {
    let app = TestApp::spawn().await;
    let (actor, member) = (
        app.create_named_member("서촌산책").await,
        app.create_member().await,
    );
    send_notification(&app, &build_like(&actor, &member), &member).await;

    let items = member
        .get("/notifications")
        .header("Accept-Language", "ko")
        .await
        .expect_items();

    assert_eq!(items[0]["body"], "서촌산책님이 게시물을 좋아해요");
}

#[tokio::test]
async fn the_body_uses_the_current_nickname() {
    let app = TestApp::spawn().await;
    let (actor, member) = (app.create_member().await, app.create_member().await);
    send_notification(&app, &build_like(&actor, &member), &member).await;

    app.update_user(&actor, "nickname = 'mingle'").await;

    assert_eq!(
        member.list_notification_bodies().await,
        ["mingle liked your post"]
    );
}

#[tokio::test]
async fn pages_of_equal_times_neither_repeat_nor_skip_after_an_insert() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    for number in 1..=22 {
        send_text(&app, &TRADE, &member, &number.to_string()).await;
    }
    app.execute_sql("UPDATE notifications SET created_at = now()")
        .await;
    let cursor = member
        .get("/notifications")
        .await
        .expect_status(200)
        .get_string("nextCursor");
    send_text(&app, &TRADE, &member, "23").await;

    let items = member
        .get("/notifications")
        .query("page", &cursor)
        .await
        .expect_items();

    assert_eq!(collect_strings(&items, "body"), ["2", "1"]);
}

#[tokio::test]
async fn invisible_targets_are_filtered_before_the_limit() {
    let app = TestApp::spawn().await;
    let (member, target) = (app.create_member().await, app.create_member().await);
    send_text(&app, &TRADE, &member, "Visible").await;
    for number in 1..=25 {
        send_notification(
            &app,
            &build_notification(&TRADE, &target, &number.to_string()),
            &member,
        )
        .await;
    }

    app.suspend_user(&target).await;

    assert_eq!(member.list_notification_bodies().await, ["Visible"]);
    assert_eq!(count_unread_notifications(&member).await, 1);
}

#[tokio::test]
async fn an_invisible_source_hides_the_notification() {
    let app = TestApp::spawn().await;
    let (member, source) = (app.create_member().await, app.create_member().await);
    let notification =
        build_notification(&TRADE, &member, "Sold").with_source(TargetType::User, source.id);
    send_notification(&app, &notification, &member).await;
    assert_eq!(count_unread_notifications(&member).await, 1);

    app.suspend_user(&source).await;

    assert_eq!(count_unread_notifications(&member).await, 0);
}

#[tokio::test]
async fn a_block_hides_existing_notifications_both_ways() {
    let app = TestApp::spawn().await;
    let (blocker, blocked) = (app.create_member().await, app.create_member().await);
    send_notification(&app, &build_like(&blocker, &blocked), &blocked).await;
    send_notification(&app, &build_like(&blocked, &blocker), &blocker).await;

    app.insert_block(&blocker, &blocked).await;

    assert!(blocker.list_notification_bodies().await.is_empty());
    assert!(blocked.list_notification_bodies().await.is_empty());
}

#[tokio::test]
async fn marking_by_id_leaves_the_other_notifications_unread() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    send_text(&app, &TRADE, &member, "First").await;
    send_text(&app, &TRADE, &member, "Second").await;
    let newest_id = member.get("/notifications").await.expect_items()[0].get_id();

    member
        .post("/notifications/read", json!({ "ids": [newest_id] }))
        .await
        .expect_status(204);

    let items = member.get("/notifications").await.expect_items();
    assert!(items[0]["readAt"].is_string());
    assert!(items[1]["readAt"].is_null());
}

#[tokio::test]
async fn marking_all_affects_only_the_caller() {
    let app = TestApp::spawn().await;
    let (member, other_member) = (app.create_member().await, app.create_member().await);
    let notification = build_notification(&TRADE, &member, "Shared");
    send_notification(&app, &notification, &member).await;
    send_notification(&app, &notification, &other_member).await;
    send_text(&app, &TRADE, &member, "Own").await;

    member
        .post("/notifications/read", json!({}))
        .await
        .expect_status(204);

    assert_eq!(
        [
            count_unread_notifications(&member).await,
            count_unread_notifications(&other_member).await
        ],
        [0, 1]
    );
}

#[tokio::test]
async fn marking_a_target_leaves_other_targets_unread() {
    let app = TestApp::spawn().await;
    let (member, target) = (app.create_member().await, app.create_member().await);
    send_notification(&app, &build_notification(&TRADE, &target, "Read"), &member).await;
    send_text(&app, &TRADE, &member, "Unread").await;

    let mut connection = app.pool.acquire().await.unwrap();
    notifications::mark_target_read(&mut connection, member.id, target.id)
        .await
        .unwrap();

    let mut items = member.get("/notifications").await.expect_items();
    items.retain(|item| item["readAt"].is_null());
    assert_eq!(collect_strings(&items, "body"), ["Unread"]);
}

async fn send_expired_and_current_notifications(app: &TestApp, member: &TestUser) {
    for (text, days) in [("91 days old", 2), ("89 days old", 89)] {
        send_text(app, &TRADE, member, text).await;
        app.execute_sql(format!(
            "UPDATE notifications SET created_at = created_at - interval '{days} days';
             UPDATE notification_contents SET last_sent_at = last_sent_at - interval '{days} days'"
        ))
        .await;
    }
}

#[tokio::test]
async fn the_list_omits_notifications_older_than_90_days() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    send_expired_and_current_notifications(&app, &member).await;

    assert_eq!(member.list_notification_bodies().await, ["89 days old"]);
}

#[tokio::test]
async fn the_periodic_task_deletes_expired_rows_and_contents() {
    let app = TestApp::spawn().await;
    send_expired_and_current_notifications(&app, &app.create_member().await).await;

    app.run_periodic_task("delete_expired_notifications").await;

    assert_eq!(app.count_rows("notifications").await, 1);
    assert_eq!(app.count_rows("notification_contents").await, 1);
}

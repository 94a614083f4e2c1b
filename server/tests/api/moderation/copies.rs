use super::fixture::Fixture;
use crate::support::*;

async fn run_expiry_after_days(fixture: &Fixture, day_count: u32) {
    let sql = format!(
        "UPDATE reports SET created_at = created_at - interval '{day_count} days',
             closed_at = closed_at - interval '{day_count} days'"
    );
    fixture.app.execute_sql(sql).await;
    fixture
        .app
        .run_periodic_task("erase_expired_report_copies")
        .await;
}

#[tokio::test]
async fn a_case_shows_each_version_of_edited_content() {
    let fixture = Fixture::spawn().await;
    for caption in ["Second", "Third"] {
        fixture.report_post(1).await;
        fixture
            .owner
            .update_post(&fixture.post, json!({ "caption": caption }))
            .await;
    }

    let case = fixture.get_post_case().await;

    assert_eq!(case["earlierContents"][0]["text"], "Daily fit");
    assert_eq!(case["content"]["text"], "Second");
    assert_eq!(case["editedContent"]["text"], "Third");
}

#[tokio::test]
async fn unedited_content_has_one_version() {
    let fixture = Fixture::spawn().await;
    fixture.report_post(2).await;

    let case = fixture.get_post_case().await;

    assert_eq!(case["editedContent"], Value::Null);
    assert_eq!(case["earlierContents"], json!([]));
}

#[tokio::test]
async fn a_copy_keeps_the_photo_of_a_deleted_post_for_moderators_only() {
    let fixture = Fixture::spawn().await;
    fixture.report_post(1).await;
    fixture
        .owner
        .delete(format_post_path(&fixture.post))
        .await
        .expect_status(204);

    fixture
        .app
        .execute_sql("UPDATE images SET released_at = now() - interval '2 days'")
        .await;
    fixture.app.run_periodic_task("delete_expired_images").await;

    let public_url = fixture.post["photos"][0].get_string("url");
    let private_url = fixture.get_post_case().await["content"]["images"][0].get_string("url");
    assert_eq!(fixture.app.anonymous.get(public_url).await.status, 404);
    assert_eq!(fixture.moderator.get(private_url).await.status, 200);
}

#[tokio::test]
async fn the_context_of_a_message_is_the_10_messages_before_it() {
    let fixture = Fixture::spawn().await;
    let thread = fixture.open_thread().await;
    let mut messages = Vec::new();
    for index in 0..13 {
        messages.push(
            fixture
                .owner
                .send_message(&thread, &index.to_string())
                .await,
        );
    }

    fixture
        .member
        .create_report("message", messages[11].get_id())
        .await;

    let case = fixture.moderator.get_case(messages[11].get_id()).await;
    let lines = case["content"]["context"].as_array().unwrap();
    assert_eq!(
        collect_strings(lines, "text").join(" "),
        "1 2 3 4 5 6 7 8 9 10"
    );
}

#[tokio::test]
async fn a_report_discloses_a_chat_image_to_moderators_only() {
    let fixture = Fixture::spawn().await;
    let message = fixture.owner.send_photo(&fixture.open_thread().await).await;
    let url = message["image"].get_string("url");
    assert_eq!(fixture.moderator.get(&url).await.status, 404);

    fixture
        .member
        .create_report("message", message.get_id())
        .await;

    assert_eq!(fixture.moderator.get(&url).await.status, 200);
    assert_eq!(fixture.app.create_admin().await.get(&url).await.status, 404);
}

#[tokio::test]
async fn a_copy_expires_90_days_after_its_report_closes() {
    let fixture = Fixture::spawn().await;
    let message = fixture.owner.send_photo(&fixture.open_thread().await).await;
    fixture
        .member
        .create_report("message", message.get_id())
        .await;
    fixture
        .moderator
        .take_action("message", message.get_id(), "dismiss")
        .await;

    run_expiry_after_days(&fixture, 90).await;

    assert_eq!(
        fixture.moderator.get_case(message.get_id()).await["content"],
        Value::Null
    );
    assert_eq!(
        fixture
            .moderator
            .get(message["image"].get_string("url"))
            .await
            .status,
        404
    );
}

#[tokio::test]
async fn the_copy_of_an_open_or_recently_closed_report_stays() {
    let fixture = Fixture::spawn().await;
    fixture.report_post(1).await;
    run_expiry_after_days(&fixture, 200).await;
    fixture.moderate_post("dismiss").await;

    run_expiry_after_days(&fixture, 89).await;

    assert_eq!(
        fixture
            .app
            .count_rows("reports WHERE content IS NOT NULL")
            .await,
        1
    );
}

#[tokio::test]
async fn deleting_an_account_removes_its_nickname_from_copies() {
    let fixture = Fixture::spawn().await;
    fixture.member.create_report("user", fixture.owner.id).await;

    fixture
        .app
        .update_user(&fixture.owner, "deleted_at = now()")
        .await;

    let case = fixture.moderator.get_case(fixture.owner.id).await;
    assert_eq!(case["status"], "deleted");
    assert!(!case.to_string().contains("jun.archive"));
}

#[tokio::test]
async fn a_report_copies_the_text_of_every_type_of_target() {
    let fixture = Fixture::spawn().await;
    fixture
        .app
        .update_user(&fixture.owner, "bio = 'Collector'")
        .await;
    let targets = fixture.create_targets().await;
    for (target_type, id) in targets {
        fixture.member.create_report(target_type, id).await;
    }

    fixture.app.delete_account(&fixture.owner).await;

    let mut texts = Vec::new();
    for (_, id) in targets {
        texts.push(fixture.moderator.get_case(id).await["content"].get_string("text"));
    }
    assert_eq!(
        texts,
        [
            "Great fit",
            "Hello",
            "On time.",
            "Worn once. Box included.",
            "Daily fit",
            "Collector"
        ]
    );
}

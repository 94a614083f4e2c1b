use super::fixture::{post_note, spawn_notes_app};
use crate::support::*;

fn post_note_with_key(author: &TestUser, title: &str) -> TestRequest {
    post_note(author, title).header("Idempotency-Key", "key-1")
}

#[tokio::test]
async fn a_repeat_returns_the_first_result() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    let first = post_note_with_key(&member, "First")
        .await
        .expect_status(201);

    let repeat = post_note_with_key(&member, "Second")
        .await
        .expect_status(201);

    assert_eq!(repeat, first);
    assert_eq!(app.count_rows("notes").await, 1);
}

#[tokio::test]
async fn concurrent_repeats_create_one_row() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;

    let responses = send_concurrently((0..20).map(|_| post_note_with_key(&member, "First"))).await;

    let id: Uuid = app.query_scalar("SELECT id FROM notes").await;
    for response in responses {
        assert_eq!(response.expect_status(201).get_id(), id);
    }
}

#[tokio::test]
async fn a_key_belongs_to_one_user() {
    let app = spawn_notes_app(&[]).await;
    let (first, second) = (app.create_member().await, app.create_member().await);
    post_note_with_key(&first, "First").await.expect_status(201);

    let note = post_note_with_key(&second, "Second")
        .await
        .expect_status(201);

    assert_eq!(note["title"], "Second");
}

#[tokio::test]
async fn a_key_belongs_to_one_route() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    post_note_with_key(&member, "First")
        .await
        .expect_status(201);

    let request = member.post("/copies", json!({}));
    request
        .header("Idempotency-Key", "key-1")
        .await
        .expect_status(201);

    assert_eq!(app.count_rows("notes").await, 2);
}

#[tokio::test]
async fn a_failed_create_leaves_its_key_unused() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    post_note(&member, "Taken").await.expect_status(201);
    post_note_with_key(&member, "Taken")
        .await
        .expect_status(409);

    let note = post_note_with_key(&member, "Free").await.expect_status(201);

    assert_eq!(note["title"], "Free");
}

#[tokio::test]
async fn a_key_creates_again_after_24_hours() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    post_note_with_key(&member, "First")
        .await
        .expect_status(201);
    advance_one_day(&app).await;

    let note = post_note_with_key(&member, "Second")
        .await
        .expect_status(201);

    assert_eq!(note["title"], "Second");
}

#[tokio::test]
async fn the_cleanup_deletes_only_expired_keys() {
    let app = spawn_notes_app(&[]).await;
    let (early, late) = (app.create_member().await, app.create_member().await);
    post_note_with_key(&early, "First").await.expect_status(201);
    advance_one_day(&app).await;
    post_note_with_key(&late, "Second").await.expect_status(201);

    app.run_periodic_task("delete_expired_idempotency_keys")
        .await;

    let sql = "SELECT array_agg(user_id) FROM idempotency_keys";
    assert_eq!(app.query_scalar::<Vec<Uuid>>(sql).await, [late.id]);
}

#[tokio::test]
async fn a_key_over_255_characters_is_refused() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;

    let response = post_note(&member, "First")
        .header("Idempotency-Key", &"k".repeat(256))
        .await;

    response.expect_error(400, "invalid_idempotency_key");
}

async fn advance_one_day(app: &TestApp) {
    app.execute_sql("UPDATE idempotency_keys SET expires_at = expires_at - interval '24 hours'")
        .await;
}

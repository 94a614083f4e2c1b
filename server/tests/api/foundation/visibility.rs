use super::fixture::{post_note, spawn_notes_app};
use crate::support::*;

struct PublishedNote {
    app: TestApp,
    author: TestUser,
    reader: TestUser,
    path: String,
}

async fn publish_note() -> PublishedNote {
    let app = spawn_notes_app(&[]).await;
    let (author, reader) = (app.create_member().await, app.create_member().await);
    let id = post_note(&author, "Sizes")
        .await
        .expect_status(201)
        .get_id();
    let path = format!("/notes/{id}");
    reader.get(&path).await.expect_status(200);
    PublishedNote {
        app,
        author,
        reader,
        path,
    }
}

#[tokio::test]
async fn hidden_content_is_visible_to_its_owner_only() {
    let note = publish_note().await;

    note.app
        .execute_sql("UPDATE notes SET hidden_at = now()")
        .await;

    note.author.get(&note.path).await.expect_status(200);
    note.reader.get(&note.path).await.expect_status(404);
}

#[tokio::test]
async fn content_of_a_suspended_user_is_invisible() {
    let note = publish_note().await;

    note.app.suspend_user(&note.author).await;

    note.reader.get(&note.path).await.expect_status(404);
}

#[tokio::test]
async fn content_of_a_hidden_user_is_invisible() {
    let note = publish_note().await;

    note.app
        .update_user(&note.author, "hidden_at = now()")
        .await;

    note.reader.get(&note.path).await.expect_status(404);
}

#[tokio::test]
async fn content_of_a_deleted_user_is_invisible() {
    let note = publish_note().await;

    note.app
        .update_user(&note.author, "deleted_at = now()")
        .await;

    note.reader.get(&note.path).await.expect_status(404);
}

#[tokio::test]
async fn content_is_invisible_to_a_blocked_user() {
    let note = publish_note().await;

    note.app.insert_block(&note.author, &note.reader).await;

    note.reader.get(&note.path).await.expect_status(404);
}

#[tokio::test]
async fn content_of_a_blocked_user_is_invisible() {
    let note = publish_note().await;

    note.app.insert_block(&note.reader, &note.author).await;

    note.reader.get(&note.path).await.expect_status(404);
}

#[tokio::test]
async fn an_anonymous_visitor_can_view_registered_users_only() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    app.create_unregistered_user().await;

    let sql = "SELECT array_agg(id) FROM users WHERE can_view_target(NULL, 'user', id)";

    assert_eq!(app.query_scalar::<Vec<Uuid>>(sql).await, [member.id]);
}

#[tokio::test]
async fn a_user_summary_holds_no_private_field() {
    let app = TestApp::spawn().await;
    let member = app.create_named_member("하늘").await;

    let summary: Value = app
        .query_scalar("SELECT describe_user(id) FROM users")
        .await;

    assert_eq!(
        summary,
        json!({ "id": member.id, "nickname": "하늘", "avatar": null })
    );
}

#[tokio::test]
async fn a_deleted_user_has_no_summary() {
    let app = TestApp::spawn().await;
    app.update_user(&app.create_member().await, "deleted_at = now()")
        .await;

    let summary: Option<Value> = app
        .query_scalar("SELECT describe_user(id) FROM users")
        .await;

    assert_eq!(summary, None);
}

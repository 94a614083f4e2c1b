use std::collections::HashSet;

use twofold_server::pagination::{Cursor, PageQuery};

use super::fixture::{insert_notes, post_note, spawn_notes_app};
use crate::support::*;

async fn get_next_page(member: &TestUser, page: &TestResponse) -> TestResponse {
    member
        .get("/notes")
        .query("page", &page.body.get_string("nextCursor"))
        .await
}

#[tokio::test]
async fn inserts_between_pages_repeat_nothing() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    insert_notes(&app, &member, 45, "1 microsecond").await;
    let first_page = member.get("/notes").await;
    post_note(&member, "46").await.expect_status(201);
    post_note(&member, "47").await.expect_status(201);

    let items = get_next_page(&member, &first_page).await.expect_items();

    let expected: Vec<_> = (6..=25).rev().map(|number| number.to_string()).collect();
    assert_eq!(collect_strings(&items, "title"), expected);
}

#[tokio::test]
async fn deleting_the_cursor_row_skips_nothing() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    insert_notes(&app, &member, 22, "1 second").await;
    let first_page = member.get("/notes").await;
    app.execute_sql("DELETE FROM notes WHERE title = '3'").await;

    let items = get_next_page(&member, &first_page).await.expect_items();

    assert_eq!(collect_strings(&items, "title"), ["2", "1"]);
}

#[tokio::test]
async fn equal_sort_keys_list_each_row_once() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    insert_notes(&app, &member, 30, "0 seconds").await;

    let first_page = member.get("/notes").await;
    let second_page = get_next_page(&member, &first_page).await;

    let ids = collect_ids(&[first_page.expect_items(), second_page.expect_items()].concat());
    assert_eq!(ids.len(), 30);
    assert_eq!(HashSet::<Uuid>::from_iter(ids).len(), 30);
}

#[tokio::test]
async fn a_full_last_page_has_no_cursor() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    insert_notes(&app, &member, 20, "1 second").await;

    let page = member.get("/notes").await;

    assert_eq!(page.expect_items().len(), 20);
    assert_eq!(page.body.get("nextCursor"), Some(&Value::Null));
}

#[tokio::test]
async fn a_page_number_is_an_invalid_cursor() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;

    member
        .get("/notes?page=2")
        .await
        .expect_error(400, "invalid_cursor");
}

#[tokio::test]
async fn the_first_ascending_cursor_precedes_every_accepted_time() {
    let app = TestApp::spawn().await;
    let cursor: Cursor = PageQuery::default().decode_ascending().unwrap();

    let query = sqlx::query_scalar("SELECT $1 < timestamptz '1899-12-31'").bind(cursor.key);
    let is_earlier: bool = query.fetch_one(&app.pool).await.unwrap();

    assert!(is_earlier);
}

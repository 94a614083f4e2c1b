use crate::support::*;

/// More than two batches of the refresh job.
const ROW_COUNT: usize = 210;

/// Inserts `ROW_COUNT` listings and posts of the collab "Runner", all with the same creation time.
async fn spawn_app_with_linked_rows() -> (TestApp, TestUser) {
    let app = TestApp::spawn().await;
    let (member, catalog) = (app.create_member().await, app.create_catalog().await);
    let collab_id = catalog.create_published_collab("Runner").await;
    let member_id = member.id;
    app.execute_sql(format!(
        "INSERT INTO listings (seller_id, collab_id, category_id, title, size, condition, price_krw, image_ids)
         SELECT '{member_id}', '{collab_id}', id, 'Item', 'FREE', 'new', 1000, ARRAY[gen_random_uuid()]
         FROM categories, generate_series(1, {ROW_COUNT}) WHERE name = 'Bags'"
    ))
    .await;
    app.execute_sql(format!(
        "INSERT INTO posts (author_id, collab_ids, image_ids)
         SELECT '{member_id}', '{{{collab_id}}}', ARRAY[gen_random_uuid()] FROM generate_series(1, {ROW_COUNT})"
    ))
    .await;
    (app, member)
}

#[tokio::test]
async fn a_new_collab_title_finds_every_listing_and_post() {
    let (app, member) = spawn_app_with_linked_rows().await;

    app.execute_sql("UPDATE collabs SET title = 'Sprinter'")
        .await;
    app.drain_jobs().await;

    for path in ["/search/listings?q=sprinter", "/search/posts?q=sprinter"] {
        assert_eq!(member.list_all_items(path).await.len(), ROW_COUNT, "{path}");
    }
}

#[tokio::test]
async fn a_new_category_name_finds_every_listing() {
    let (app, member) = spawn_app_with_linked_rows().await;

    app.execute_sql("UPDATE categories SET name = 'Luggage' WHERE name = 'Bags'")
        .await;
    app.drain_jobs().await;

    let items = member.list_all_items("/search/listings?q=luggage").await;
    assert_eq!(items.len(), ROW_COUNT);
}

#[tokio::test]
async fn a_rename_does_not_wait_for_locked_listings_and_posts() {
    let (app, _) = spawn_app_with_linked_rows().await;
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::raw_sql("SELECT FROM listings FOR UPDATE; SELECT FROM posts FOR UPDATE")
        .execute(&mut *transaction)
        .await
        .unwrap();

    let rename =
        sqlx::raw_sql("SET LOCAL lock_timeout = '1s'; UPDATE collabs SET title = 'Sprinter'");
    let result = rename.execute(&app.pool).await;

    assert_eq!(result.unwrap().rows_affected(), 1);
}

use super::search_items;
use crate::support::*;

/// Inserts the posts "outfit 1" (the newest) to "outfit 600", two hours apart. Every 25th is "rare".
async fn insert_posts(app: &TestApp, author: &TestUser) {
    author.create_post().await;
    app.execute_sql(
        "INSERT INTO posts (author_id, image_ids, caption, created_at)
         SELECT author_id, image_ids, concat('outfit ', number, CASE WHEN number % 25 = 0 THEN ' rare' END),
             now() - number * interval '2 hours'
         FROM posts, generate_series(1, 600) AS number",
    )
    .await;
}

#[tokio::test]
async fn an_alias_finds_the_brand_its_collabs_and_the_posts_that_tag_them() {
    let app = TestApp::spawn().await;
    let (member, catalog) = (app.create_member().await, app.create_catalog().await);
    let collab_id = catalog.create_published_collab("Runner").await;
    let post = member
        .create_post_with(json!({ "taggedCollabIds": [collab_id] }))
        .await;
    member.create_post().await;

    app.execute_sql("UPDATE brands SET aliases = '{하늘}' WHERE name = 'Hanul Athletic'")
        .await;
    app.drain_jobs().await;

    for (result_type, id) in [
        ("brands", catalog.brand_id),
        ("collabs", collab_id),
        ("posts", post.get_id()),
    ] {
        assert_eq!(
            collect_ids(&search_items(&member, result_type, "하늘").await),
            [id],
            "{result_type}"
        );
    }
}

#[tokio::test]
async fn a_caption_matches_regardless_of_form_and_word_order() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let caption = "Café \u{1102}\u{1161}\u{110B}\u{1175}\u{110F}\u{1175} 데일리 룩";
    member.create_post_with(json!({ "caption": caption })).await;

    for query in ["나이키", "ＣＡＦＥ", "데일리룩", "룩 cafe"] {
        assert_eq!(
            search_items(&member, "posts", query).await.len(),
            1,
            "query {query}"
        );
    }
}

#[tokio::test]
async fn a_common_term_lists_the_newest_posts() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    insert_posts(&app, &member).await;

    let items = search_items(&member, "posts", "outfit").await;

    let expected: Vec<_> = (1..=20).map(|number| format!("outfit {number}")).collect();
    assert_eq!(collect_strings(&items, "caption"), expected);
}

#[tokio::test]
async fn a_rare_term_pages_through_posts_of_many_weeks_in_order() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    insert_posts(&app, &member).await;

    let items = member.list_all_items("/search/posts?q=rare").await;

    let expected: Vec<_> = (25..=600)
        .step_by(25)
        .map(|number| format!("outfit {number} rare"))
        .collect();
    assert_eq!(collect_strings(&items, "caption"), expected);
}

#[tokio::test]
async fn the_closest_nickname_comes_first() {
    let app = TestApp::spawn().await;
    let viewer = app.create_named_member("jun").await;
    for nickname in ["mina.archive", "mina", "Romina"] {
        app.create_named_member(nickname).await;
    }

    let items = search_items(&viewer, "users", "MINA").await;

    assert_eq!(
        collect_strings(&items, "nickname"),
        ["mina", "Romina", "mina.archive"]
    );
}

#[tokio::test]
async fn nickname_pages_list_every_match_shortest_first() {
    let app = TestApp::spawn().await;
    let viewer = app.create_named_member("jun").await;
    app.execute_sql(
        "INSERT INTO users (nickname, registered_at)
         SELECT 'mina' || number, now() FROM generate_series(1, 45) AS number",
    )
    .await;

    let items = viewer.list_all_items("/search/users?q=mina").await;

    let sql =
        "SELECT array_agg(id ORDER BY length(nickname), id) FROM users WHERE nickname <> 'jun'";
    assert_eq!(
        collect_ids(&items),
        app.query_scalar::<Vec<Uuid>>(sql).await
    );
}

#[tokio::test]
async fn a_block_removes_the_member_and_their_content_from_results() {
    let app = TestApp::spawn().await;
    let (viewer, blocker) = (
        app.create_member().await,
        app.create_named_member("tiger").await,
    );
    blocker
        .create_post_with(json!({ "caption": "Tiger day" }))
        .await;
    blocker
        .create_listing_with(json!({ "title": "Tiger High" }))
        .await;

    app.insert_block(&blocker, &viewer).await;

    for result_type in ["users", "posts", "listings"] {
        assert_eq!(
            search_items(&blocker, result_type, "tiger").await.len(),
            1,
            "{result_type}"
        );
        assert!(
            search_items(&viewer, result_type, "tiger").await.is_empty(),
            "{result_type}"
        );
    }
}

#[tokio::test]
async fn a_draft_collab_is_not_found() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    catalog.create_draft(json!({ "title": "Runner" })).await;

    assert!(
        search_items(&catalog.manager, "collabs", "runner")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn a_query_over_100_characters_is_a_field_error() {
    let app = TestApp::spawn().await;
    let request = app.create_member().await.get("/search/posts");

    request
        .query("q", &"가".repeat(101))
        .await
        .expect_field_error("q");
}

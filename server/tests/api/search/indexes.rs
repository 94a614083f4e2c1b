//! The GIN index of each table serves a query of one or two syllables.

use sqlx::{AssertSqlSafe, Executor};
use twofold_server::search::begin_search;

use crate::support::*;

/// `source` is a `FROM` clause that takes the query as `$1`.
async fn assert_uses_index(source: &str, expected_index: &str) {
    let app = TestApp::spawn().await;
    let mut transaction = begin_search(&app.pool).await.unwrap();
    transaction
        .execute("SET LOCAL enable_seqscan = off")
        .await
        .unwrap();

    for query in ["하", "하늘"] {
        let sql = AssertSqlSafe(format!("EXPLAIN SELECT * FROM {source}"));
        let statement = sqlx::query_scalar(sql).bind(query);
        let plan: Vec<String> = statement.fetch_all(&mut *transaction).await.unwrap();

        assert!(plan.concat().contains(expected_index), "{query}: {plan:#?}");
    }
}

#[tokio::test]
async fn a_short_collab_query_uses_the_index() {
    let source = "collabs WHERE matches_search(search_text, search_grams, $1)";
    assert_uses_index(source, "collabs_search_index").await;
}

#[tokio::test]
async fn a_short_brand_query_uses_the_index() {
    let source = "brands WHERE matches_search(search_text, search_grams, $1)";
    assert_uses_index(source, "brands_search_index").await;
}

#[tokio::test]
async fn a_short_user_query_uses_the_index() {
    let source = "users WHERE matches_search(search_text, search_grams, $1)";
    assert_uses_index(source, "users_search_index").await;
}

#[tokio::test]
async fn a_short_post_query_uses_the_index() {
    let source =
        "posts WHERE matches_bucket_grams(search_text, get_week_bucket(created_at), ARRAY[$1], 1)";
    assert_uses_index(source, "posts_search_index").await;
}

#[tokio::test]
async fn a_short_listing_query_uses_the_index() {
    let source = "search_listing_bucket(ARRAY[$1], 'newest', 1, false, '{}', '{}', '{}')";
    assert_uses_index(source, "listings_search_newest_index").await;
}

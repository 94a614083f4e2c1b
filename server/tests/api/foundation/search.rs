use twofold_server::search::begin_search;

use super::fixture::{insert_notes, post_note, spawn_notes_app};
use crate::support::*;

const TITLES: [&str; 5] = [
    "Air Runner 90",
    "Café Crème Tote",
    "나이키 후드",
    "100% Wool",
    "abab",
];

async fn search_titles(query: &str) -> Vec<String> {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    for title in TITLES {
        post_note(&member, title).await.expect_status(201);
    }
    let items = member.get("/notes").query("q", query).await.expect_items();
    collect_strings(&items, "title")
}

#[tokio::test]
async fn matches_substrings_in_any_order_and_case() {
    assert_eq!(search_titles("UNNE air").await, ["Air Runner 90"]);
}

#[tokio::test]
async fn ignores_spacing() {
    assert_eq!(search_titles("airrun ner").await, ["Air Runner 90"]);
}

#[tokio::test]
async fn ignores_accents() {
    assert_eq!(search_titles("cafe tôte").await, ["Café Crème Tote"]);
}

#[tokio::test]
async fn ignores_width() {
    assert_eq!(search_titles("９０\u{3000}Ａｉｒ").await, ["Air Runner 90"]);
}

#[tokio::test]
async fn matches_one_syllable() {
    assert_eq!(search_titles("후").await, ["나이키 후드"]);
}

#[tokio::test]
async fn treats_wildcards_as_text() {
    assert_eq!(search_titles("%").await, ["100% Wool"]);
}

#[tokio::test]
async fn pattern_characters_match_only_themselves() {
    let app = TestApp::spawn().await;

    let sql = r"SELECT array_agg(query) FROM unnest(ARRAY['a_c', 'a%c', '', 'c', '\_']) AS query
                WHERE contains_query('abc\_', query)";

    assert_eq!(app.query_scalar::<Vec<String>>(sql).await, [r"c", r"\_"]);
}

#[tokio::test]
async fn requires_every_word() {
    assert!(search_titles("air wool").await.is_empty());
}

#[tokio::test]
async fn shared_ngrams_alone_do_not_match() {
    assert!(search_titles("baba").await.is_empty());
}

#[tokio::test]
async fn a_blank_query_matches_every_row() {
    assert_eq!(search_titles("  ").await.len(), 5);
}

#[tokio::test]
async fn finds_stored_decomposed_hangul() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;
    post_note(&member, "Title").await.expect_status(201);
    app.execute_sql(r"UPDATE notes SET title = U&'\1102\1161\110B\1175\110F\1175'")
        .await;

    let items = member.get("/notes?q=나이키").await.expect_items();

    assert_eq!(items.len(), 1);
}

#[tokio::test]
async fn a_word_does_not_match_across_fields() {
    let app = TestApp::spawn().await;

    let sql = "SELECT matches_search(text, build_search_grams(text), 'redcap')
               FROM build_search_text('red', 'cap') AS text";

    assert!(!app.query_scalar::<bool>(sql).await);
}

#[tokio::test]
async fn nul_in_a_query_is_a_field_error() {
    let app = spawn_notes_app(&[]).await;
    let member = app.create_member().await;

    let message = member.get("/notes?q=a%00").await.expect_field_error("q");

    assert_eq!(message, "This text has a character that can't be saved.");
}

#[tokio::test]
async fn a_one_syllable_query_uses_the_index() {
    let app = spawn_notes_app(&[]).await;
    insert_notes(&app, &app.create_member().await, 1000, "1 second").await;
    app.execute_sql("VACUUM ANALYZE notes").await;

    let sql = "EXPLAIN SELECT id FROM notes WHERE matches_search(search_text, search_grams, $1)";
    let mut transaction = begin_search(&app.pool).await.unwrap();
    let query = sqlx::query_scalar(sql).bind("후");
    let plan: Vec<String> = query.fetch_all(&mut *transaction).await.unwrap();

    assert!(plan.concat().contains("notes_search_index"), "{plan:#?}");
}

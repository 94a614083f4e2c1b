use super::search_items;
use crate::support::*;

/// Asserts that each of `queries` finds the only brand, which is named `name`.
async fn assert_queries_find(name: &str, queries: &[&str]) {
    let app = TestApp::spawn().await;
    let (member, id) = (app.create_member().await, app.create_brand(name).await);
    for query in queries {
        let items = search_items(&member, "brands", query).await;
        assert_eq!(collect_ids(&items), [id], "query {query}");
    }
}

#[tokio::test]
async fn every_keystroke_of_a_word_finds_it() {
    assert_queries_find("하늘", &["ㅎ", "하", "하ㄴ", "한", "하느", "하늘"]).await;
}

#[tokio::test]
async fn the_first_half_of_a_compound_vowel_matches() {
    assert_queries_find("운동화", &["운동ㅎ", "운동호"]).await;
}

#[tokio::test]
async fn the_first_half_of_a_compound_final_matches() {
    assert_queries_find("맑은", &["마", "말"]).await;
}

#[tokio::test]
async fn a_compound_final_splits_across_syllables() {
    assert_queries_find("달항아리", &["닳", "달하"]).await;
}

#[tokio::test]
async fn the_last_of_several_words_is_completed() {
    assert_queries_find("Studio (하늘)", &["studio 한", "studio(하느"]).await;
}

#[tokio::test]
async fn a_different_syllable_is_not_completed() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    app.create_brand("하늘").await;

    for query in ["하나", "하ㄷ", "함", "하는", "바다 하느", "하ㅏ", "힣"] {
        assert!(
            search_items(&member, "brands", query).await.is_empty(),
            "query {query}"
        );
    }
}

#[tokio::test]
async fn a_match_as_typed_excludes_completions() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    app.create_brand("코튼").await;
    app.create_brand("코트").await;

    let items = search_items(&member, "brands", "코트").await;

    assert_eq!(collect_strings(&items, "name"), ["코트"]);
}

#[tokio::test]
async fn every_result_type_is_completed() {
    let app = TestApp::spawn().await;
    let member = app.create_named_member("하늘산책").await;
    app.create_catalog()
        .await
        .create_published_collab("하늘 러너")
        .await;
    member
        .create_post_with(json!({ "caption": "하늘색 코트" }))
        .await;
    member
        .create_listing_with(json!({ "title": "하늘 러너" }))
        .await;

    for result_type in ["collabs", "posts", "listings", "users"] {
        assert_eq!(
            search_items(&member, result_type, "하ㄴ").await.len(),
            1,
            "{result_type}"
        );
    }
}

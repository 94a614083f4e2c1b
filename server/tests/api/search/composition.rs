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

#[tokio::test]
async fn the_most_frequent_completion_is_chosen() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    for name in ["하나 공방", "하늘 공방", "하늘 상회"] {
        app.create_brand(name).await;
    }

    let items = search_items(&member, "brands", "하ㄴ").await;

    let mut names = collect_strings(&items, "name");
    names.sort();
    assert_eq!(names, ["하늘 공방", "하늘 상회"]);
}

#[tokio::test]
async fn a_completion_occurs_together_with_the_earlier_words() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    for name in ["하나 공방", "하나 상회", "Studio 하늘"] {
        app.create_brand(name).await;
    }

    let items = search_items(&member, "brands", "studio 하ㄴ").await;

    assert_eq!(collect_strings(&items, "name"), ["Studio 하늘"]);
}

#[tokio::test]
async fn the_records_of_a_blocked_member_supply_no_completion() {
    let app = TestApp::spawn().await;
    let viewer = app.create_member().await;
    let blocked = app.create_named_member("하나").await;
    let visible = app.create_named_member("하늘").await;
    for author in [&blocked, &blocked, &visible] {
        author
            .create_post_with(json!({ "caption": author.nickname }))
            .await;
        author
            .create_listing_with(json!({ "title": author.nickname }))
            .await;
    }

    viewer.block_user(&blocked).await;

    for (result_type, field) in [
        ("posts", "caption"),
        ("listings", "title"),
        ("users", "nickname"),
    ] {
        let items = search_items(&viewer, result_type, "하ㄴ").await;
        assert_eq!(collect_strings(&items, field), ["하늘"], "{result_type}");
    }
}

#[tokio::test]
async fn the_results_of_a_completion_are_paginated() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    for number in 1..=25 {
        app.create_brand(&format!("하늘 {number}")).await;
    }

    let items = member.list_all_items("/search/brands?q=하ㄴ").await;

    assert_eq!(items.len(), 25);
}

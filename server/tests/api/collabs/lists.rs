use crate::support::*;

async fn list_titles(user: &TestUser, query: &str) -> Vec<String> {
    let response = user.get(format!("/collabs?{query}")).await;
    collect_strings(&response.expect_items(), "title")
}

#[tokio::test]
async fn lists_only_published_collabs_newest_first() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    catalog.create_published_collab("Older").await;
    catalog.create_published_collab("Newer").await;
    catalog.create_draft(json!({})).await;
    catalog
        .schedule_collab(catalog.create_draft(json!({})).await)
        .await;

    assert_eq!(list_titles(&catalog.manager, "").await, ["Newer", "Older"]);
}

#[tokio::test]
async fn publishing_between_pages_repeats_and_skips_nothing() {
    let app = TestApp::spawn().await;
    let (member, catalog) = (app.create_member().await, app.create_catalog().await);
    for number in 1..=45 {
        catalog.create_published_collab(&number.to_string()).await;
    }
    let cursor = member
        .get("/collabs")
        .await
        .expect_status(200)
        .get_string("nextCursor");
    catalog.create_published_collab("46").await;
    catalog.create_published_collab("47").await;

    let titles = list_titles(&member, &format!("page={cursor}")).await;

    assert_eq!(
        titles.join(" "),
        "25 24 23 22 21 20 19 18 17 16 15 14 13 12 11 10 9 8 7 6"
    );
}

#[tokio::test]
async fn concurrent_viewers_each_get_their_own_likes() {
    let app = TestApp::spawn().await;
    let id = app
        .create_catalog()
        .await
        .create_published_collab("Runner")
        .await;
    let viewers = [app.create_member().await, app.create_member().await];
    viewers[0].like_target("collab", id).await;

    let responses =
        send_concurrently((0..40).map(|index| viewers[index % 2].get("/collabs"))).await;

    for (index, response) in responses.iter().enumerate() {
        assert_eq!(response.expect_items()[0]["isLiked"], index % 2 == 0);
    }
}

#[tokio::test]
async fn filters_by_brand() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let ridge_id = app.create_brand("Ridge Unit").await;
    let trail = json!({ "title": "Summit Trail", "partnerIds": [catalog.brand_id, ridge_id] });
    catalog
        .publish_collab(catalog.create_draft(trail).await)
        .await;
    catalog.create_published_collab("Runner").await;

    let titles = list_titles(&catalog.manager, &format!("brandId={ridge_id}")).await;

    assert_eq!(titles, ["Summit Trail"]);
}

#[tokio::test]
async fn filters_by_category() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let bags_id = app.get_category_id("Bags").await;
    let tote = json!({ "title": "Tote", "categoryId": bags_id });
    catalog
        .publish_collab(catalog.create_draft(tote).await)
        .await;
    catalog.create_published_collab("Runner").await;

    let titles = list_titles(&catalog.manager, &format!("categoryId={bags_id}")).await;

    assert_eq!(titles, ["Tote"]);
}

#[tokio::test]
async fn search_combines_words_of_the_title_partners_and_category() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    catalog.create_published_collab("Tiger High").await;
    catalog.create_published_collab("Moon Runner").await;

    let titles = list_titles(&catalog.manager, "q=sneaker JOGAK tiger").await;

    assert_eq!(titles, ["Tiger High"]);
}

#[tokio::test]
async fn search_finds_a_title_in_decomposed_hangul() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    catalog
        .create_published_collab("\u{1102}\u{1161}\u{110B}\u{1175}\u{110F}\u{1175}")
        .await;

    assert_eq!(list_titles(&catalog.manager, "q=나이키").await, ["나이키"]);
}

#[tokio::test]
async fn search_follows_a_partners_new_name_and_aliases() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let manager = &catalog.manager;
    catalog.create_published_collab("Runner").await;
    let changes = json!({ "name": "Sky Sports", "aliases": ["하늘"] });

    manager
        .patch(format!("/brands/{}", catalog.brand_id), changes)
        .await
        .expect_status(200);

    assert_eq!(list_titles(manager, "q=sky 하늘").await, ["Runner"]);
    assert!(list_titles(manager, "q=hanul").await.is_empty());
}

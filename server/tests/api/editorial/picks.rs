use super::Fixture;
use crate::support::*;

#[tokio::test]
async fn an_empty_database_has_empty_picks() {
    let app = TestApp::spawn().await;
    app.run_periodic_task("compute_rising").await;

    let response = app.create_member().await.get("/picks").await;

    assert_eq!(
        response.expect_status(200),
        json!({ "sections": [], "articles": [] })
    );
}

#[tokio::test]
async fn a_banner_targets_a_collab_an_event_or_an_article() {
    let fixture = Fixture::spawn().await;
    let event = fixture
        .catalog
        .manager
        .create_published_event(json!({ "title": "Raffle" }))
        .await;
    let banners = json!([
        { "articleId": fixture.create_published_article(json!({ "title": "Story" })).await },
        { "eventId": event.id },
        { "collabId": fixture.create_collab("Runner").await },
    ]);

    fixture.create_section("banner", banners).await;

    assert_eq!(
        fixture.list_item_titles().await,
        ["Story", "Raffle", "Runner"]
    );
}

#[tokio::test]
async fn a_banner_without_an_image_shows_its_targets() {
    let fixture = Fixture::spawn().await;
    let collab_id = fixture.create_collab("Runner").await;
    let image_url = fixture.editor.upload_image().await;
    let banners =
        json!([{ "collabId": collab_id }, { "collabId": collab_id, "imageUrl": image_url }]);

    fixture.create_section("banner", banners).await;

    let items = fixture.list_items().await;
    assert_eq!(items[0]["image"]["url"], fixture.catalog.image_url);
    assert_eq!(items[1]["image"]["url"], image_url);
}

#[tokio::test]
async fn a_banner_shows_only_during_its_period() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_collab("Runner").await;
    let (past, future) = (format_time_in_hours(-1), format_time_in_hours(1));
    let banners = json!([
        { "collabId": id, "title": "Expired", "endsAt": past },
        { "collabId": id, "title": "Current", "startsAt": past, "endsAt": future },
        { "collabId": id, "title": "Scheduled", "startsAt": future },
    ]);

    fixture.create_section("banner", banners).await;

    assert_eq!(fixture.list_item_titles().await, ["Current"]);
}

#[tokio::test]
async fn a_section_whose_banners_have_expired_is_omitted() {
    let fixture = Fixture::spawn().await;
    let collab_id = fixture.create_collab("Runner").await;

    fixture
        .create_section(
            "banner",
            json!([{ "collabId": collab_id, "endsAt": format_time_in_hours(-1) }]),
        )
        .await;

    assert!(fixture.list_sections().await.is_empty());
}

#[tokio::test]
async fn a_banner_disappears_with_its_target() {
    let fixture = Fixture::spawn().await;
    let collab_id = fixture.create_collab("Runner").await;
    let article_id = fixture.create_published_article(json!({})).await;
    let event = fixture
        .catalog
        .manager
        .create_published_event(json!({}))
        .await;
    let banners =
        json!([{ "collabId": collab_id }, { "articleId": article_id }, { "eventId": event.id }]);
    fixture.create_section("banner", banners).await;

    fixture.catalog.unpublish_collab(collab_id).await;
    fixture.unpublish_article(article_id).await;
    event.cancel().await;

    assert!(fixture.list_items().await.is_empty());
}

#[tokio::test]
async fn a_deal_has_its_percentage_and_the_original_price() {
    let fixture = Fixture::spawn().await;
    let collab_id = fixture.create_collab("Runner").await;

    fixture
        .create_section(
            "discount",
            json!([{ "collabId": collab_id, "discountPct": 30 }]),
        )
        .await;

    let items = fixture.list_items().await;
    assert_eq!(items[0]["discountPct"], 30);
    assert_eq!(items[0]["collab"]["priceKrw"], 219_000);
}

#[tokio::test]
async fn a_deal_disappears_when_its_collab_loses_its_price() {
    let fixture = Fixture::spawn().await;
    let collab_id = fixture.create_collab("Runner").await;
    fixture
        .create_section(
            "discount",
            json!([{ "collabId": collab_id, "discountPct": 30 }]),
        )
        .await;

    fixture
        .catalog
        .update_collab(collab_id, json!({ "priceKrw": null }))
        .await;

    assert!(fixture.list_items().await.is_empty());
}

#[tokio::test]
async fn a_collab_has_its_highest_live_discount() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_collab("Runner").await;
    let deals = [
        json!({ "collabId": id, "discountPct": 10 }),
        json!({ "collabId": id, "discountPct": 20 }),
        json!({ "collabId": id, "discountPct": 30, "endsAt": format_time_in_hours(-1) }),
        json!({ "collabId": id, "discountPct": 40, "startsAt": format_time_in_hours(1) }),
    ];

    for deal in deals {
        fixture.create_section("discount", json!([deal])).await;
    }

    assert_eq!(fixture.member.get_collab(id).await["discountPct"], 20);
}

#[tokio::test]
async fn a_collab_has_no_discount_from_an_inactive_section() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_collab("Runner").await;
    let deals = json!([{ "collabId": id, "discountPct": 30 }]);
    let section_id = fixture.create_section("discount", deals).await;

    let path = format!("/picks/sections/{section_id}");
    let request = fixture.editor.patch(path, json!({ "active": false }));
    request.await.expect_status(200);

    let collab = fixture.member.get_collab(id).await;
    assert_eq!(collab["discountPct"], Value::Null);
}

#[tokio::test]
async fn picks_has_ten_items_of_a_section_and_the_section_has_all() {
    let fixture = Fixture::spawn().await;
    let banners = vec![json!({ "collabId": fixture.create_collab("Runner").await }); 12];
    let id = fixture.create_section("banner", banners.into()).await;

    let section = fixture.member.get(format!("/picks/sections/{id}")).await;

    assert_eq!(fixture.list_items().await.len(), 10);
    assert_eq!(section.expect_items().len(), 12);
}

#[tokio::test]
async fn picks_has_the_latest_published_articles() {
    let fixture = Fixture::spawn().await;
    fixture
        .create_published_article(json!({ "title": "Older" }))
        .await;
    fixture
        .create_published_article(json!({ "title": "Newer" }))
        .await;
    fixture.create_draft(json!({ "title": "Draft" })).await;

    let picks = fixture.member.get("/picks").await.expect_status(200);

    assert_eq!(
        collect_strings(picks["articles"].as_array().unwrap(), "title"),
        ["Newer", "Older"]
    );
}

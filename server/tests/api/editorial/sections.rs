use sqlx::Executor;

use super::Fixture;
use crate::support::*;

fn update_section(fixture: &Fixture, id: Uuid, changes: Value) -> TestRequest {
    fixture
        .editor
        .patch(format!("/picks/sections/{id}"), changes)
}

async fn create_rail_then_banner(fixture: &Fixture) {
    let items = json!([{ "collabId": fixture.create_collab("Runner").await }]);
    fixture.create_section("category", items.clone()).await;
    fixture.create_section("banner", items).await;
}

#[tokio::test]
async fn an_invalid_item_is_refused_with_its_field_and_cause() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_collab("Runner").await;
    let draft_id = fixture.catalog.create_draft(json!({})).await;
    let unpriced_id = fixture
        .catalog
        .create_draft(json!({ "priceKrw": null }))
        .await;
    fixture.catalog.publish_collab(unpriced_id).await;
    let article_id = fixture.create_draft(json!({})).await;
    let time = format_time_in_hours(1);
    let out_of_range = "Enter a whole number from 1 to 99.";
    let one_target = "Choose one collab, event or article.";
    let unknown_target = "This doesn't exist or isn't published.";

    for (kind, item, field, expected_message) in [
        (
            "discount",
            json!({ "collabId": id, "discountPct": 0 }),
            "discountPct",
            out_of_range,
        ),
        (
            "discount",
            json!({ "collabId": id, "discountPct": 100 }),
            "discountPct",
            out_of_range,
        ),
        (
            "discount",
            json!({ "collabId": id }),
            "discountPct",
            "Enter the discount.",
        ),
        (
            "discount",
            json!({ "collabId": unpriced_id, "discountPct": 10 }),
            "discountPct",
            "This collab has no price, so it can't be discounted.",
        ),
        (
            "category",
            json!({ "collabId": id, "discountPct": 10 }),
            "discountPct",
            "Only a discount section can have discounts.",
        ),
        (
            "category",
            json!({ "articleId": article_id }),
            "collabId",
            "Choose a collab.",
        ),
        (
            "category",
            json!({ "collabId": draft_id }),
            "collabId",
            unknown_target,
        ),
        (
            "banner",
            json!({ "eventId": id }),
            "eventId",
            unknown_target,
        ),
        (
            "banner",
            json!({ "articleId": id }),
            "articleId",
            unknown_target,
        ),
        ("banner", json!({}), "collabId", one_target),
        (
            "banner",
            json!({ "collabId": id, "articleId": article_id }),
            "collabId",
            one_target,
        ),
        (
            "banner",
            json!({ "collabId": id, "startsAt": time, "endsAt": time }),
            "endsAt",
            "The end must be after the start.",
        ),
    ] {
        let response = fixture.post_section(kind, json!([item])).await;
        assert_eq!(
            response.expect_field_error(&format!("items.0.{field}")),
            expected_message
        );
    }
}

#[tokio::test]
async fn a_rail_lists_a_collab_once() {
    let fixture = Fixture::spawn().await;
    let item = json!({ "collabId": fixture.create_collab("Runner").await });

    let response = fixture.post_section("category", json!([item, item])).await;

    assert_eq!(
        response.expect_field_error("items.1.collabId"),
        "This collab is already in the section."
    );
}

#[tokio::test]
async fn members_see_items_in_the_editors_order() {
    let fixture = Fixture::spawn().await;
    let first = json!({ "collabId": fixture.create_collab("First").await });
    let second = json!({ "collabId": fixture.create_collab("Second").await });
    let id = fixture
        .create_section("category", json!([first, second]))
        .await;

    update_section(&fixture, id, json!({ "items": [second, first] }))
        .await
        .expect_status(200);

    assert_eq!(fixture.list_item_titles().await, ["Second", "First"]);
}

#[tokio::test]
async fn a_new_banner_section_is_inserted_first() {
    let fixture = Fixture::spawn().await;

    create_rail_then_banner(&fixture).await;

    assert_eq!(
        collect_strings(&fixture.list_sections().await, "kind"),
        ["banner", "category"]
    );
}

#[tokio::test]
async fn members_see_sections_in_the_editors_order() {
    let fixture = Fixture::spawn().await;
    create_rail_then_banner(&fixture).await;
    let mut ids = collect_ids(
        &fixture
            .editor
            .get("/studio/picks/sections")
            .await
            .expect_items(),
    );
    ids.reverse();

    fixture
        .editor
        .put("/picks/sections/order", json!({ "sectionIds": ids }))
        .await
        .expect_status(204);

    assert_eq!(
        collect_strings(&fixture.list_sections().await, "kind"),
        ["category", "banner"]
    );
}

#[tokio::test]
async fn an_order_that_omits_a_section_is_refused() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_section("category", json!([])).await;

    let response = fixture
        .editor
        .put("/picks/sections/order", json!({ "sectionIds": [id] }))
        .await;

    response.expect_error(409, "section_order_outdated");
}

#[tokio::test]
async fn an_inactive_section_shows_only_in_the_preview() {
    let fixture = Fixture::spawn().await;
    let items = json!([{ "collabId": fixture.create_collab("Runner").await }]);
    let id = fixture.create_section("category", items).await;

    update_section(&fixture, id, json!({ "active": false }))
        .await
        .expect_status(200);

    let preview = fixture
        .editor
        .get("/studio/picks/preview")
        .await
        .expect_status(200);
    assert_eq!(preview["sections"][0].get_id(), id);
    assert!(fixture.list_sections().await.is_empty());
    fixture
        .member
        .get(format!("/picks/sections/{id}"))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn a_save_over_a_newer_version_is_refused_and_changes_nothing() {
    let fixture = Fixture::spawn().await;
    let items = json!([{ "collabId": fixture.create_collab("Runner").await }]);
    let id = fixture.create_section("category", items).await;
    update_section(&fixture, id, json!({ "version": 1, "title": "First" }))
        .await
        .expect_status(200);

    let response = update_section(&fixture, id, json!({ "version": 1, "title": "Second" })).await;

    response.expect_error(409, "version_conflict");
    assert_eq!(
        collect_strings(&fixture.list_sections().await, "title"),
        ["First"]
    );
}

#[tokio::test]
async fn a_thirty_first_section_is_refused() {
    let fixture = Fixture::spawn().await;
    fixture.app.execute_sql("INSERT INTO picks_sections (kind, title, position) SELECT 'category', 'Tops', generate_series(2, 30)").await;

    fixture
        .post_section("category", json!([]))
        .await
        .expect_error(409, "too_many_sections");
}

#[tokio::test]
async fn picks_omits_a_deleted_section() {
    let fixture = Fixture::spawn().await;
    let items = json!([{ "collabId": fixture.create_collab("Runner").await }]);
    let id = fixture.create_section("category", items).await;

    fixture
        .editor
        .delete(format!("/picks/sections/{id}"))
        .await
        .expect_status(204);

    assert!(fixture.list_sections().await.is_empty());
}

#[tokio::test]
async fn a_rising_section_refuses_items() {
    let fixture = Fixture::spawn().await;
    let items = json!([{ "collabId": fixture.create_collab("Runner").await }]);

    let response = fixture.post_section("rising", items).await;

    assert_eq!(
        response.expect_field_error("items"),
        "Rising is ranked automatically, so it takes no items."
    );
}

#[tokio::test]
async fn a_refused_item_keeps_the_stored_items() {
    let fixture = Fixture::spawn().await;
    let items = json!([{ "collabId": fixture.create_collab("Runner").await }]);
    let id = fixture.create_section("category", items).await;

    let changes = json!({ "items": [{ "collabId": Uuid::new_v4() }] });
    update_section(&fixture, id, changes)
        .await
        .expect_status(422);

    assert_eq!(fixture.list_item_titles().await, ["Runner"]);
}

#[tokio::test]
async fn one_of_five_concurrent_saves_succeeds() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_section("category", json!([])).await;
    let saves =
        (0..5).map(|_| update_section(&fixture, id, json!({ "version": 1, "title": "Mine" })));

    let responses = send_concurrently(saves).await;

    assert_eq!(sort_statuses(&responses), [200, 409, 409, 409, 409]);
}

#[tokio::test]
async fn a_retried_create_leaves_one_section() {
    let fixture = Fixture::spawn().await;

    for _ in 0..2 {
        let request = fixture.post_section("category", json!([]));
        request
            .header("Idempotency-Key", "first")
            .await
            .expect_status(201);
    }

    assert_eq!(
        fixture
            .app
            .count_rows("picks_sections WHERE kind = 'category'")
            .await,
        1
    );
}

#[tokio::test]
async fn a_save_concurrent_with_the_deletion_of_its_article_is_a_field_error() {
    let fixture = Fixture::spawn().await;
    let items = json!([{ "articleId": fixture.create_draft(json!({})).await }]);
    let id = fixture.create_section("banner", items.clone()).await;
    // A deletion locks the article, and then cascades to its items.
    let mut deletion = fixture.app.pool.begin().await.unwrap();
    deletion
        .execute("SELECT FROM articles FOR UPDATE")
        .await
        .unwrap();
    let save = tokio::spawn(update_section(&fixture, id, json!({ "items": items })).into_future());
    fixture
        .app
        .wait_for_row(
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        )
        .await;

    deletion.execute("DELETE FROM articles").await.unwrap();
    deletion.commit().await.unwrap();

    assert_eq!(
        save.await.unwrap().expect_field_error("items.0.articleId"),
        "This doesn't exist or isn't published."
    );
}

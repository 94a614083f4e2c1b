use super::Fixture;
use crate::support::*;

#[tokio::test]
async fn a_member_reads_every_block_type_in_order() {
    let fixture = Fixture::spawn().await;
    let collab_id = fixture.create_collab("Runner").await;
    let image_url = fixture.editor.upload_image().await;
    let blocks = json!([
        { "type": "heading", "text": "Ends" },
        { "type": "paragraph", "text": " Look up. " },
        { "type": "quote", "text": "One green." },
        { "type": "tip", "text": "Repeat a color." },
        { "type": "image", "imageUrl": image_url, "caption": "Eaves" },
        { "type": "collab", "collabId": collab_id },
    ]);
    let id = fixture
        .create_published_article(json!({ "blocks": blocks }))
        .await;

    let blocks = &fixture.get_article(id).await.expect_status(200)["blocks"];

    assert_eq!(blocks[0], json!({ "type": "heading", "text": "Ends" }));
    assert_eq!(
        blocks[1],
        json!({ "type": "paragraph", "text": "Look up." })
    );
    assert_eq!(
        blocks[2],
        json!({ "type": "quote", "text": "One green.", "attribution": "" })
    );
    assert_eq!(
        blocks[3],
        json!({ "type": "tip", "text": "Repeat a color." })
    );
    assert_eq!(blocks[4]["image"]["url"], image_url);
    assert_eq!(blocks[4]["caption"], "Eaves");
    assert_eq!(blocks[5]["collab"]["title"], "Runner");
}

#[tokio::test]
async fn reading_time_is_200_words_a_minute_rounded_up() {
    let fixture = Fixture::spawn().await;
    let blocks = json!([{ "type": "paragraph", "text": "word ".repeat(401) }]);
    let id = fixture
        .create_published_article(json!({ "blocks": blocks }))
        .await;

    assert_eq!(fixture.get_article(id).await.body["readingMinutes"], 3);
}

fn build_longest_korean_article() -> Value {
    let paragraph = json!({ "type": "paragraph", "text": "가".repeat(3000) });
    json!({ "title": "Ink", "blocks": vec![paragraph; 60] })
}

#[tokio::test]
async fn the_longest_korean_article_can_be_created() {
    let fixture = Fixture::spawn().await;

    let response = fixture
        .editor
        .post("/articles", build_longest_korean_article())
        .await;

    response.expect_status(201);
}

#[tokio::test]
async fn an_article_can_be_edited_to_the_longest_korean_text() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_published_article(json!({})).await;

    let response = fixture
        .editor
        .patch(format!("/articles/{id}"), build_longest_korean_article())
        .await;

    response.expect_status(200);
}

#[tokio::test]
async fn a_block_that_is_too_long_is_named_by_its_index() {
    let fixture = Fixture::spawn().await;
    let blocks =
        json!([{ "type": "tip", "text": "Fine" }, { "type": "heading", "text": "가".repeat(101) }]);

    let response = fixture
        .editor
        .post("/articles", json!({ "title": "Ink", "blocks": blocks }))
        .await;

    assert_eq!(
        response.expect_field_error("blocks.1"),
        "Enter at most 100 characters."
    );
}

#[tokio::test]
async fn an_article_cannot_link_a_draft_collab() {
    let fixture = Fixture::spawn().await;
    let collab_id = fixture.catalog.create_draft(json!({})).await;
    let article = json!({ "title": "Ink", "linkedCollabIds": [collab_id] });

    let response = fixture.editor.post("/articles", article).await;

    assert_eq!(
        response.expect_field_error("linkedCollabIds"),
        "One of these collabs doesn't exist or isn't published."
    );
}

#[tokio::test]
async fn an_unpublished_collab_disappears_from_its_articles() {
    let fixture = Fixture::spawn().await;
    let collab_id = fixture.create_collab("Runner").await;
    let blocks = json!([{ "type": "collab", "collabId": collab_id }]);
    let id = fixture
        .create_published_article(json!({ "blocks": blocks, "linkedCollabIds": [collab_id] }))
        .await;

    fixture.catalog.unpublish_collab(collab_id).await;

    let article = fixture.get_article(id).await.expect_status(200);
    assert_eq!(article["linkedCollabs"], json!([]));
    assert_eq!(article["blocks"][0]["collab"], Value::Null);
}

#[tokio::test]
async fn a_collab_lists_the_articles_that_link_or_embed_it() {
    let fixture = Fixture::spawn().await;
    let collab_id = fixture.create_collab("Runner").await;
    for article in [
        json!({ "title": "Linked", "linkedCollabIds": [collab_id] }),
        json!({ "title": "Embedded", "blocks": [{ "type": "collab", "collabId": collab_id }] }),
        json!({ "title": "Unrelated" }),
    ] {
        fixture.create_published_article(article).await;
    }

    let response = fixture
        .member
        .get(format!("/articles?collabId={collab_id}"))
        .await;

    assert_eq!(
        collect_strings(&response.expect_items(), "title"),
        ["Embedded", "Linked"]
    );
}

#[tokio::test]
async fn a_like_counts_on_the_article() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_published_article(json!({})).await;

    fixture.member.like_target("article", id).await;

    let article = fixture.get_article(id).await.expect_status(200);
    assert_eq!(article["likeCount"], 1);
    assert_eq!(article["isLiked"], true);
}

#[tokio::test]
async fn a_save_over_a_newer_version_is_refused_and_changes_nothing() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_published_article(json!({})).await;
    let version = &fixture.get_article(id).await.body["version"];
    let other_editor = fixture.app.create_editor().await;
    let first_save = json!({ "version": version, "title": "First" });
    other_editor
        .patch(format!("/articles/{id}"), first_save)
        .await
        .expect_status(200);

    let response = fixture
        .update_article(id, json!({ "version": version, "title": "Second" }))
        .await;

    response.expect_error(409, "version_conflict");
    assert_eq!(fixture.get_article(id).await.body["title"], "First");
}

#[tokio::test]
async fn one_of_five_concurrent_saves_succeeds() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_draft(json!({})).await;
    let saves =
        (0..5).map(|_| fixture.update_article(id, json!({ "version": 1, "title": "Mine" })));

    let responses = send_concurrently(saves).await;

    assert_eq!(sort_statuses(&responses), [200, 409, 409, 409, 409]);
}

#[tokio::test]
async fn another_editor_can_save_an_article_with_its_existing_images() {
    let fixture = Fixture::spawn().await;
    let image_url = fixture.editor.upload_image().await;
    let fields =
        json!({ "coverUrl": image_url, "blocks": [{ "type": "image", "imageUrl": image_url }] });
    let id = fixture.create_draft(fields.clone()).await;
    let other_editor = fixture.app.create_editor().await;

    let response = other_editor.patch(format!("/articles/{id}"), fields).await;

    assert_eq!(response.expect_status(200)["cover"]["url"], image_url);
}

#[tokio::test]
async fn deleting_a_draft_releases_its_images() {
    let fixture = Fixture::spawn().await;
    let blocks = json!([{ "type": "image", "imageUrl": fixture.editor.upload_image().await }]);
    let id = fixture.create_draft(json!({ "blocks": blocks })).await;

    fixture
        .editor
        .delete(format!("/articles/{id}"))
        .await
        .expect_status(204);

    assert_eq!(fixture.app.count_rows("image_attachments").await, 0);
}

#[tokio::test]
async fn a_retried_create_leaves_one_draft() {
    let fixture = Fixture::spawn().await;

    for _ in 0..2 {
        let request = fixture.editor.post("/articles", json!({ "title": "Ink" }));
        request
            .header("Idempotency-Key", "first")
            .await
            .expect_status(201);
    }

    assert_eq!(fixture.app.count_rows("articles").await, 1);
}

#[tokio::test]
async fn an_edit_keeps_absent_fields() {
    let fixture = Fixture::spawn().await;
    let fields =
        json!({ "subtitle": "Eaves", "linkedCollabIds": [fixture.create_collab("Runner").await] });
    let id = fixture.create_published_article(fields).await;
    let article = fixture.get_article(id).await.expect_status(200);

    let response = fixture.update_article(id, json!({ "title": "Ink" })).await;

    assert_eq!(
        response.expect_status(200),
        merge_fields(article, json!({ "title": "Ink", "version": 3 }))
    );
}

#[tokio::test]
async fn an_article_links_a_collab_once() {
    let fixture = Fixture::spawn().await;
    let collab_id = fixture.create_collab("Runner").await;
    let article = json!({ "title": "Ink", "linkedCollabIds": [collab_id, collab_id] });

    let response = fixture.editor.post("/articles", article).await;

    assert_eq!(
        response.expect_field_error("linkedCollabIds"),
        "List each collab once."
    );
}

#[tokio::test]
async fn an_article_stays_editable_after_its_collab_is_unpublished() {
    let fixture = Fixture::spawn().await;
    let collab_id = fixture.create_collab("Runner").await;
    let fields = json!({ "blocks": [{ "type": "collab", "collabId": collab_id }], "linkedCollabIds": [collab_id] });
    let id = fixture.create_draft(fields.clone()).await;
    fixture.catalog.unpublish_collab(collab_id).await;

    let response = fixture.update_article(id, fields).await;

    assert_eq!(
        response.expect_status(200)["linkedCollabIds"],
        json!([collab_id])
    );
}

#[tokio::test]
async fn a_block_cannot_hold_another_members_upload() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_draft(json!({})).await;
    let blocks = json!([{ "type": "image", "imageUrl": fixture.member.upload_image().await }]);

    let response = fixture
        .update_article(id, json!({ "blocks": blocks }))
        .await;

    response.expect_field_error("blocks");
}

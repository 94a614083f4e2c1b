use super::Fixture;
use crate::support::*;

fn schedule_article(fixture: &Fixture, id: Uuid) -> TestRequest {
    fixture.publish_article(id, json!({ "publishAt": format_time_in_hours(2) }))
}

#[tokio::test]
async fn only_editors_see_a_draft() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_draft(json!({})).await;

    fixture
        .editor
        .get(format!("/articles/{id}"))
        .await
        .expect_status(200);
    fixture.get_article(id).await.expect_error(404, "not_found");
    fixture
        .app
        .anonymous
        .get(format!("/share/article/{id}"))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn the_list_omits_drafts_and_scheduled_articles() {
    let fixture = Fixture::spawn().await;
    fixture.create_draft(json!({ "title": "Draft" })).await;
    let scheduled_id = fixture.create_draft(json!({ "title": "Scheduled" })).await;
    schedule_article(&fixture, scheduled_id)
        .await
        .expect_status(200);
    fixture
        .create_published_article(json!({ "title": "Live" }))
        .await;

    let articles = fixture.member.get("/articles").await.expect_items();

    assert_eq!(collect_strings(&articles, "title"), ["Live"]);
}

#[tokio::test]
async fn a_scheduled_article_appears_at_its_publication_time() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_draft(json!({})).await;
    schedule_article(&fixture, id).await.expect_status(200);
    fixture.get_article(id).await.expect_status(404);

    fixture
        .app
        .execute_sql("UPDATE articles SET published_at = published_at - interval '3 hours'")
        .await;

    assert_eq!(fixture.get_article(id).await.body["status"], "published");
}

#[tokio::test]
async fn a_time_in_the_past_cannot_be_scheduled() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_draft(json!({})).await;

    let response = fixture
        .publish_article(id, json!({ "publishAt": format_time_in_hours(-1) }))
        .await;

    assert_eq!(
        response.expect_field_error("publishAt"),
        "Choose a time in the future."
    );
}

#[tokio::test]
async fn a_published_article_cannot_be_scheduled() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_published_article(json!({})).await;

    schedule_article(&fixture, id)
        .await
        .expect_error(409, "article_already_published");
}

#[tokio::test]
async fn publishing_needs_a_cover() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_draft(json!({ "coverUrl": null })).await;

    let response = fixture.publish_article(id, json!({})).await;

    assert_eq!(
        response.expect_field_error("coverUrl"),
        "An article needs a cover to be published."
    );
}

#[tokio::test]
async fn a_published_article_cannot_lose_its_body() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_published_article(json!({})).await;

    let response = fixture.update_article(id, json!({ "blocks": [] })).await;

    assert_eq!(
        response.expect_field_error("blocks"),
        "An article needs a body to be published."
    );
}

#[tokio::test]
async fn publishing_an_outdated_version_is_refused() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_draft(json!({})).await;
    fixture
        .update_article(id, json!({ "title": "Newer" }))
        .await
        .expect_status(200);

    let response = fixture.publish_article(id, json!({ "version": 1 })).await;

    response.expect_error(409, "version_conflict");
}

#[tokio::test]
async fn unpublishing_hides_the_article() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_published_article(json!({})).await;

    fixture.unpublish_article(id).await;

    fixture.get_article(id).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn a_published_article_cannot_be_deleted() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_published_article(json!({})).await;

    fixture
        .editor
        .delete(format!("/articles/{id}"))
        .await
        .expect_error(409, "article_not_draft");
}

#[tokio::test]
async fn studio_filters_articles_by_status() {
    let fixture = Fixture::spawn().await;
    fixture.create_draft(json!({ "title": "Draft" })).await;
    fixture
        .create_published_article(json!({ "title": "Live" }))
        .await;

    let articles = fixture
        .editor
        .get("/studio/articles?status=draft")
        .await
        .expect_items();

    assert_eq!(collect_strings(&articles, "title"), ["Draft"]);
}

#[tokio::test]
async fn the_share_page_previews_the_article_and_opens_the_app() {
    let fixture = Fixture::spawn().await;
    let id = fixture.create_published_article(json!({})).await;
    let share_url = fixture.get_article(id).await.body.get_string("shareUrl");

    let html = fixture.app.anonymous.get(share_url).await.get_text();

    assert!(html.contains(r#"og:title" content="Seoul motifs""#));
    assert!(html.contains(&format!(r#"href="twofold://articles/{id}""#)));
}

#[tokio::test]
async fn pages_neither_repeat_nor_skip_articles_with_equal_times() {
    let fixture = Fixture::spawn().await;
    fixture.create_published_article(json!({})).await;
    let sql = "INSERT INTO articles (title, cover_id, blocks, published_at)
               SELECT title, cover_id, blocks, published_at FROM articles, generate_series(1, 24)";
    fixture.app.execute_sql(sql).await;

    let ids = collect_ids(&fixture.member.list_all_items("/articles").await);

    assert_eq!(ids.len(), 25);
    assert!(ids.is_sorted_by(|first, second| first > second));
}

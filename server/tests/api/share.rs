use crate::support::*;

#[tokio::test]
async fn a_collab_page_has_a_link_preview_and_opens_the_app() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let id = catalog.create_published_collab("Runner").await;
    let share_url = catalog.manager.get_collab(id).await.get_string("shareUrl");

    let html = app.anonymous.get(share_url).await.get_text();

    assert!(html.contains(r#"og:title" content="Runner""#));
    assert!(html.contains(r#"og:description" content="Hanul Athletic × Jogak Studio""#));
    assert!(html.contains(&format!(r#"og:image" content="{}""#, catalog.image_url)));
    assert!(html.contains(&format!(r#"href="twofold://collabs/{id}""#)));
}

#[tokio::test]
async fn a_brand_page_uses_the_visitors_language() {
    let app = TestApp::spawn().await;
    let id = app.create_brand("Ridge Unit").await;

    let request = app.anonymous.get(format!("/share/brand/{id}"));
    let html = request.header("Accept-Language", "ko").await.get_text();

    assert!(html.contains("<h1>Ridge Unit</h1>"));
    assert!(html.contains("Twofold 앱에서 보기"));
}

#[tokio::test]
async fn a_title_is_never_markup() {
    let app = TestApp::spawn().await;
    let id = app.create_brand(r#""><b>Ridge"#).await;

    let html = app
        .anonymous
        .get(format!("/share/brand/{id}"))
        .await
        .get_text();

    assert!(html.contains("<h1>&#34;&#62;&#60;b&#62;Ridge</h1>"));
    assert!(!html.contains("<b>"));
}

#[tokio::test]
async fn a_draft_has_the_same_page_as_a_missing_collab() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let id = catalog.create_draft(json!({})).await;

    let draft = catalog.manager.get(format!("/share/collab/{id}")).await;
    let missing = app
        .anonymous
        .get(format!("/share/collab/{}", Uuid::nil()))
        .await;

    draft.expect_status(404);
    assert_eq!(draft.get_text(), missing.get_text());
}

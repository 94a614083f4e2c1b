use crate::support::*;

#[tokio::test]
async fn a_manager_creates_a_draft() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let body = catalog.build_collab(json!({ "shopUrl": "https://shop.example.com/runner" }));

    let collab = catalog
        .manager
        .post("/collabs", body)
        .await
        .expect_status(201);

    assert_eq!(collab["status"], "draft");
    assert_eq!(collab["partners"][0]["name"], "Hanul Athletic");
    assert_eq!(collab["partners"][1]["name"], "Jogak Studio");
    assert_eq!(collab["images"][0]["url"], catalog.image_url);
    assert_eq!(collab["category"]["name"], "Sneakers");
    assert_eq!(collab["shopUrl"], "https://shop.example.com/runner");
}

#[tokio::test]
async fn only_the_partners_managers_see_who_created_a_collab() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let member = app.create_member().await;

    let id = catalog.create_published_collab("Moon Runner").await;

    let managed_collab = catalog.manager.get_collab(id).await;
    assert_eq!(managed_collab["createdBy"], json!(catalog.manager.id));
    assert_eq!(member.get_collab(id).await["createdBy"], Value::Null);
}

#[tokio::test]
async fn a_retried_create_leaves_one_draft() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;

    for _ in 0..2 {
        let request = catalog
            .manager
            .post("/collabs", catalog.build_collab(json!({})));
        request
            .header("Idempotency-Key", "first")
            .await
            .expect_status(201);
    }

    assert_eq!(app.count_rows("collabs").await, 1);
}

#[tokio::test]
async fn an_invalid_field_is_named_in_the_error() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let (own_id, unknown_id) = (catalog.brand_id, Uuid::nil());
    let cases = [
        ("partnerIds", json!([own_id]), "Add at least 2."),
        ("partnerIds", json!(vec![own_id; 5]), "Add at most 4."),
        (
            "partnerIds",
            json!([own_id, own_id]),
            "List each partner once.",
        ),
        (
            "partnerIds",
            json!([own_id, unknown_id]),
            "One of these partners doesn't exist.",
        ),
        (
            "categoryId",
            json!(unknown_id),
            "This category doesn't exist.",
        ),
        ("imageUrls", json!([]), "Add at least 1."),
        (
            "shopUrl",
            json!("javascript:alert(1)"),
            "Enter a link that starts with https://.",
        ),
    ];

    for (field, value, expected_message) in cases {
        let body = catalog.build_collab(json!({ field: value }));
        let response = catalog.manager.post("/collabs", body).await;
        assert_eq!(response.expect_field_error(field), expected_message);
    }
}

#[tokio::test]
async fn refuses_another_users_image() {
    let app = TestApp::spawn().await;
    let (member, catalog) = (app.create_member().await, app.create_catalog().await);
    let body = catalog.build_collab(json!({ "imageUrls": [member.upload_image().await] }));

    let response = catalog.manager.post("/collabs", body).await;

    response.expect_field_error("imageUrls");
}

#[tokio::test]
async fn a_draft_is_invisible_outside_its_partners() {
    let app = TestApp::spawn().await;
    let id = app.create_catalog().await.create_draft(json!({})).await;
    let other_manager = app.create_manager_of("Ridge Unit").await;

    for viewer in [app.create_member().await, other_manager] {
        viewer
            .get(format!("/collabs/{id}"))
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn an_edit_clears_null_fields_and_keeps_omitted_ones() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let id = catalog.create_draft(json!({})).await;

    let collab = catalog
        .update_collab(id, json!({ "title": "Moon Runner", "priceKrw": null }))
        .await;

    assert_eq!(collab["title"], "Moon Runner");
    assert_eq!(collab["priceKrw"], Value::Null);
    assert_eq!(collab["releaseAt"], "2099-01-15T02:00:00Z");
}

#[tokio::test]
async fn a_second_manager_keeps_the_attached_images() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let id = catalog.create_draft(json!({})).await;
    let second_manager = app.create_brand_manager(catalog.brand_id).await;
    let urls = [second_manager.upload_image().await, catalog.image_url];

    let response = second_manager
        .patch(format!("/collabs/{id}"), json!({ "imageUrls": urls }))
        .await;

    let collab = response.expect_status(200);
    assert_eq!(
        collect_strings(collab["images"].as_array().unwrap(), "url"),
        urls
    );
}

#[tokio::test]
async fn deleting_a_draft_releases_its_images() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let id = catalog.create_draft(json!({})).await;

    catalog
        .manager
        .delete(format!("/collabs/{id}"))
        .await
        .expect_status(204);

    assert_eq!(app.count_rows("collabs").await, 0);
    assert_eq!(app.count_rows("image_attachments").await, 0);
}

#[tokio::test]
async fn a_collab_that_was_published_cannot_be_deleted() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let id = catalog.create_published_collab("Runner").await;
    catalog.unpublish_collab(id).await;

    let response = catalog.manager.delete(format!("/collabs/{id}")).await;

    response.expect_error(409, "collab_not_draft");
}

#[tokio::test]
async fn the_managers_list_shows_every_status() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    catalog
        .unpublish_collab(catalog.create_published_collab("Tote").await)
        .await;
    catalog.create_published_collab("Runner").await;
    catalog
        .schedule_collab(catalog.create_draft(json!({})).await)
        .await;
    catalog.create_draft(json!({})).await;

    let collabs = catalog.manager.get("/studio/collabs").await.expect_items();

    assert_eq!(
        collect_strings(&collabs, "status"),
        ["draft", "scheduled", "published", "unpublished"]
    );
}

#[tokio::test]
async fn the_managers_list_filters_by_status() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    catalog.create_published_collab("Runner").await;
    let draft_id = catalog.create_draft(json!({})).await;

    let response = catalog.manager.get("/studio/collabs?status=draft").await;

    assert_eq!(collect_ids(&response.expect_items()), [draft_id]);
}

use crate::support::*;

fn detach_brand(manager: &TestUser, collab_id: Uuid) -> TestRequest {
    manager.post(format!("/collabs/{collab_id}/detach"), json!({}))
}

/// Returns the catalog, the partner's manager, and the ID of their published collab.
async fn create_partnership(app: &TestApp) -> (TestCatalog, TestUser, Uuid) {
    let catalog = app.create_catalog().await;
    let partner_manager = app.create_brand_manager(catalog.partner_id).await;
    let id = catalog.create_published_collab("Runner").await;
    (catalog, partner_manager, id)
}

#[tokio::test]
async fn the_managers_brand_must_be_a_partner() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let partner_ids = [catalog.partner_id, app.create_brand("Ridge Unit").await];
    let body = catalog.build_collab(json!({ "partnerIds": partner_ids }));

    let response = catalog.manager.post("/collabs", body).await;

    response.expect_error(403, "own_brand_required");
}

#[tokio::test]
async fn a_partners_manager_previews_a_draft() {
    let app = TestApp::spawn().await;
    let (catalog, partner_manager, _) = create_partnership(&app).await;

    let id = catalog.create_draft(json!({})).await;

    assert_eq!(partner_manager.get_collab(id).await["status"], "draft");
}

#[tokio::test]
async fn a_partners_manager_is_notified_once() {
    let app = TestApp::spawn().await;
    let (catalog, partner_manager, id) = create_partnership(&app).await;

    catalog.update_collab(id, json!({ "priceKrw": 1000 })).await;

    assert_eq!(
        partner_manager.list_notification_bodies().await,
        ["Hanul Athletic added your brand as a partner of Runner"]
    );
}

#[tokio::test]
async fn the_manager_of_a_partner_that_an_edit_adds_is_notified() {
    let app = TestApp::spawn().await;
    let (catalog, _, id) = create_partnership(&app).await;
    let added_id = app.create_brand("Ridge Unit").await;
    let added_manager = app.create_brand_manager(added_id).await;

    let partner_ids = [catalog.brand_id, catalog.partner_id, added_id];
    catalog
        .update_collab(id, json!({ "partnerIds": partner_ids }))
        .await;

    assert_eq!(
        added_manager.list_notification_bodies().await,
        ["Hanul Athletic added your brand as a partner of Runner"]
    );
}

#[tokio::test]
async fn a_partners_manager_cannot_change_the_collab() {
    let app = TestApp::spawn().await;
    let (_, partner_manager, id) = create_partnership(&app).await;

    let requests = [
        partner_manager.patch(format!("/collabs/{id}"), json!({ "title": "Ours" })),
        partner_manager.post(format!("/collabs/{id}/publish"), json!({})),
        partner_manager.post(format!("/collabs/{id}/unpublish"), json!({})),
        partner_manager.delete(format!("/collabs/{id}")),
    ];

    for response in send_concurrently(requests).await {
        response.expect_error(403, "not_collab_owner");
    }
}

#[tokio::test]
async fn a_collab_with_two_remaining_partners_stays_published() {
    let app = TestApp::spawn().await;
    let (catalog, partner_manager, id) = create_partnership(&app).await;
    let (owner_id, third_id) = (catalog.brand_id, app.create_brand("Ridge Unit").await);
    catalog
        .update_collab(
            id,
            json!({ "partnerIds": [owner_id, catalog.partner_id, third_id] }),
        )
        .await;

    detach_brand(&partner_manager, id).await.expect_status(204);

    let collab = catalog.manager.get_collab(id).await;
    assert_eq!(collab["status"], "published");
    assert_eq!(collab["partnerIds"], json!([owner_id, third_id]));
}

#[tokio::test]
async fn a_collab_left_with_one_partner_is_unpublished() {
    let app = TestApp::spawn().await;
    let (catalog, partner_manager, id) = create_partnership(&app).await;

    detach_brand(&partner_manager, id).await.expect_status(204);

    assert_eq!(
        catalog.manager.get_collab(id).await["status"],
        "unpublished"
    );
}

#[tokio::test]
async fn a_collab_left_with_one_partner_cannot_be_published() {
    let app = TestApp::spawn().await;
    let (catalog, partner_manager, id) = create_partnership(&app).await;

    detach_brand(&partner_manager, id).await.expect_status(204);

    let request = catalog
        .manager
        .post(format!("/collabs/{id}/publish"), json!({}));
    request.await.expect_error(409, "second_partner_required");
}

#[tokio::test]
async fn detaching_notifies_the_owners_manager() {
    let app = TestApp::spawn().await;
    let (catalog, partner_manager, id) = create_partnership(&app).await;

    detach_brand(&partner_manager, id).await.expect_status(204);

    assert_eq!(
        catalog.manager.list_notification_bodies().await,
        ["Jogak Studio is no longer a partner of Runner"]
    );
}

#[tokio::test]
async fn a_detached_brand_cannot_be_added_again() {
    let app = TestApp::spawn().await;
    let (catalog, partner_manager, id) = create_partnership(&app).await;
    detach_brand(&partner_manager, id).await.expect_status(204);
    let changes = json!({ "partnerIds": [catalog.brand_id, catalog.partner_id] });

    let response = catalog
        .manager
        .patch(format!("/collabs/{id}"), changes)
        .await;

    assert_eq!(
        response.expect_field_error("partnerIds"),
        "A partner that left this collab can't be added again."
    );
}

#[tokio::test]
async fn the_owner_cannot_detach() {
    let app = TestApp::spawn().await;
    let (catalog, _, id) = create_partnership(&app).await;

    let response = detach_brand(&catalog.manager, id).await;

    response.expect_error(409, "owner_cannot_detach");
}

#[tokio::test]
async fn an_unrelated_manager_cannot_detach() {
    let app = TestApp::spawn().await;
    let (_, _, id) = create_partnership(&app).await;
    let other_manager = app.create_manager_of("Ridge Unit").await;

    let response = detach_brand(&other_manager, id).await;

    response.expect_error(403, "own_brand_required");
}

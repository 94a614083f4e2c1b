use crate::support::*;

#[tokio::test]
async fn an_admin_creates_a_brand_with_its_profile() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;
    let logo_url = admin.upload_image().await;
    let body =
        json!({ "name": " Miro Ink ", "kind": "creator", "bio": "Ink wash", "logoUrl": logo_url });

    let brand = admin.post("/brands", body).await.expect_status(201);

    assert_eq!(brand["name"], "Miro Ink");
    assert_eq!(brand["kind"], "creator");
    assert_eq!(brand["bio"], "Ink wash");
    assert_eq!(brand["logo"]["url"], logo_url);
    assert_eq!(brand["followerCount"], 0);
}

#[tokio::test]
async fn refuses_a_name_that_differs_only_in_case_and_spacing() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;
    app.create_brand("Ridge Unit").await;

    let response = admin
        .post("/brands", json!({ "name": "RIDGEUNIT", "kind": "brand" }))
        .await;

    response.expect_error(409, "brand_name_taken");
}

#[tokio::test]
async fn a_managers_edit_clears_null_fields_and_keeps_omitted_ones() {
    let app = TestApp::spawn().await;
    let TestCatalog {
        manager,
        brand_id,
        image_url,
        ..
    } = app.create_catalog().await;
    let path = format!("/brands/{brand_id}");
    let images = json!({ "logoUrl": image_url, "coverUrl": image_url });
    manager.patch(&path, images).await.expect_status(200);

    let brand = manager
        .patch(&path, json!({ "coverUrl": null }))
        .await
        .expect_status(200);

    assert_eq!(brand["cover"], Value::Null);
    assert_eq!(brand["logo"]["url"], image_url);
}

#[tokio::test]
async fn another_brands_manager_is_refused_before_validation() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let path = format!("/brands/{}", catalog.partner_id);

    let response = catalog.manager.patch(path, json!({ "name": "" })).await;

    response.expect_error(403, "role_required");
}

#[tokio::test]
async fn lists_the_most_followed_brand_first() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;
    let member = app.create_follower(catalog.partner_id).await;

    let brands = member.get("/brands").await.expect_items();

    assert_eq!(
        collect_strings(&brands, "name"),
        ["Jogak Studio", "Hanul Athletic"]
    );
}

#[tokio::test]
async fn equal_follower_counts_paginate_without_repeats() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    app.execute_sql("INSERT INTO brands (name, kind) SELECT generate_series(1, 25), 'brand'")
        .await;

    let mut ids = collect_ids(&member.list_all_items("/brands").await);

    assert_eq!(ids.len(), 25);
    ids.sort();
    ids.dedup();
    assert_eq!(ids.len(), 25);
}

#[tokio::test]
async fn filters_by_kind() {
    let app = TestApp::spawn().await;
    let catalog = app.create_catalog().await;

    let brands = catalog
        .manager
        .get("/brands?kind=creator")
        .await
        .expect_items();

    assert_eq!(collect_strings(&brands, "name"), ["Jogak Studio"]);
}

#[tokio::test]
async fn search_matches_an_alias() {
    let app = TestApp::spawn().await;
    let TestCatalog {
        manager, brand_id, ..
    } = app.create_catalog().await;
    let changes = json!({ "aliases": ["하늘 애슬레틱"] });
    manager
        .patch(format!("/brands/{brand_id}"), changes)
        .await
        .expect_status(200);

    let brands = manager.get("/brands?q=하늘").await.expect_items();

    assert_eq!(collect_strings(&brands, "name"), ["Hanul Athletic"]);
}

#[tokio::test]
async fn recent_images_and_the_collab_count_omit_drafts() {
    let app = TestApp::spawn().await;
    let (member, catalog) = (app.create_member().await, app.create_catalog().await);
    catalog.create_published_collab("Runner").await;
    catalog.create_draft(json!({})).await;

    let brands = member.get("/brands?kind=brand").await.expect_items();

    let images = brands[0]["recentImages"].as_array().unwrap();
    assert_eq!(collect_strings(images, "url"), [catalog.image_url]);
    assert_eq!(member.get_brand(catalog.brand_id).await["collabCount"], 1);
}

#[tokio::test]
async fn followed_brands_carry_the_viewers_follow_state() {
    let app = TestApp::spawn().await;
    let follower = app
        .create_follower(app.create_brand("Ridge Unit").await)
        .await;
    let viewer = app.create_member().await;

    let brands = viewer
        .get(format!("/users/{}/followed-brands", follower.id))
        .await
        .expect_items();

    assert_eq!(collect_strings(&brands, "name"), ["Ridge Unit"]);
    assert_eq!(brands[0]["isFollowing"], false);
}

#[tokio::test]
async fn followed_brands_are_invisible_across_a_block() {
    let app = TestApp::spawn().await;
    let (owner, viewer) = (app.create_member().await, app.create_member().await);
    app.insert_block(&owner, &viewer).await;

    let response = viewer
        .get(format!("/users/{}/followed-brands", owner.id))
        .await;

    response.expect_error(404, "not_found");
}

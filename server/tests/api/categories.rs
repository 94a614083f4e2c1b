use crate::support::*;

async fn list_names(user: &TestUser) -> Vec<String> {
    collect_strings(&user.get("/categories").await.expect_items(), "name")
}

#[tokio::test]
async fn starter_categories_have_two_names_and_sizes() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    let categories = member.get("/categories").await.expect_items();

    assert_eq!(categories.len(), 7);
    assert_eq!(categories[1]["name"], "Outerwear");
    assert_eq!(categories[1]["nameKo"], "아우터");
    assert_eq!(
        categories[1]["sizes"],
        json!(["XS", "S", "M", "L", "XL", "XXL"])
    );
}

#[tokio::test]
async fn a_new_category_is_listed_last() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;
    let category = json!({ "name": "Eyewear", "nameKo": "안경", "sizes": ["FREE"] });

    admin.post("/categories", category).await.expect_status(201);

    assert_eq!(list_names(&admin).await[7], "Eyewear");
}

#[tokio::test]
async fn refuses_a_name_that_differs_only_in_case() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;

    let response = admin
        .post("/categories", json!({ "name": "BAGS", "sizes": [] }))
        .await;

    response.expect_error(409, "category_name_taken");
}

#[tokio::test]
async fn refuses_a_repeated_size() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;

    let response = admin
        .post(
            "/categories",
            json!({ "name": "Socks", "sizes": ["M", " M"] }),
        )
        .await;

    assert_eq!(response.expect_field_error("sizes"), "List each size once.");
}

#[tokio::test]
async fn an_edit_keeps_the_omitted_fields() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;
    let id = app.get_category_id("Bags").await;

    let response = admin
        .patch(format!("/categories/{id}"), json!({ "sizes": ["S", "L"] }))
        .await;

    assert_eq!(
        response.expect_status(200),
        json!({ "id": id, "name": "Bags", "nameKo": "가방", "sizes": ["S", "L"] })
    );
}

#[tokio::test]
async fn an_admin_reorders_the_categories() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;
    let mut ids = collect_ids(&admin.get("/categories").await.expect_items());
    ids.reverse();

    admin
        .put("/categories/order", json!({ "categoryIds": ids }))
        .await
        .expect_status(200);

    assert_eq!(list_names(&admin).await[..2], ["Accessories", "Headwear"]);
}

#[tokio::test]
async fn refuses_an_order_that_omits_a_category() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;
    let order = json!({ "categoryIds": [app.get_category_id("Bags").await] });

    let response = admin.put("/categories/order", order).await;

    response.expect_error(409, "category_order_outdated");
}

#[tokio::test]
async fn an_admin_deletes_an_unused_category() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;
    let id = app.get_category_id("Sneakers").await;

    admin
        .delete(format!("/categories/{id}"))
        .await
        .expect_status(204);

    assert_eq!(list_names(&admin).await[0], "Outerwear");
}

#[tokio::test]
async fn refuses_to_delete_a_category_in_use() {
    let app = TestApp::spawn().await;
    let (admin, catalog) = (app.create_admin().await, app.create_catalog().await);
    catalog.create_draft(json!({})).await;

    let response = admin
        .delete(format!("/categories/{}", catalog.category_id))
        .await;

    response.expect_error(409, "category_in_use");
}

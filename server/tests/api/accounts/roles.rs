use crate::support::*;

fn set_roles(caller: &TestUser, user_id: Uuid, assignment: Value) -> TestRequest {
    caller.put(format!("/users/{user_id}/roles"), assignment)
}

#[tokio::test]
async fn an_admin_makes_a_member_the_manager_of_a_brand() {
    let app = TestApp::spawn().await;
    let (admin, member) = (app.create_admin().await, app.create_member().await);
    let brand_id = app.create_brand("Hanul Athletic").await;
    let assignment = json!({ "roles": ["editor", "brand_manager", "editor"], "brandId": brand_id });

    let user = set_roles(&admin, member.id, assignment)
        .await
        .expect_status(200);

    assert_eq!(user["roles"], json!(["brand_manager", "editor"]));
    assert_eq!(user["brand"]["name"], "Hanul Athletic");
}

#[tokio::test]
async fn a_manager_needs_an_existing_brand() {
    let app = TestApp::spawn().await;
    let (admin, member) = (app.create_admin().await, app.create_member().await);

    for brand_id in [None, Some(Uuid::new_v4())] {
        let assignment = json!({ "roles": ["brand_manager"], "brandId": brand_id });
        let message = set_roles(&admin, member.id, assignment)
            .await
            .expect_field_error("brandId");
        assert_eq!(message, "Choose the brand that this manager works for.");
    }
}

#[tokio::test]
async fn removing_the_manager_role_removes_the_brand() {
    let app = TestApp::spawn().await;
    let brand_id = app.create_brand("Hanul Athletic").await;
    let (admin, manager) = (
        app.create_admin().await,
        app.create_brand_manager(brand_id).await,
    );

    let response = set_roles(
        &admin,
        manager.id,
        json!({ "roles": [], "brandId": brand_id }),
    )
    .await;

    assert_eq!(response.expect_status(200)["brand"], Value::Null);
}

#[tokio::test]
async fn a_revoked_role_stops_working_at_once() {
    let app = TestApp::spawn().await;
    let (admin, other_admin) = (app.create_admin().await, app.create_admin().await);

    set_roles(&admin, other_admin.id, json!({ "roles": [] }))
        .await
        .expect_status(200);

    other_admin
        .get("/admin/staff")
        .await
        .expect_error(403, "role_required");
}

#[tokio::test]
async fn an_unknown_user_is_404() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;

    set_roles(&admin, Uuid::new_v4(), json!({ "roles": [] }))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn the_last_active_admin_keeps_the_role() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;
    app.suspend_user(&app.create_admin().await).await;

    set_roles(&admin, admin.id, json!({ "roles": ["editor"] }))
        .await
        .expect_error(409, "last_admin");

    assert_eq!(
        admin.get("/me").await.expect_status(200)["roles"],
        json!(["admin"])
    );
}

#[tokio::test]
async fn concurrent_demotions_leave_one_admin() {
    let app = TestApp::spawn().await;
    let admins = [app.create_admin().await, app.create_admin().await];

    send_concurrently(
        admins
            .iter()
            .map(|admin| set_roles(admin, admin.id, json!({ "roles": [] }))),
    )
    .await;

    assert_eq!(app.count_rows("users WHERE roles = '{admin}'").await, 1);
}

#[tokio::test]
async fn the_user_picker_finds_a_nickname_by_one_syllable() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;
    app.create_named_member("김하늘").await;
    app.create_named_member("박지우").await;

    let users = admin
        .get("/admin/users")
        .query("q", "늘")
        .await
        .expect_items();

    assert_eq!(collect_strings(&users, "nickname"), ["김하늘"]);
}

#[tokio::test]
async fn the_user_picker_omits_unregistered_and_suspended_users() {
    let app = TestApp::spawn().await;
    let admin = app.create_admin().await;
    app.create_unregistered_user().await;
    app.suspend_user(&app.create_member().await).await;

    let users = admin.get("/admin/users").await.expect_items();

    assert_eq!(collect_ids(&users), [admin.id]);
}

#[tokio::test]
async fn the_user_picker_reveals_no_email() {
    let app = TestApp::spawn().await;
    let (admin, member) = (app.create_admin().await, app.create_member().await);

    let response = admin.get("/admin/users").await;

    assert_eq!(response.expect_items().len(), 2);
    assert!(!response.get_text().contains(&member.email));
}

#[tokio::test]
async fn the_staff_list_has_every_user_with_a_role_even_across_a_block() {
    let app = TestApp::spawn().await;
    let (admin, editor) = (app.create_admin().await, app.create_editor().await);
    app.create_member().await;
    app.insert_block(&editor, &admin).await;

    let staff = admin.get("/admin/staff").await.expect_items();

    assert_eq!(collect_ids(&staff), [editor.id, admin.id]);
}

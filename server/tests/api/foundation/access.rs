use super::access_lists::*;
use super::openapi::{Operation, list_operations};
use crate::support::*;

const ROLE_OPERATIONS: [(&str, &[&str]); 4] = [
    ("brand_manager", BRAND_MANAGER_OPERATIONS),
    ("editor", EDITOR_OPERATIONS),
    ("moderator", MODERATOR_OPERATIONS),
    ("admin", ADMIN_OPERATIONS),
];

fn select_operations(ids: &[&str]) -> Vec<Operation> {
    let mut operations = list_operations();
    operations.retain(|operation| ids.contains(&operation.id.as_str()));
    operations
}

async fn create_user_with_roles(app: &TestApp, brand_id: Uuid, roles: &[&str]) -> TestUser {
    let user = app.create_member().await;
    let mut assignments = format!("roles = '{{{}}}'", roles.join(","));
    if roles.contains(&"brand_manager") {
        assignments = format!("{assignments}, brand_id = '{brand_id}'");
    }
    app.update_user(&user, &assignments).await;
    user
}

#[test]
fn every_route_is_public_or_in_one_access_list() {
    let role_ids = ROLE_OPERATIONS.iter().flat_map(|(_, ids)| *ids);
    let mut listed_ids: Vec<_> = role_ids.chain(MEMBER_OPERATIONS).collect();

    for Operation { id, .. } in list_operations()
        .iter()
        .filter(|operation| !operation.is_public())
    {
        let entry_count = listed_ids
            .extract_if(.., |listed_id| *listed_id == id)
            .count();
        assert_eq!(entry_count, 1, "list {id} once in access_lists.rs");
    }
    assert!(
        listed_ids.is_empty(),
        "no route has these operation IDs: {listed_ids:?}"
    );
}

#[tokio::test]
async fn every_staff_route_refuses_a_user_with_all_other_roles() {
    let app = TestApp::spawn().await;
    let brand_id = app.create_brand("Hanul Athletic").await;

    for (required_role, ids) in ROLE_OPERATIONS {
        let mut roles = ROLE_OPERATIONS.map(|(role, _)| role).to_vec();
        roles.retain(|role| *role != required_role);
        let user = create_user_with_roles(&app, brand_id, &roles).await;
        for operation in select_operations(ids) {
            let response = operation.send_request(&user).await;
            assert_eq!(response.status, 403, "{}", operation.id);
            assert_eq!(response.body["code"], "role_required", "{}", operation.id);
        }
    }
}

#[tokio::test]
async fn every_staff_route_admits_its_role() {
    let app = TestApp::spawn().await;
    let brand_id = app.create_brand("Hanul Athletic").await;

    for (role, ids) in ROLE_OPERATIONS {
        let user = create_user_with_roles(&app, brand_id, &[role]).await;
        for operation in select_operations(ids) {
            assert_ne!(
                operation.send_request(&user).await.status,
                403,
                "{}",
                operation.id
            );
        }
    }
}

#[tokio::test]
async fn no_member_route_requires_a_role() {
    let app = TestApp::spawn().await;

    for operation in select_operations(MEMBER_OPERATIONS) {
        let member = app.create_member().await;
        let response = operation.send_request(&member).await;
        assert_ne!(response.body["code"], "role_required", "{}", operation.id);
    }
}

#[tokio::test]
async fn a_suspended_user_can_only_read_and_delete_their_account() {
    let app = TestApp::spawn().await;
    // These operations parse their input before they check the status, and have their own tests.
    let excluded_ids = [
        "complete_registration",
        "create_appeal",
        "get_nickname_availability",
    ];
    let mut admitted_ids = Vec::new();

    for operation in select_operations(MEMBER_OPERATIONS) {
        let user = app.create_member().await;
        app.suspend_user(&user).await;
        let response = operation.send_request(&user).await;
        if response.body["code"] != "account_suspended"
            && !excluded_ids.contains(&operation.id.as_str())
        {
            admitted_ids.push(operation.id);
        }
    }

    admitted_ids.sort();
    assert_eq!(admitted_ids, ["delete_account", "get_account"]);
}

use super::openapi::list_operations;
use crate::support::*;

#[tokio::test]
async fn an_unregistered_user_reaches_only_the_sign_up_and_account_routes() {
    let app = TestApp::spawn().await;
    // `create_appeal` parses its body before it checks the account.
    let appeal = json!({ "text": "It is my own photo." });
    let mut admitted_ids = Vec::new();

    for operation in list_operations()
        .into_iter()
        .filter(|operation| !operation.is_public())
    {
        let user = app.create_unregistered_user().await;
        let response = operation.send_request(&user).json(&appeal).await;
        if response.body["code"] != "registration_required" {
            admitted_ids.push(operation.id);
        }
    }

    admitted_ids.sort();
    assert_eq!(
        admitted_ids,
        [
            "complete_registration",
            "delete_account",
            "get_account",
            "get_nickname_availability",
            "upload_image"
        ]
    );
}

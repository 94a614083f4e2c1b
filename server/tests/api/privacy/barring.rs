//! Deleting an account does not escape its suspension.

use super::fixture::spawn_app_with_members;
use crate::auth::fixture::{receive_code, sign_in, verify_code};

#[tokio::test]
async fn the_address_and_its_aliases_cannot_sign_up_again() {
    let (app, member, _) = spawn_app_with_members().await;
    app.suspend_user(&member).await;

    app.delete_account(&member).await;

    for email in [member.email.clone(), member.email.replace('@', "+new@")] {
        let code = receive_code(&app, &email).await;
        verify_code(&app, &email, &code)
            .await
            .expect_error(403, "account_barred");
    }
    assert_eq!(app.count_rows("users").await, 2);
}

#[tokio::test]
async fn another_address_can_sign_up() {
    let (app, member, _) = spawn_app_with_members().await;
    app.suspend_user(&member).await;

    app.delete_account(&member).await;

    assert_eq!(
        sign_in(&app, "mina@example.com").await["user"]["status"],
        "active"
    );
}

#[tokio::test]
async fn the_messages_stay_invisible() {
    let (app, seller, buyer) = spawn_app_with_members().await;
    let thread = buyer.contact_seller(&seller.create_listing().await).await;
    app.suspend_user(&buyer).await;

    app.delete_account(&buyer).await;

    assert_eq!(seller.list_messages(&thread).await[0]["isHidden"], true);
}

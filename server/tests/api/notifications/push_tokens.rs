use super::*;

#[tokio::test]
async fn a_token_belongs_to_the_user_who_registered_it_last() {
    let app = TestApp::spawn().await;
    let (first_user, second_user) = (app.create_member().await, app.create_member().await);

    register_token(&first_user, "shared-device", "ios").await;
    register_token(&second_user, "shared-device", "ios").await;

    let owner_ids: Vec<Uuid> = app
        .query_scalar("SELECT array_agg(user_id) FROM push_tokens")
        .await;
    assert_eq!(owner_ids, [second_user.id]);
}

#[tokio::test]
async fn only_its_owner_deletes_a_token() {
    let app = TestApp::spawn().await;
    let (owner, other_member) = (app.create_member().await, app.create_member().await);
    register_token(&owner, "device", "android").await;

    other_member
        .delete("/me/push-tokens/device")
        .await
        .expect_status(204);
    assert_eq!(app.count_rows("push_tokens").await, 1);

    owner
        .delete("/me/push-tokens/device")
        .await
        .expect_status(204);
    assert_eq!(app.count_rows("push_tokens").await, 0);
}

#[tokio::test]
async fn ending_a_session_deletes_only_its_token() {
    let app = TestApp::spawn().await;
    let phone = app.create_member().await;
    register_token(&phone, "phone", "ios").await;
    register_token(&app.create_session(phone.id).await, "tablet", "ios").await;

    app.execute_sql(format!(
        "DELETE FROM sessions WHERE id = '{}'",
        phone.session_id
    ))
    .await;

    let tokens: Vec<String> = app
        .query_scalar("SELECT array_agg(token) FROM push_tokens")
        .await;
    assert_eq!(tokens, ["tablet"]);
}

#[tokio::test]
async fn the_eleventh_token_replaces_the_oldest() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    for number in 1..=11 {
        register_token(&member, &format!("device-{number}"), "ios").await;
    }

    assert_eq!(app.count_rows("push_tokens").await, 10);
    assert_eq!(
        app.count_rows("push_tokens WHERE token = 'device-1'").await,
        0
    );
}

#[tokio::test]
async fn the_default_platform_follows_the_format_of_the_token() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    for token in ["740f4707bebcf74f", "dQw4:APA91b-x"] {
        member
            .request(Method::PUT, format!("/me/push-tokens/{token}"))
            .await
            .expect_status(204);
    }

    let sql = "SELECT array_agg(platform::text ORDER BY updated_at) FROM push_tokens";
    assert_eq!(
        app.query_scalar::<Vec<String>>(sql).await,
        ["ios", "android"]
    );
}

#[tokio::test]
async fn an_oversized_or_unprintable_token_is_refused() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    for token in ["a".repeat(1025), "a%00b".to_owned()] {
        let response = member
            .put(format!("/me/push-tokens/{token}"), json!({}))
            .await;
        response.expect_error(422, "invalid_push_token");
    }
}

use crate::support::*;

fn follow_user(follower: &TestUser, target: &TestUser) -> TestRequest {
    follower.put(format!("/follows/user/{}", target.id), json!({}))
}

/// Returns the user's follower count and following count.
async fn get_follow_counts(app: &TestApp, user: &TestUser) -> Vec<i32> {
    let id = user.id;
    let sql = format!("SELECT ARRAY[follower_count, following_count] FROM users WHERE id = '{id}'");
    app.query_scalar(sql).await
}

#[tokio::test]
async fn concurrent_repeats_of_a_follow_count_once() {
    let app = TestApp::spawn().await;
    let (member, id) = (app.create_member().await, app.create_brand("Ridge").await);
    let requests = (0..5).map(|_| member.put(format!("/follows/brand/{id}"), json!({})));

    for response in send_concurrently(requests).await {
        response.expect_status(204);
    }

    let brand = member.get_brand(id).await;
    assert_eq!(brand["isFollowing"], true);
    assert_eq!(brand["followerCount"], 1);
    assert_eq!(get_follow_counts(&app, &member).await, [0, 1]);
}

#[tokio::test]
async fn a_repeated_unfollow_counts_once() {
    let app = TestApp::spawn().await;
    let id = app.create_brand("Ridge").await;
    app.create_follower(id).await;
    let member = app.create_follower(id).await;

    for _ in 0..2 {
        member
            .delete(format!("/follows/brand/{id}"))
            .await
            .expect_status(204);
    }

    let brand = member.get_brand(id).await;
    assert_eq!(brand["isFollowing"], false);
    assert_eq!(brand["followerCount"], 1);
}

#[tokio::test]
async fn two_members_follow_each_other_concurrently() {
    let app = TestApp::spawn().await;
    let (first, second) = (app.create_member().await, app.create_member().await);

    for response in
        send_concurrently([follow_user(&first, &second), follow_user(&second, &first)]).await
    {
        response.expect_status(204);
    }

    assert_eq!(get_follow_counts(&app, &first).await, [1, 1]);
    assert_eq!(get_follow_counts(&app, &second).await, [1, 1]);
}

#[tokio::test]
async fn following_a_member_again_does_not_notify_again() {
    let app = TestApp::spawn().await;
    let follower = app.create_named_member("mingle").await;
    let target = app.create_member().await;

    follower.follow_target("user", target.id).await;
    follower
        .delete(format!("/follows/user/{}", target.id))
        .await
        .expect_status(204);
    follower.follow_target("user", target.id).await;

    assert_eq!(
        target.list_notification_bodies().await,
        ["mingle started following you"]
    );
}

#[tokio::test]
async fn a_member_cannot_follow_themselves() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    let response = follow_user(&member, &member).await;

    response.expect_error(422, "cannot_follow_self");
}

#[tokio::test]
async fn a_block_refuses_follows_in_both_directions() {
    let app = TestApp::spawn().await;
    let (blocker, blocked) = (app.create_member().await, app.create_member().await);
    app.insert_block(&blocker, &blocked).await;

    follow_user(&blocked, &blocker).await.expect_status(404);
    follow_user(&blocker, &blocked).await.expect_status(404);

    assert_eq!(app.count_rows("notifications").await, 0);
}

#[tokio::test]
async fn refuses_an_unknown_brand() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    let response = member
        .put(format!("/follows/brand/{}", Uuid::nil()), json!({}))
        .await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn accepts_follow_2000_and_refuses_follow_2001() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    app.execute_sql(format!(
        "INSERT INTO follows (follower_id, target_type, target_id)
         SELECT '{}', 'user', gen_random_uuid() FROM generate_series(1, 1999)",
        member.id
    ))
    .await;
    member
        .follow_target("brand", app.create_brand("Ridge").await)
        .await;

    let response = follow_user(&member, &app.create_member().await).await;

    response.expect_error(409, "follow_limit_reached");
}

#[tokio::test]
async fn follow_counts_omit_the_members_whom_the_viewer_cannot_view() {
    let app = TestApp::spawn().await;
    let owner = app.create_member().await;
    let viewer = app.create_mutual_follower(&owner).await;
    let suspended_member = app.create_mutual_follower(&owner).await;
    let hidden_member = app.create_mutual_follower(&owner).await;
    let blocked_member = app.create_mutual_follower(&owner).await;

    app.suspend_user(&suspended_member).await;
    app.update_user(&hidden_member, "hidden_at = now()").await;
    app.insert_block(&viewer, &blocked_member).await;
    app.insert_block(&viewer, &suspended_member).await;

    let profile_request = viewer.get(format!("/users/{}", owner.id));
    for (request, expected_count) in [(profile_request, 1), (owner.get("/me"), 2)] {
        let user = request.await.expect_status(200);
        assert_eq!(user["followerCount"], expected_count);
        assert_eq!(user["followingCount"], expected_count);
    }
}

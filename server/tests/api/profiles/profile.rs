use crate::support::*;

async fn get_profile(viewer: &TestUser, user: &TestUser) -> Value {
    viewer
        .get(format!("/users/{}", user.id))
        .await
        .expect_status(200)
}

#[tokio::test]
async fn a_profile_has_counts_trust_and_the_viewers_state() {
    let app = TestApp::spawn().await;
    let (viewer, mina) = (
        app.create_member().await,
        app.create_named_member("mina").await,
    );
    mina.create_post().await;
    viewer.follow_target("user", mina.id).await;

    let profile = get_profile(&viewer, &mina).await;

    let expected = json!({
        "id": mina.id, "nickname": "mina", "avatar": null, "bio": null,
        "trustScore": null, "ratingCount": 0, "tradeCount": 0, "tradePartnerCount": 0,
        "postCount": 1, "followerCount": 1, "followingCount": 0,
        "isFollowing": true, "followsViewer": false, "isHidden": false,
        "createdAt": profile["createdAt"], "shareUrl": profile["shareUrl"],
    });
    assert_eq!(profile, expected);
}

#[tokio::test]
async fn a_hidden_post_counts_only_for_its_author() {
    let app = TestApp::spawn().await;
    let (viewer, author) = (app.create_member().await, app.create_member().await);
    author.create_post().await;

    app.execute_sql("UPDATE posts SET hidden_at = now()").await;

    assert_eq!(get_profile(&viewer, &author).await["postCount"], 0);
    assert_eq!(get_profile(&author, &author).await["postCount"], 1);
}

#[tokio::test]
async fn a_profile_and_its_lists_are_missing_across_a_block() {
    let app = TestApp::spawn().await;
    let (viewer, blocker) = (app.create_member().await, app.create_member().await);

    app.insert_block(&blocker, &viewer).await;

    for suffix in ["", "/followers", "/following"] {
        let response = viewer.get(format!("/users/{}{suffix}", blocker.id)).await;
        response.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn only_its_owner_sees_a_hidden_profile() {
    let app = TestApp::spawn().await;
    let (viewer, owner) = (app.create_member().await, app.create_member().await);

    app.update_user(&owner, "hidden_at = now()").await;

    assert_eq!(get_profile(&owner, &owner).await["isHidden"], true);
    viewer
        .get(format!("/users/{}", owner.id))
        .await
        .expect_status(404);
}

#[tokio::test]
async fn the_share_page_names_the_member_and_opens_the_app() {
    let app = TestApp::spawn().await;
    let mina = app.create_named_member("mina").await;
    let share_url = get_profile(&mina, &mina).await.get_string("shareUrl");

    let html = app.anonymous.get(share_url).await.get_text();

    assert!(html.contains("<h1>mina</h1>"));
    assert!(html.contains(&format!(r#"href="twofold://users/{}""#, mina.id)));
}

#[tokio::test]
async fn the_share_page_omits_a_suspended_member() {
    let app = TestApp::spawn().await;
    let member = app.create_named_member("jun.archive").await;
    app.suspend_user(&member).await;

    let response = app
        .anonymous
        .get(format!("/share/user/{}", member.id))
        .await;

    response.expect_status(404);
    assert!(!response.get_text().contains("jun.archive"));
}

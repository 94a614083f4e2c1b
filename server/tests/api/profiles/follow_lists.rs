use std::collections::HashSet;

use crate::support::*;

#[tokio::test]
async fn followers_are_listed_latest_first_with_the_viewers_follow_state() {
    let app = TestApp::spawn().await;
    let (member, other_follower) = (app.create_member().await, app.create_member().await);
    let mutual_follower = app.create_mutual_follower(&member).await;
    other_follower.follow_target("user", member.id).await;

    let items = member
        .list_all_items(&format!("/users/{}/followers", member.id))
        .await;

    assert_eq!(collect_ids(&items), [other_follower.id, mutual_follower.id]);
    assert_eq!(items[0]["isFollowing"], false);
    assert_eq!(items[1]["isFollowing"], true);
}

#[tokio::test]
async fn following_lists_members_but_no_brands() {
    let app = TestApp::spawn().await;
    let member = app.create_follower(app.create_brand("Ridge").await).await;
    let followed = app.create_mutual_follower(&member).await;

    let items = member
        .list_all_items(&format!("/users/{}/following", member.id))
        .await;

    assert_eq!(collect_ids(&items), [followed.id]);
}

#[tokio::test]
async fn both_lists_omit_blocked_and_suspended_members() {
    let app = TestApp::spawn().await;
    let (viewer, member) = (app.create_member().await, app.create_member().await);
    let visible = app.create_mutual_follower(&member).await;
    app.insert_block(&viewer, &app.create_mutual_follower(&member).await)
        .await;
    app.suspend_user(&app.create_mutual_follower(&member).await)
        .await;

    for list_name in ["followers", "following"] {
        let items = viewer
            .list_all_items(&format!("/users/{}/{list_name}", member.id))
            .await;

        assert_eq!(collect_ids(&items), [visible.id], "{list_name}");
    }
}

#[tokio::test]
async fn pages_neither_repeat_nor_skip_followers_with_equal_times() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    for _ in 0..22 {
        app.create_member()
            .await
            .follow_target("user", member.id)
            .await;
    }
    app.execute_sql("UPDATE follows SET created_at = now()")
        .await;

    let items = member
        .list_all_items(&format!("/users/{}/followers", member.id))
        .await;

    assert_eq!(items.len(), 22);
    assert_eq!(HashSet::<Uuid>::from_iter(collect_ids(&items)).len(), 22);
}

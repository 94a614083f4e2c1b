//! Which members the like, save and follower counts of cards include.

use crate::support::*;

/// Returns a post, and the member who is the only one to like it.
async fn create_liked_post(app: &TestApp, author: &TestUser) -> (Value, TestUser) {
    let (post, member) = (author.create_post().await, app.create_member().await);
    member.like_target("post", post.get_id()).await;
    (post, member)
}

#[tokio::test]
async fn a_posts_like_count_omits_a_suspended_member() {
    let app = TestApp::spawn().await;
    let author = app.create_member().await;
    let (post, member) = create_liked_post(&app, &author).await;

    app.suspend_user(&member).await;

    assert_eq!(author.get_post(&post).await["likeCount"], 0);
}

#[tokio::test]
async fn a_reinstated_members_like_counts_again() {
    let app = TestApp::spawn().await;
    let author = app.create_member().await;
    let (post, member) = create_liked_post(&app, &author).await;
    app.suspend_user(&member).await;

    app.update_user(&member, "status = 'active'").await;

    assert_eq!(author.get_post(&post).await["likeCount"], 1);
}

#[tokio::test]
async fn deleting_a_suspended_account_subtracts_its_like_once() {
    let app = TestApp::spawn().await;
    let author = app.create_member().await;
    let (post, member) = create_liked_post(&app, &author).await;
    author.like_target("post", post.get_id()).await;
    app.suspend_user(&member).await;

    app.delete_account(&member).await;

    assert_eq!(author.get_post(&post).await["likeCount"], 1);
}

#[tokio::test]
async fn a_block_changes_no_like_count() {
    let app = TestApp::spawn().await;
    let (author, viewer) = (app.create_member().await, app.create_member().await);
    let (post, member) = create_liked_post(&app, &author).await;

    viewer.block_user(&member).await;

    assert_eq!(viewer.get_post(&post).await["likeCount"], 1);
}

#[tokio::test]
async fn a_collabs_like_count_omits_a_suspended_member() {
    let app = TestApp::spawn().await;
    let (member, catalog) = (app.create_member().await, app.create_catalog().await);
    let id = catalog.create_published_collab("Runner").await;
    member.like_target("collab", id).await;
    catalog.manager.like_target("collab", id).await;

    app.suspend_user(&member).await;

    assert_eq!(catalog.manager.get_collab(id).await["likeCount"], 1);
    for path in ["/collabs", "/studio/collabs"] {
        let items = catalog.manager.get(path).await.expect_items();
        assert_eq!(items[0]["likeCount"], 1, "{path}");
    }
}

#[tokio::test]
async fn a_listings_save_count_omits_a_suspended_member() {
    let app = TestApp::spawn().await;
    let (seller, member) = (app.create_member().await, app.create_member().await);
    let listing = seller.create_listing().await;
    member.save_listing(&listing).await;
    app.create_member().await.save_listing(&listing).await;

    app.suspend_user(&member).await;

    assert_eq!(seller.get_listing(&listing).await["saveCount"], 1);
}

#[tokio::test]
async fn a_brands_follower_count_omits_a_suspended_member() {
    let app = TestApp::spawn().await;
    let brand_id = app.create_brand("Ridge").await;
    let viewer = app.create_follower(brand_id).await;

    app.suspend_user(&app.create_follower(brand_id).await).await;

    assert_eq!(viewer.get_brand(brand_id).await["followerCount"], 1);
}

#[tokio::test]
async fn brands_with_a_suspended_follower_paginate_without_gaps() {
    let app = TestApp::spawn().await;
    let (viewer, member) = (app.create_member().await, app.create_member().await);
    for brand_index in 0..21 {
        let brand_id = app.create_brand(&format!("Studio {brand_index}")).await;
        member.follow_target("brand", brand_id).await;
    }

    app.suspend_user(&member).await;

    assert_eq!(viewer.list_all_items("/brands").await.len(), 21);
}

#[tokio::test]
async fn a_member_cards_follower_count_omits_suspended_and_blocked_members() {
    let app = TestApp::spawn().await;
    let (author, viewer) = (app.create_member().await, app.create_member().await);
    let (suspended_member, blocked_member) = (app.create_member().await, app.create_member().await);
    let post = author.create_post().await;
    for follower in [&viewer, &suspended_member, &blocked_member] {
        follower.follow_target("user", author.id).await;
    }

    app.suspend_user(&suspended_member).await;
    viewer.block_user(&blocked_member).await;

    assert_eq!(viewer.get_post(&post).await["author"]["followerCount"], 1);
}

#[tokio::test]
async fn a_hidden_members_new_follow_counts_only_for_that_member() {
    let app = TestApp::spawn().await;
    let brand_id = app.create_brand("Ridge").await;
    let (viewer, hidden_member) = (app.create_member().await, app.create_member().await);
    app.update_user(&hidden_member, "hidden_at = now()").await;

    hidden_member.follow_target("brand", brand_id).await;

    assert_eq!(viewer.get_brand(brand_id).await["followerCount"], 0);
    assert_eq!(hidden_member.get_brand(brand_id).await["followerCount"], 1);
}

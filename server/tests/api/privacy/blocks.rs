use super::fixture::spawn_app_with_members;
use crate::support::*;

#[tokio::test]
async fn a_block_ends_follows_in_both_directions() {
    let (_app, blocker, blocked) = spawn_app_with_members().await;
    blocker.follow_target("user", blocked.id).await;
    blocked.follow_target("user", blocker.id).await;

    blocker.block_user(&blocked).await;

    for user in [blocker, blocked] {
        let account = user.get("/me").await.expect_status(200);
        assert_eq!(account["followerCount"], 0);
        assert_eq!(account["followingCount"], 0);
    }
}

#[tokio::test]
async fn a_follow_concurrent_with_a_block_leaves_no_row() {
    let app = TestApp::spawn().await;
    let blocker = app.create_member().await;
    let mut requests = Vec::new();
    for _ in 0..10 {
        let member = app.create_member().await;
        requests.push(member.put(format!("/follows/user/{}", blocker.id), json!({})));
        requests.push(blocker.put(format!("/blocks/{}", member.id), json!({})));
    }

    send_concurrently(requests).await;

    assert_eq!(app.count_rows("blocks").await, 10);
    assert_eq!(app.count_rows("follows").await, 0);
}

#[tokio::test]
async fn a_block_in_either_direction_refuses_every_interaction() {
    let (_app, seller, buyer) = spawn_app_with_members().await;
    let (post, listing) = (seller.create_post().await, seller.create_listing().await);
    let thread = buyer.contact_seller(&listing).await;

    for (blocker, blocked) in [(&seller, &buyer), (&buyer, &seller)] {
        blocker.block_user(blocked).await;
        let requests = [
            buyer.put(format!("/follows/user/{}", seller.id), json!({})),
            buyer.put(format!("/likes/post/{}", post.get_id()), json!({})),
            buyer.post(format_comments_path(&post), json!({ "body": "Hello?" })),
            buyer.post_thread(&listing),
            buyer.post(
                "/messages",
                build_message(&thread, json!({ "text": "Hello?" })),
            ),
        ];
        for request in requests {
            request.await.expect_error(404, "not_found");
        }
        seller
            .post_completion(&listing, &buyer)
            .await
            .expect_error(404, "buyer_unavailable");
        assert_eq!(
            seller.list_notification_bodies().await,
            Vec::<String>::new()
        );
        blocker.unblock_user(blocked).await;
    }
}

#[tokio::test]
async fn unblocking_restores_threads() {
    let (_app, seller, buyer) = spawn_app_with_members().await;
    let thread = buyer.contact_seller(&seller.create_listing().await).await;
    seller.block_user(&buyer).await;

    seller.unblock_user(&buyer).await;

    assert_eq!(
        collect_ids(&buyer.list_all_items("/threads").await),
        [thread.get_id()]
    );
}

#[tokio::test]
async fn unblocking_does_not_restore_follows() {
    let (app, blocker, blocked) = spawn_app_with_members().await;
    blocked.follow_target("user", blocker.id).await;
    blocker.block_user(&blocked).await;

    blocker.unblock_user(&blocked).await;

    assert_eq!(app.count_rows("follows").await, 0);
}

#[tokio::test]
async fn unblocking_keeps_the_block_of_the_other_member() {
    let (_app, first, second) = spawn_app_with_members().await;
    first.block_user(&second).await;
    second.block_user(&first).await;

    first.unblock_user(&second).await;

    first
        .get(format!("/users/{}", second.id))
        .await
        .expect_error(404, "not_found");
    assert_eq!(first.list_all_items("/blocks").await.len(), 0);
}

#[tokio::test]
async fn a_repeated_block_is_listed_once() {
    let (_app, blocker, blocked) = spawn_app_with_members().await;

    blocker.block_user(&blocked).await;
    blocker.block_user(&blocked).await;

    let blocks = blocker.list_all_items("/blocks").await;
    assert_eq!(blocks.len(), 1);
    assert_eq!(blocks[0]["user"]["nickname"], blocked.nickname);
}

#[tokio::test]
async fn the_list_is_paginated_newest_first() {
    let app = TestApp::spawn().await;
    let blocker = app.create_member().await;
    let mut expected_ids = Vec::new();
    for _ in 0..21 {
        let member = app.create_member().await;
        blocker.block_user(&member).await;
        expected_ids.insert(0, member.id.to_string());
    }

    let blocks = blocker.list_all_items("/blocks").await;

    assert_eq!(collect_strings(&blocks, "userId"), expected_ids);
}

#[tokio::test]
async fn blocking_oneself_is_refused() {
    let (_app, member, _) = spawn_app_with_members().await;

    let response = member
        .put(format!("/blocks/{}", member.id), json!({}))
        .await;

    response.expect_error(422, "cannot_block_self");
}

#[tokio::test]
async fn blocking_an_unknown_user_is_404() {
    let (_app, member, _) = spawn_app_with_members().await;

    let response = member
        .put(format!("/blocks/{}", Uuid::nil()), json!({}))
        .await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn a_chat_partner_who_blocks_stays_reportable_without_disclosing_the_block() {
    let (_app, seller, buyer) = spawn_app_with_members().await;
    buyer.contact_seller(&seller.create_listing().await).await;

    seller.block_user(&buyer).await;

    let partner = &buyer.list_all_items("/me/chat-partners").await[0];
    assert_eq!(partner["isBlocked"], false);
    let report =
        json!({ "targetType": "user", "targetId": partner["user"]["id"], "reason": "scam" });
    buyer.post("/reports", report).await.expect_status(201);
}

#[tokio::test]
async fn a_partner_of_several_threads_is_listed_once_for_30_days() {
    let (app, seller, buyer) = spawn_app_with_members().await;
    buyer.contact_seller(&seller.create_listing().await).await;
    seller.contact_seller(&buyer.create_listing().await).await;

    for (age_in_days, expected_count) in [(29, 1), (31, 0)] {
        app.execute_sql(format!(
            "UPDATE threads SET last_message_at = now() - interval '{age_in_days} days'"
        ))
        .await;
        assert_eq!(
            buyer.list_all_items("/me/chat-partners").await.len(),
            expected_count
        );
    }
}

#[tokio::test]
async fn a_thread_stays_hidden_after_the_blocked_member_deletes_their_account() {
    let (app, seller, buyer) = spawn_app_with_members().await;
    buyer.contact_seller(&seller.create_listing().await).await;
    seller.block_user(&buyer).await;

    app.delete_account(&buyer).await;

    assert_eq!(seller.list_all_items("/threads").await.len(), 0);
}

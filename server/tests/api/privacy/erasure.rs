//! What the deletion job removes and what it retains.

use std::path::Path;

use twofold_server::application::Listeners;
use twofold_server::config::Config;

use super::fixture::*;
use crate::auth::fixture::request_code;
use crate::support::*;

const NO_TABLES: [&str; 0] = [];

/// Returns the sorted names of the tables that hold `text` in any column.
async fn find_tables(app: &TestApp, text: &str) -> Vec<String> {
    let tables: Vec<String> = app.query_scalar("SELECT ARRAY(SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename)").await;
    let mut matches = Vec::new();
    for table in tables {
        if app
            .count_rows(format!(
                "{table} AS stored WHERE strpos(stored::text, '{text}') > 0"
            ))
            .await
            > 0
        {
            matches.push(table);
        }
    }
    matches
}

fn count_files(path: &Path) -> usize {
    if path.is_file() {
        return 1;
    }
    path.read_dir()
        .unwrap()
        .map(|entry| count_files(&entry.unwrap().path()))
        .sum()
}

async fn restart_server(app: &mut TestApp) {
    app.server.stop_signal.cancel();
    app.state.shutdown.cancelled().await;
    let variables = build_variables(&app.database.url, app.media_directory.path());
    let config = Config::read(variables.into_iter().collect()).unwrap();
    let listeners = Listeners::bind("127.0.0.1:0", "127.0.0.1:0").unwrap();
    (app.server, app.state) = ServerThread::spawn(config, listeners).await;
}

#[tokio::test]
async fn no_table_holds_the_identity_or_the_content() {
    let Scenario {
        app,
        subject,
        viewer,
        market,
        ..
    } = &Scenario::create().await;
    request_code(app, &subject.email).await.expect_status(200);
    viewer.contact_seller(&market.listing).await;
    let texts = [
        &subject.email,
        NICKNAME,
        BIO,
        CAPTION,
        COMMENT,
        LISTING_TITLE,
        "자하문로",
    ];
    for text in texts {
        assert_ne!(find_tables(app, text).await, NO_TABLES, "{text}");
    }

    app.delete_account(subject).await;

    for text in texts {
        assert_eq!(find_tables(app, text).await, NO_TABLES, "{text}");
    }
}

#[tokio::test]
async fn only_the_records_of_trades_and_chats_refer_to_the_account() {
    let Scenario { app, subject, .. } = &Scenario::create().await;

    app.delete_account(subject).await;

    assert_eq!(
        find_tables(app, &subject.id.to_string()).await,
        [
            "listings", "messages", "reviews", "threads", "trades", "users"
        ]
    );
}

#[tokio::test]
async fn the_store_keeps_only_the_photos_of_other_members() {
    let Scenario {
        app,
        subject,
        avatar_url,
        social,
        ..
    } = &Scenario::create().await;

    app.delete_account(subject).await;

    app.anonymous.get(avatar_url).await.expect_status(404);
    app.anonymous
        .get(get_photo_url(&social.post))
        .await
        .expect_status(404);
    app.anonymous
        .get(get_photo_url(&social.viewer_post))
        .await
        .expect_status(200);
    // A full image and a thumbnail each, for the viewer's post and for the collab.
    assert_eq!(count_files(app.media_directory.path()), 4);
}

#[tokio::test]
async fn counters_exclude_the_deleted_account() {
    let scenario = Scenario::create().await;
    let Scenario {
        app,
        subject,
        viewer,
        ..
    } = &scenario;
    let listing = viewer.create_listing().await;
    subject.save_listing(&listing).await;

    app.delete_account(subject).await;

    let account = viewer.get("/me").await.expect_status(200);
    assert_eq!(account["followerCount"], 0);
    assert_eq!(account["followingCount"], 1);
    assert_eq!(
        viewer.get_brand(scenario.catalog.brand_id).await["followerCount"],
        1
    );
    assert_eq!(viewer.get_collab(scenario.collab_id).await["likeCount"], 1);
    assert_eq!(viewer.get_listing(&listing).await["saveCount"], 0);
    assert_eq!(
        app.count_rows("posts WHERE like_count = 0 AND comment_count = 0")
            .await,
        1
    );
}

#[tokio::test]
async fn reviews_stay_anonymous_and_keep_the_trust_score() {
    let (app, seller, buyer) = spawn_app_with_members().await;
    for rating in [5, 4, 4] {
        buyer
            .create_review(&seller.sell_to(&buyer).await, rating)
            .await;
    }

    app.delete_account(&buyer).await;

    let account = seller.get("/me").await.expect_status(200);
    assert_eq!(account["trustScore"], 4.3);
    assert_eq!(account["tradeCount"], 3);
    let review = &seller.get_review_page(&seller).await["items"][0];
    assert_eq!(review["comment"], "On time.");
    assert_eq!(review["author"], Value::Null);
    assert_eq!(review["fromUserId"], Value::Null);
}

#[tokio::test]
async fn the_proof_of_a_past_draw_is_unchanged() {
    let Scenario {
        app,
        subject,
        viewer,
        event,
        ..
    } = &Scenario::create().await;
    let read_tickets = async || viewer.get(event.build_path("tickets")).await.get_text();
    let expected = (event.get_as_manager("draw").await, read_tickets().await);

    app.delete_account(subject).await;

    assert_eq!(
        (event.get_as_manager("draw").await, read_tickets().await),
        expected
    );
}

#[tokio::test]
async fn the_other_party_keeps_the_trade_and_the_text_of_messages() {
    let Scenario {
        app,
        subject,
        viewer,
        market,
        ..
    } = &Scenario::create().await;

    app.delete_account(subject).await;

    let trade = viewer.get_trade(&market.sold_listing).await;
    assert_eq!(trade["title"], "Tiger High");
    assert_eq!(trade["priceKrw"], 248_000);
    let thread = viewer.get_thread(&market.thread).await;
    assert_eq!(thread["partnerStatus"], "deleted");
    let messages = viewer.list_messages(&thread).await;
    assert!(messages.iter().any(|message| message["text"] == MESSAGE));
}

#[tokio::test]
async fn a_thread_is_removed_with_its_last_participant() {
    let (app, seller, buyer) = spawn_app_with_members().await;
    seller.sell_to(&buyer).await;

    app.delete_account(&seller).await;
    app.delete_account(&buyer).await;

    assert_eq!(app.count_rows("messages").await, 0);
}

#[tokio::test]
async fn a_report_keeps_its_copy_without_the_nickname() {
    let Scenario {
        app,
        subject,
        viewer,
        social,
        ..
    } = &Scenario::create().await;
    for (target_type, target_id) in [("post", social.post.get_id()), ("user", subject.id)] {
        viewer.create_report(target_type, target_id).await;
    }

    app.delete_account(subject).await;

    assert_eq!(find_tables(app, CAPTION).await, ["reports"]);
    assert_eq!(find_tables(app, NICKNAME).await, NO_TABLES);
}

#[tokio::test]
async fn more_records_than_one_batch_are_erased() {
    let (app, author, commenter) = spawn_app_with_members().await;
    let (post_id, commenter_id) = (author.create_post().await.get_id(), commenter.id);
    app.execute_sql(format!(
        "INSERT INTO comments (post_id, author_id, body)
         SELECT '{post_id}', '{commenter_id}', 'Nice' FROM generate_series(1, 450)"
    ))
    .await;

    app.delete_account(&commenter).await;

    assert_eq!(app.count_rows("comments").await, 0);
}

#[tokio::test]
async fn the_job_resumes_after_a_restart() {
    let Scenario {
        mut app, subject, ..
    } = Scenario::create().await;
    let own_follows = format!("follows WHERE follower_id = '{}'", subject.id);
    // The missing table stops the job at the step before its last.
    app.execute_sql("ALTER TABLE listing_saves RENAME TO unavailable")
        .await;
    subject.delete("/me").await.expect_status(204);
    app.wait_for_row("jobs WHERE payload ->> 'step' = 'saves' AND failure_count > 0")
        .await;
    assert_eq!(app.count_rows(&own_follows).await, 0);
    assert_eq!(app.count_rows("listing_alerts").await, 2);

    restart_server(&mut app).await;
    app.execute_sql("ALTER TABLE unavailable RENAME TO listing_saves")
        .await;

    wait_until("the job has finished", async || {
        app.count_rows("jobs WHERE kind = 'erase_account_data'")
            .await
            == 0
    })
    .await;
    assert_eq!(app.count_rows("listing_alerts").await, 1);
}

#[tokio::test]
async fn only_the_replies_that_the_account_wrote_are_erased() {
    let (app, seller, buyer) = spawn_app_with_members().await;
    let listing = seller.sell_to(&buyer).await;
    for (author, recipient, body) in [(&buyer, &seller, "Enjoy it"), (&seller, &buyer, "Love it")] {
        let review = author.create_review(&listing, 5).await;
        recipient.post_reply(&review, body).await.expect_status(200);
    }

    app.delete_account(&buyer).await;

    assert_eq!(find_tables(&app, "Love it").await, NO_TABLES);
    assert_eq!(find_tables(&app, "Enjoy it").await, ["review_replies"]);
}

#[tokio::test]
async fn only_moderators_can_read_a_reported_photo() {
    let (app, author, reporter) = spawn_app_with_members().await;
    let moderator = app.create_moderator().await;
    let post = author.create_post().await;
    reporter.create_report("post", post.get_id()).await;

    app.delete_account(&author).await;

    let case = moderator.get_case(post.get_id()).await;
    for field in ["url", "thumbnailUrl"] {
        let public_url = post["photos"][0].get_string(field);
        let private_url = case["content"]["images"][0].get_string(field);
        assert_eq!(app.anonymous.get(public_url).await.status, 404);
        assert_eq!(reporter.get(&private_url).await.status, 404);
        assert_eq!(moderator.get(&private_url).await.status, 200);
    }
}

#[tokio::test]
async fn a_trade_loses_its_reported_cover() {
    let (app, seller, buyer) = spawn_app_with_members().await;
    let listing = seller.sell_to(&buyer).await;
    buyer.create_report("listing", listing.get_id()).await;

    app.delete_account(&seller).await;

    let trade = buyer.get_trade(&listing).await;
    assert!(!trade.to_string().contains("/media/"), "{trade}");
}

#[tokio::test]
async fn a_reserved_listing_is_erased() {
    let (app, seller, _) = spawn_app_with_members().await;
    let listing = seller.create_listing().await;
    seller.set_listing_status(&listing, "reserved").await;

    app.delete_account(&seller).await;

    assert_eq!(app.count_rows("listings").await, 0);
}

#[tokio::test]
async fn the_details_that_the_account_wrote_in_a_report_are_erased() {
    let (app, reporter, owner) = spawn_app_with_members().await;
    let report = json!({ "targetType": "user", "targetId": owner.id, "reason": "scam", "details": "I paid twice" });
    reporter.post("/reports", report).await.expect_status(201);

    app.delete_account(&reporter).await;

    assert_eq!(find_tables(&app, "I paid twice").await, NO_TABLES);
}

#[tokio::test]
async fn the_text_of_an_appeal_is_erased() {
    let (app, member, _) = spawn_app_with_members().await;
    let moderator = app.create_moderator().await;
    moderator.take_action("user", member.id, "suspend").await;
    let restriction = member.post_appeal(member.id).await.expect_status(201);

    app.delete_account(&member).await;

    let appeal_text = restriction["appeal"].get_string("text");
    assert_eq!(find_tables(&app, &appeal_text).await, NO_TABLES);
}

#[tokio::test]
async fn no_table_holds_the_email_of_a_barred_account() {
    let (app, member, _) = spawn_app_with_members().await;
    app.suspend_user(&member).await;

    app.delete_account(&member).await;

    assert_eq!(find_tables(&app, &member.email).await, NO_TABLES);
}

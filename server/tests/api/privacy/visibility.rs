use super::fixture::*;
use super::route_scan::RouteScan;

const NO_OPERATIONS: [&str; 0] = [];

fn list_identity_texts(scenario: &Scenario) -> Vec<String> {
    vec![NICKNAME.into(), scenario.avatar_url.clone()]
}

fn list_content_texts(scenario: &Scenario) -> Vec<String> {
    vec![
        CAPTION.into(),
        COMMENT.into(),
        LISTING_TITLE.into(),
        get_photo_url(&scenario.social.post),
        get_photo_url(&scenario.market.listing),
    ]
}

fn list_message_texts(scenario: &Scenario) -> Vec<String> {
    vec![MESSAGE.into(), scenario.get_chat_photo_path()]
}

/// Returns the viewer's unread notifications, unread messages, listings found and comments on their post.
async fn read_counts(scenario: &Scenario) -> [u64; 4] {
    let viewer = &scenario.viewer;
    let read_count = async |path| viewer.get(path).await.expect_status(200)["count"].take();
    let counts = [
        read_count("/notifications/unread-count").await,
        read_count("/threads/unread-count").await,
        read_count("/listings/count?q=zebra").await,
        viewer.get_post(&scenario.social.viewer_post).await["commentCount"].take(),
    ];
    counts.map(|count| count.as_u64().unwrap())
}

/// A share page is the same for every visitor, so a block does not change it.
async fn assert_block_hides_subject(scenario: &Scenario, expected_identity_operations: &[&str]) {
    let scan = RouteScan::run(scenario).await;
    assert_eq!(
        scan.find_operations(&list_identity_texts(scenario)),
        expected_identity_operations
    );
    assert_eq!(
        scan.find_operations(&list_content_texts(scenario)),
        ["get_share_page"]
    );
    assert_eq!(
        scan.find_operations(&list_message_texts(scenario)),
        NO_OPERATIONS
    );
    assert_eq!(read_counts(scenario).await, [0, 0, 0, 0]);
}

#[tokio::test]
async fn the_scan_finds_every_record_of_an_unrestricted_member() {
    let scenario = Scenario::create().await;

    let scan = RouteScan::run(&scenario).await;

    let texts = [
        list_identity_texts(&scenario),
        list_content_texts(&scenario),
        list_message_texts(&scenario),
        vec![BIO.into(), REVIEW.into()],
    ];
    for text in texts.concat() {
        assert_ne!(scan.find_operations(&[&text]), NO_OPERATIONS, "{text}");
    }
    assert_eq!(read_counts(&scenario).await, [7, 2, 1, 1]);
}

#[tokio::test]
async fn no_route_or_badge_shows_hidden_content() {
    let scenario = Scenario::create().await;

    scenario.hide_content().await;

    let scan = RouteScan::run(&scenario).await;
    let texts = [
        list_content_texts(&scenario),
        list_message_texts(&scenario),
        vec![REVIEW.into()],
    ];
    assert_eq!(scan.find_operations(&texts.concat()), NO_OPERATIONS);
    assert_eq!(read_counts(&scenario).await, [4, 0, 0, 0]);
}

#[tokio::test]
async fn a_hidden_member_appears_only_among_the_reportable_chat_partners() {
    let scenario = Scenario::create().await;

    scenario
        .app
        .update_user(&scenario.subject, "hidden_at = now()")
        .await;

    let scan = RouteScan::run(&scenario).await;
    assert_eq!(
        scan.find_operations(&list_identity_texts(&scenario)),
        ["list_chat_partners"]
    );
    let texts = [list_content_texts(&scenario), vec![BIO.into()]];
    assert_eq!(scan.find_operations(&texts.concat()), NO_OPERATIONS);
    assert_eq!(read_counts(&scenario).await, [3, 2, 0, 0]);
}

#[tokio::test]
async fn no_route_or_badge_shows_a_suspended_member() {
    let scenario = Scenario::create().await;

    scenario.app.suspend_user(&scenario.subject).await;

    let scan = RouteScan::run(&scenario).await;
    let texts = [
        list_identity_texts(&scenario),
        list_content_texts(&scenario),
        list_message_texts(&scenario),
        vec![BIO.into()],
    ];
    assert_eq!(scan.find_operations(&texts.concat()), NO_OPERATIONS);
    assert_eq!(read_counts(&scenario).await, [0, 0, 0, 0]);
}

#[tokio::test]
async fn a_block_hides_the_blocked_member_from_the_blocker() {
    let scenario = Scenario::create().await;

    scenario.viewer.block_user(&scenario.subject).await;

    assert_block_hides_subject(
        &scenario,
        &["get_share_page", "list_blocks", "list_chat_partners"],
    )
    .await;
}

#[tokio::test]
async fn a_block_hides_the_blocker_from_the_blocked_member() {
    let scenario = Scenario::create().await;

    scenario.subject.block_user(&scenario.viewer).await;

    assert_block_hides_subject(&scenario, &["get_share_page", "list_chat_partners"]).await;
}

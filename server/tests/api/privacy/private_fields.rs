use super::fixture::Scenario;
use super::route_scan::RouteScan;
use crate::support::*;

const NO_OPERATIONS: [&str; 0] = [];

#[tokio::test]
async fn no_route_discloses_the_email_or_auth_subject_of_another_member() {
    let scenario = Scenario::create().await;
    let subject = &scenario.subject;
    scenario
        .app
        .update_user(subject, "auth_subject = 'issuer#subject-1'")
        .await;

    let scan = RouteScan::run(&scenario).await;

    assert_eq!(
        scan.find_operations(&[&subject.email, "issuer#subject-1"]),
        NO_OPERATIONS
    );
}

#[tokio::test]
async fn no_route_discloses_the_delivery_details_of_another_member() {
    let scenario = Scenario::create().await;
    let entry = scenario.event.get_entry(&scenario.subject).await;
    let delivery = &entry["claim"]["delivery"];
    let details = ["recipientName", "phone", "address"].map(|field| delivery.get_string(field));

    let scan = RouteScan::run(&scenario).await;

    assert_eq!(scan.find_operations(&details), NO_OPERATIONS);
}

#[tokio::test]
async fn the_liked_list_holds_no_like_of_another_member() {
    let app = TestApp::spawn().await;
    let (member, viewer) = (app.create_member().await, app.create_member().await);
    member
        .like_target("post", viewer.create_post().await.get_id())
        .await;

    assert!(viewer.list_all_items("/me/likes").await.is_empty());
}

//! The chats and trades of a member whose profile is hidden.

use super::fixture::Fixture;

#[tokio::test]
async fn a_thread_continues_without_the_name_of_a_hidden_partner() {
    let fixture = Fixture::spawn().await;
    let thread = fixture.open_thread().await;

    fixture.moderate_owner("hide").await;

    let thread = fixture.member.get_thread(&thread).await;
    assert!(thread["partner"].is_null());
    assert_eq!(thread["partnerStatus"], "active");
}

#[tokio::test]
async fn the_message_of_a_hidden_member_notifies_without_their_name() {
    let fixture = Fixture::spawn().await;
    let thread = fixture.open_thread().await;
    fixture.moderate_owner("hide").await;

    fixture.owner.send_message(&thread, "Still here").await;

    assert_eq!(
        fixture.member.list_notification_bodies().await,
        ["Unavailable member: Still here"]
    );
}

#[tokio::test]
async fn the_trade_of_a_hidden_seller_notifies_without_their_name() {
    let fixture = Fixture::spawn().await;
    let listing = fixture.owner.create_listing().await;
    fixture.member.contact_seller(&listing).await;
    fixture.moderate_owner("hide").await;

    let completion = fixture.owner.post_completion(&listing, &fixture.member);
    completion.await.expect_status(200);

    assert_eq!(
        fixture.member.list_notification_bodies().await,
        ["Unavailable member completed your trade for Tiger High at ₩248,000. How was it?"]
    );
}

use twofold_server::database::create_pool;
use twofold_server::entries::anonymize_entrant;

use crate::support::*;

async fn anonymize_account(app: &TestApp, user: &TestUser) {
    app.update_user(user, "deleted_at = now()").await;
    let pool = create_pool(&app.state.config);
    let mut transaction = pool.begin().await.unwrap();
    anonymize_entrant(&mut transaction, user.id).await.unwrap();
    transaction.commit().await.unwrap();
    pool.close().await;
}

#[tokio::test]
async fn the_ticket_stays_without_its_user_and_is_excluded() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let entrant = app.create_entrant(&event).await;
    let entry = event.get_entry(&entrant).await;

    anonymize_account(&app, &entrant).await;

    assert_eq!(
        app.count_rows("entries WHERE num_nonnulls(user_id, mailbox_hash) = 0")
            .await,
        1
    );
    assert_eq!(
        app.draw_event(&event).await["excludedTicketIds"],
        json!([entry["ticketId"]])
    );
}

#[tokio::test]
async fn a_pending_claim_promotes_the_next_rank_and_the_proof_stays_valid() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [winner, next_entrant] = app.draw_entrants(&event).await;
    let mut expected_proof = event.get_as_manager("draw").await;

    anonymize_account(&app, &winner).await;

    expected_proof["promotedTicketIds"] = json!([event.get_entry(&next_entrant).await["ticketId"]]);
    assert_eq!(event.get_as_manager("draw").await, expected_proof);
}

#[tokio::test]
async fn a_fulfilled_claim_stays_without_personal_details() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [winner, _] = app.draw_entrants(&event).await;
    let claim = event.claim_prize(&winner).await;
    event
        .post_claim_action(&claim, "fulfill", json!({ "trackingNumber": "6800" }))
        .await
        .expect_status(200);

    anonymize_account(&app, &winner).await;

    assert_eq!(event.get_detail(&event.manager).await["fulfilledCount"], 1);
    assert_eq!(
        app.count_rows("claims WHERE num_nonnulls(user_id, delivery, tracking_number) > 0")
            .await,
        0
    );
}

use futures_util::future::join_all;
use sqlx::{AssertSqlSafe, PgTransaction};
use twofold_server::entries::{EntryRequest, EntryWriter};

use crate::support::*;

/// Runs `sql` in a transaction that stays open, and so keeps its locks.
async fn begin_transaction_with(app: &TestApp, sql: &str) -> PgTransaction<'static> {
    app.drain_jobs().await;
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::raw_sql(AssertSqlSafe(sql))
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

/// Sends `request` and returns once `waiter_count` statements are waiting for locks.
async fn send_until_blocked(
    app: &TestApp,
    request: TestRequest,
    waiter_count: i64,
) -> tokio::task::JoinHandle<TestResponse> {
    let response = tokio::spawn(request.into_future());
    let waiters =
        "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_until("the request is blocked", async || {
        app.count_rows(waiters).await == waiter_count
    })
    .await;
    response
}

/// Stops an entry after it has locked its event and before it commits.
const DELAY_ENTRIES: &str = "LOCK entry_counts IN SHARE MODE";

#[tokio::test]
async fn concurrent_requests_create_one_entry() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let member = app.create_member().await;

    let responses = send_concurrently((0..4).map(|_| event.enter(&member))).await;

    assert_eq!(sort_statuses(&responses), [200, 200, 200, 201]);
    assert!(
        responses
            .iter()
            .all(|response| response.body == responses[0].body)
    );
    assert_eq!(event.get_detail(&member).await["entryCount"], 1);
}

#[tokio::test]
async fn a_duplicate_of_an_uncommitted_entry_returns_that_entry() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let member = app.create_member().await;
    let ticket_id = "0123456789abcdef0123456789abcdef";
    let insertion = format!(
        "INSERT INTO entries (event_id, user_id, ticket_id) VALUES ('{}', '{}', '{ticket_id}')",
        event.id, member.id
    );
    let other_process = begin_transaction_with(&app, &insertion).await;

    let duplicate = send_until_blocked(&app, event.enter(&member), 1).await;
    other_process.commit().await.unwrap();

    assert_eq!(
        duplicate.await.unwrap().expect_status(200)["ticketId"],
        ticket_id
    );
}

#[tokio::test]
async fn an_invalid_entry_does_not_fail_its_batch() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let (first, second) = (app.create_member().await, app.create_member().await);
    let writer = EntryWriter::spawn(app.pool.clone());
    let requests = [
        (event.id, first.id, None),
        (Uuid::new_v4(), first.id, None),
        (event.id, event.manager.id, None),
        (
            event.id,
            app.create_member().await.id,
            Some("XL".to_owned()),
        ),
        (event.id, second.id, None),
    ];

    // Every request is queued before this test's single-threaded runtime runs the writer.
    let results = join_all(requests.map(|(event_id, user_id, size)| {
        writer.write_entry(EntryRequest {
            event_id,
            user_id,
            size,
        })
    }))
    .await;

    let codes: Vec<_> = results
        .into_iter()
        .map(|result| result.err().map(|error| error.code))
        .collect();
    assert_eq!(
        codes,
        [
            None,
            Some("not_found"),
            Some("own_brand_event"),
            Some("validation_failed"),
            None
        ]
    );
    assert_eq!(app.count_rows("entries").await, 2);
}

#[tokio::test]
async fn an_entry_in_flight_at_the_close_takes_part_in_the_draw() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let member = app.create_member().await;
    let delay = begin_transaction_with(&app, DELAY_ENTRIES).await;
    let mut clock_change = begin_transaction_with(&app, "SELECT FROM events FOR UPDATE").await;
    let entry = send_until_blocked(&app, event.enter(&member), 1).await;

    // The event ends just after the entry's transaction began.
    let end_now =
        "UPDATE events SET ends_at = statement_timestamp(), announce_at = statement_timestamp()";
    sqlx::query(end_now)
        .execute(&mut *clock_change)
        .await
        .unwrap();
    clock_change.commit().await.unwrap();
    app.wait_for_row(
        "pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'",
    )
    .await;
    let draw = send_until_blocked(&app, event.post_as_manager("draw", json!({})), 2).await;
    delay.commit().await.unwrap();

    let entry = entry.await.unwrap().expect_status(201);
    assert_eq!(
        draw.await.unwrap().expect_status(200)["winningTicketIds"],
        json!([entry["ticketId"]])
    );
}

#[tokio::test]
async fn an_entry_that_waited_for_the_close_is_refused() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let member = app.create_member().await;
    let close = begin_transaction_with(&app, "UPDATE events SET ticket_list_hash = ''").await;

    let entry = send_until_blocked(&app, event.enter(&member), 1).await;
    close.commit().await.unwrap();

    entry.await.unwrap().expect_error(409, "entry_closed");
    assert_eq!(app.count_rows("entries").await, 0);
}

#[tokio::test]
async fn an_entry_in_flight_freezes_the_terms() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let request = event.enter(&app.create_member().await);
    let delay = begin_transaction_with(&app, DELAY_ENTRIES).await;
    let entry = send_until_blocked(&app, request, 1).await;

    let request = event
        .manager
        .patch(event.get_path(), json!({ "winnerCount": 9 }));
    let edit = send_until_blocked(&app, request, 2).await;
    delay.commit().await.unwrap();

    entry.await.unwrap().expect_status(201);
    edit.await.unwrap().expect_error(409, "event_terms_frozen");
}

#[tokio::test]
async fn two_concurrent_draws_give_one_result_and_one_notification_each() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "winnerCount": 2 })).await;
    let entrants = app.create_entrants(&event, 5).await;
    app.drain_jobs().await;
    app.advance_event_clock(&event, 49).await;

    let draws = send_concurrently([0, 1].map(|_| event.post_as_manager("draw", json!({})))).await;
    app.drain_jobs().await;

    assert_eq!(draws[0].expect_status(200), draws[1].expect_status(200));
    let mut results = Vec::new();
    for entrant in &entrants {
        assert_eq!(entrant.list_notification_bodies().await.len(), 1);
        results.push(event.get_entry(entrant).await.get_string("result"));
    }
    results.sort();
    assert_eq!(results, ["lost", "lost", "lost", "won", "won"]);
    assert_eq!(app.count_rows("notifications").await, 5);
}

#[tokio::test]
async fn concurrent_declines_promote_different_entrants() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "winnerCount": 2 })).await;
    let [first, second, third, fourth, fifth] = app.draw_entrants(&event).await;

    let declines = [&first, &second, &first].map(|winner| event.decline_prize(winner));
    for response in send_concurrently(declines).await {
        response.expect_status(200);
    }

    for (entrant, expected_result) in [(third, "won"), (fourth, "won"), (fifth, "lost")] {
        assert_eq!(event.get_entry(&entrant).await["result"], expected_result);
    }
}

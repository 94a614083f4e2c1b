use super::fixture::Fixture;
use crate::support::*;

#[tokio::test]
async fn every_type_of_target_can_be_reported() {
    let fixture = Fixture::spawn().await;

    for (target_type, id) in fixture.create_targets().await {
        fixture.member.create_report(target_type, id).await;

        let case = fixture.moderator.get_case(id).await;
        assert_eq!(case["owner"]["nickname"], "jun.archive", "{target_type}");
    }
}

#[tokio::test]
async fn concurrent_repeats_leave_one_report() {
    let fixture = Fixture::spawn().await;

    let responses =
        send_concurrently((0..4).map(|_| fixture.member.post_report("post", fixture.post_id)))
            .await;

    assert_eq!(sort_statuses(&responses), [200, 200, 200, 201]);
    assert_eq!(fixture.app.count_rows("reports").await, 1);
}

#[tokio::test]
async fn refuses_a_report_on_oneself_or_own_content() {
    let fixture = Fixture::spawn().await;

    for (target_type, id) in [("user", fixture.owner.id), ("post", fixture.post_id)] {
        fixture
            .owner
            .post_report(target_type, id)
            .await
            .expect_error(422, "self_report");
    }
}

#[tokio::test]
async fn an_id_of_another_type_is_not_found() {
    let fixture = Fixture::spawn().await;

    fixture
        .member
        .post_report("listing", fixture.post_id)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn hidden_content_is_not_found() {
    let fixture = Fixture::spawn().await;
    fixture.moderate_post("hide").await;

    fixture
        .member
        .post_report("post", fixture.post_id)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn only_the_recipient_can_report_a_message() {
    let fixture = Fixture::spawn().await;
    let message = fixture
        .owner
        .send_message(&fixture.open_thread().await, "Hi")
        .await;
    let outsider = fixture.app.create_member().await;

    outsider
        .post_report("message", message.get_id())
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn every_type_of_target_can_be_reported_across_a_block() {
    let fixture = Fixture::spawn().await;
    let targets = fixture.create_targets().await;

    fixture.owner.block_user(&fixture.member).await;

    for (target_type, id) in targets {
        let response = fixture.member.post_report(target_type, id).await;
        assert_eq!(response.status, 201, "{target_type}");
    }
}

async fn report_comments(fixture: &Fixture, report_count: usize) -> Vec<TestResponse> {
    let mut requests = Vec::new();
    for _ in 0..report_count {
        let comment = fixture.owner.create_comment(&fixture.post, "Hi").await;
        requests.push(fixture.member.post_report("comment", comment.get_id()));
    }
    send_concurrently(requests).await
}

#[tokio::test]
async fn accepts_20_of_24_concurrent_reports_by_one_member() {
    let fixture = Fixture::spawn().await;

    let responses = report_comments(&fixture, 24).await;

    assert_eq!(
        sort_statuses(&responses),
        [vec![201; 20], vec![429; 4]].concat()
    );
}

#[tokio::test]
async fn the_21st_report_can_be_retried_after_24_hours() {
    let fixture = Fixture::spawn().await;
    report_comments(&fixture, 20).await;

    let response = fixture.member.post_report("post", fixture.post_id).await;

    response.expect_error(429, "report_limit_reached");
    let delay_seconds: u32 = response.get_header("retry-after").parse().unwrap();
    assert!(
        (80_000..=86_400).contains(&delay_seconds),
        "{delay_seconds}"
    );
}

#[tokio::test]
async fn a_report_leaves_the_daily_limit_after_24_hours() {
    let fixture = Fixture::spawn().await;
    report_comments(&fixture, 20).await;
    fixture
        .app
        .execute_sql("UPDATE reports SET created_at = now() - interval '24 hours'")
        .await;

    fixture
        .member
        .post_report("post", fixture.post_id)
        .await
        .expect_status(201);
}

#[tokio::test]
async fn a_repeated_idempotency_key_returns_the_first_report() {
    let fixture = Fixture::spawn().await;
    let post_with_key = |target_type, id| {
        fixture
            .member
            .post_report(target_type, id)
            .header("Idempotency-Key", "first")
    };
    let first_report = post_with_key("post", fixture.post_id)
        .await
        .expect_status(201);

    let repeat = post_with_key("user", fixture.owner.id).await;

    assert_eq!(repeat.expect_status(201), first_report);
    assert_eq!(fixture.app.count_rows("reports").await, 1);
}

#[tokio::test]
async fn concurrent_repeats_of_an_idempotency_key_return_one_report() {
    let fixture = Fixture::spawn().await;
    let requests = (0..4).map(|_| {
        fixture
            .member
            .post_report("post", fixture.post_id)
            .header("Idempotency-Key", "first")
    });

    let responses = send_concurrently(requests).await;

    let id: Uuid = fixture.app.query_scalar("SELECT id FROM reports").await;
    for response in responses {
        assert_eq!(response.expect_status(201).get_id(), id);
    }
}

#[tokio::test]
async fn every_repeat_of_a_request_that_found_an_existing_report_is_200() {
    let fixture = Fixture::spawn().await;
    let report = fixture.member.create_report("post", fixture.post_id).await;

    for _ in 0..2 {
        let request = fixture.member.post_report("post", fixture.post_id);
        let response = request.header("Idempotency-Key", "second").await;

        assert_eq!(response.expect_status(200), report);
    }
}

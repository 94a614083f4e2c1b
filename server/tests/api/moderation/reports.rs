use super::fixture::Fixture;
use crate::support::*;

#[tokio::test]
async fn every_type_of_target_can_be_reported_and_hidden() {
    let fixture = Fixture::spawn().await;
    let listing = fixture.owner.create_listing().await;
    let thread = fixture.member.open_thread(&listing).await;
    let sold_listing = fixture.owner.sell_to(&fixture.member).await;
    let targets = [
        (
            "comment",
            fixture
                .owner
                .create_comment(&fixture.post, "Hi")
                .await
                .get_id(),
        ),
        (
            "message",
            fixture.owner.send_message(&thread, "Hi").await.get_id(),
        ),
        (
            "review",
            fixture.owner.create_review(&sold_listing, 1).await.get_id(),
        ),
        ("listing", listing.get_id()),
        ("post", fixture.post_id),
        ("user", fixture.owner.id),
    ];

    for (target_type, id) in targets {
        fixture.member.create_report(target_type, id).await;
        fixture.moderator.take_action(target_type, id, "hide").await;

        let case = fixture.moderator.get_case(id).await;
        assert_eq!(case["status"], "hidden", "{target_type}");
        assert_eq!(case["owner"]["nickname"], "jun.archive", "{target_type}");
    }
    let nouns = ["profile", "post", "listing", "review", "message", "comment"];
    let expected = nouns.map(|noun| format!("A moderator hid your {noun}: See the rules"));
    assert_eq!(
        fixture.owner.list_notification_bodies().await[..6],
        expected
    );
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
async fn reporting_works_across_a_block() {
    let fixture = Fixture::spawn().await;
    let message = fixture
        .owner
        .send_message(&fixture.open_thread().await, "Hi")
        .await;
    fixture
        .app
        .insert_block(&fixture.owner, &fixture.member)
        .await;

    for (target_type, id) in [("user", fixture.owner.id), ("message", message.get_id())] {
        fixture
            .member
            .post_report(target_type, id)
            .await
            .expect_status(201);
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

    let refusals: Vec<_> = responses
        .iter()
        .filter(|response| response.status != 201)
        .collect();
    assert_eq!(refusals.len(), 4);
    refusals[0].expect_error(429, "report_limit_reached");
    assert!(
        refusals[0]
            .get_header("retry-after")
            .parse::<u32>()
            .unwrap()
            > 80_000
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

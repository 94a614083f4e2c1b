use chrono::{TimeDelta, Utc};
use wiremock::matchers::{method, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::*;

struct Fixture {
    app: TestApp,
    relay: MockServer,
    /// Has registered the iOS token `phone`.
    member: TestUser,
}

impl Fixture {
    async fn spawn() -> Self {
        let relay = MockServer::start().await;
        let app = TestApp::spawn_with(&[("PUSH_RELAY_URL", &relay.uri())]).await;
        let member = app.create_member().await;
        register_token(&member, "phone", "ios").await;
        let fixture = Self { app, relay, member };
        fixture.set_response(200, json!([])).await;
        fixture
    }

    /// Also clears the recorded requests.
    async fn set_response(&self, status: u16, logs: Value) {
        let body = json!({ "counts": 1, "logs": logs, "success": "ok" });
        let response = ResponseTemplate::new(status).set_body_json(body);
        self.relay.reset().await;
        Mock::given(method("POST"))
            .and(path("/api/push"))
            .respond_with(response)
            .mount(&self.relay)
            .await;
    }

    async fn list_pushes(&self) -> Vec<Value> {
        let requests = self.relay.received_requests().await.unwrap();
        let bodies = requests
            .iter()
            .map(|request| request.body_json::<Value>().unwrap());
        bodies
            .flat_map(|body| body["notifications"].as_array().unwrap().clone())
            .collect()
    }

    /// Notifies the member of a release and returns what the relay received.
    async fn send_release(&self) -> Vec<Value> {
        send_text(&self.app, &RELEASE, &self.member, "Ink High").await;
        self.app.drain_jobs().await;
        self.list_pushes().await
    }

    /// Leaves the relay failing and a push job waiting for its retry.
    async fn fail_first_attempt(&self) {
        self.set_response(503, json!([])).await;
        send_text(&self.app, &RELEASE, &self.member, "Ink High").await;
        self.app.wait_for_job_failure().await;
    }

    /// Leaves a job waiting to retry a push that reached `phone` but failed for `tablet`.
    async fn fail_push_to_tablet(&self) {
        register_token(&self.member, "tablet", "ios").await;
        let log =
            json!({ "type": "failed-push", "token": "tablet", "error": "ServiceUnavailable" });
        self.set_response(200, json!([log])).await;
        send_text(&self.app, &RELEASE, &self.member, "Ink High").await;
        self.app.wait_for_job_failure().await;
    }

    async fn retry_pushes(&self) -> Vec<Value> {
        self.set_response(200, json!([])).await;
        wait_until("the retry succeeds", async || {
            self.app.count_rows("jobs").await == 0
        })
        .await;
        self.list_pushes().await
    }

    /// Cancels an event whose entrant has a device of `platform`. Returns the event's ID and the
    /// pushes without an alert.
    async fn cancel_entered_event(&self, platform: &str) -> (Uuid, Vec<Value>) {
        let event = self.app.create_event(json!({})).await;
        let entrant = self.app.create_entrant(&event).await;
        register_token(&entrant, "tablet", platform).await;
        event.cancel().await;
        self.app.drain_jobs().await;
        let mut pushes = self.list_pushes().await;
        pushes.retain(|push| push.get("message").is_none());
        (event.id, pushes)
    }

    fn get_reminder_path(&self) -> String {
        format!("/me/device-reminders/release/{}", self.member.id)
    }

    async fn set_reminder(&self, delay: TimeDelta) {
        let body = json!({ "firesAt": Utc::now() + delay });
        self.member
            .put(self.get_reminder_path(), body)
            .await
            .expect_status(204);
    }

    async fn get_reference(&self) -> Value {
        let id = self.member.get("/notifications").await.expect_items()[0].get_id();
        json!({ "id": id, "kind": "release", "targetType": "user", "targetId": self.member.id })
    }
}

#[tokio::test]
async fn an_ios_push_carries_its_data_as_an_object() {
    let fixture = Fixture::spawn().await;

    let pushes = fixture.send_release().await;

    let reference = fixture.get_reference().await;
    let expected = json!({
        "platform": 1,
        "tokens": ["phone"],
        "message": "Ink High",
        "topic": "app.twofold.mobile",
        "sound": "default",
        "collapse_id": reference["id"],
        "data": { "body": reference },
    });
    assert_eq!(pushes, [expected]);
}

#[tokio::test]
async fn an_android_push_carries_its_data_as_json_text() {
    let fixture = Fixture::spawn().await;
    register_token(&fixture.member, "phone", "android").await;

    let pushes = fixture.send_release().await;

    let data: Value = pushes[0]["data"].get_string("body").parse().unwrap();
    assert_eq!(pushes[0]["platform"], 2);
    assert_eq!(data, fixture.get_reference().await);
}

#[tokio::test]
async fn a_cancelled_event_sends_a_background_push_to_ios() {
    let fixture = Fixture::spawn().await;

    let (event_id, background_pushes) = fixture.cancel_entered_event("ios").await;

    let expected = json!({
        "platform": 1,
        "tokens": ["tablet"],
        "topic": "app.twofold.mobile",
        "push_type": "background",
        "priority": "normal",
        "content_available": true,
        "data": { "body": { "cancelledTargetId": event_id } },
    });
    assert_eq!(background_pushes, [expected]);
}

#[tokio::test]
async fn a_cancelled_event_sends_a_data_only_push_to_android() {
    let fixture = Fixture::spawn().await;

    let (event_id, background_pushes) = fixture.cancel_entered_event("android").await;

    let expected = json!({
        "platform": 2,
        "tokens": ["tablet"],
        "android": { "priority": "high" },
        "data": { "body": json!({ "cancelledTargetId": event_id }).to_string() },
    });
    assert_eq!(background_pushes, [expected]);
}

#[tokio::test]
async fn a_push_uses_the_language_in_which_its_token_was_registered() {
    let fixture = Fixture::spawn().await;
    let request = fixture
        .member
        .put("/me/push-tokens/tablet", json!({ "platform": "ios" }));
    request
        .header("Accept-Language", "ko")
        .await
        .expect_status(204);

    let pushes = fixture.send_release().await;

    assert_eq!(
        collect_strings(&pushes, "message"),
        ["Ink High", "Ink High 알림"]
    );
}

#[tokio::test]
async fn recipients_are_pushed_in_batches_of_500() {
    let fixture = Fixture::spawn().await;
    let sql = "WITH members AS (INSERT INTO users SELECT FROM generate_series(1, 600) RETURNING id),
            devices AS (INSERT INTO sessions (user_id) SELECT id FROM members RETURNING id, user_id),
            tokens AS (INSERT INTO push_tokens SELECT id, user_id, id, 'android', 'en' FROM devices)
        SELECT array_agg(id) FROM members";
    let user_ids: Vec<Uuid> = fixture.app.query_scalar(sql).await;
    let notification = build_notification(&RELEASE, &fixture.member, "Ink High");

    let mut connection = fixture.app.pool.acquire().await.unwrap();
    notifications::notify(&mut connection, &notification, &user_ids)
        .await
        .unwrap();
    fixture.app.drain_jobs().await;

    let pushes = fixture.list_pushes().await;
    let mut token_counts: Vec<_> = pushes
        .iter()
        .map(|push| push["tokens"].as_array().unwrap().len())
        .collect();
    token_counts.sort();
    assert_eq!(token_counts, [100, 500]);
}

#[tokio::test]
async fn a_request_holds_at_most_100_messages() {
    let fixture = Fixture::spawn().await;
    let member = &fixture.member;
    let releases: Vec<_> = (0..101)
        .map(|index| build_notification(&RELEASE, member, &index.to_string()))
        .collect();
    let entries: Vec<_> = releases
        .iter()
        .map(|release| (release, member.id))
        .collect();

    let mut connection = fixture.app.pool.acquire().await.unwrap();
    notifications::notify_each(&mut connection, &entries)
        .await
        .unwrap();
    fixture.app.drain_jobs().await;

    assert_eq!(fixture.list_pushes().await.len(), 101);
    assert_eq!(fixture.relay.received_requests().await.unwrap().len(), 2);
}

#[tokio::test]
async fn a_disabled_kind_is_not_pushed() {
    let fixture = Fixture::spawn().await;
    set_preference(&fixture.member, "release", false).await;

    assert!(fixture.send_release().await.is_empty());
}

#[tokio::test]
async fn a_release_is_not_pushed_to_the_device_that_holds_the_reminder() {
    let fixture = Fixture::spawn().await;
    register_token(
        &fixture.app.create_session(fixture.member.id).await,
        "tablet",
        "ios",
    )
    .await;
    fixture.set_reminder(TimeDelta::zero()).await;

    assert_eq!(fixture.send_release().await[0]["tokens"], json!(["tablet"]));
}

#[tokio::test]
async fn a_reminder_for_an_outdated_time_does_not_suppress_the_push() {
    let fixture = Fixture::spawn().await;
    fixture.set_reminder(TimeDelta::days(1)).await;

    assert_eq!(fixture.send_release().await.len(), 1);
}

#[tokio::test]
async fn a_deleted_reminder_does_not_suppress_the_push() {
    let fixture = Fixture::spawn().await;
    fixture.set_reminder(TimeDelta::zero()).await;
    fixture
        .member
        .delete(fixture.get_reminder_path())
        .await
        .expect_status(204);

    assert_eq!(fixture.send_release().await.len(), 1);
}

#[tokio::test]
async fn a_push_is_retried_after_the_relay_fails() {
    let fixture = Fixture::spawn().await;
    fixture.fail_first_attempt().await;

    let pushes = fixture.retry_pushes().await;

    assert_eq!(collect_strings(&pushes, "message"), ["Ink High"]);
}

#[tokio::test]
async fn a_push_is_retried_only_for_the_token_that_the_relay_reports_as_failed() {
    let fixture = Fixture::spawn().await;
    fixture.fail_push_to_tablet().await;

    let pushes = fixture.retry_pushes().await;

    assert_eq!(pushes.last().unwrap()["tokens"], json!(["tablet"]));
}

#[tokio::test]
async fn a_token_with_a_temporary_failure_is_kept() {
    let fixture = Fixture::spawn().await;

    fixture.fail_push_to_tablet().await;

    assert_eq!(fixture.app.count_rows("push_tokens").await, 2);
}

#[tokio::test]
async fn the_retries_for_a_token_end_when_it_is_unregistered() {
    let fixture = Fixture::spawn().await;
    fixture.fail_push_to_tablet().await;

    fixture
        .member
        .delete("/me/push-tokens/tablet")
        .await
        .expect_status(204);

    wait_until("the job ends", async || {
        fixture.app.count_rows("jobs").await == 0
    })
    .await;
}

#[tokio::test]
async fn retries_end_after_a_day() {
    let fixture = Fixture::spawn().await;
    fixture.fail_first_attempt().await;

    fixture
        .app
        .execute_sql("UPDATE notifications SET created_at = now() - interval '25 hours'")
        .await;

    wait_until("the job ends", async || {
        fixture.app.count_rows("jobs").await == 0
    })
    .await;
    assert_eq!(
        fixture.member.list_notification_bodies().await,
        ["Ink High"]
    );
}

#[tokio::test]
async fn only_the_tokens_reported_as_dead_are_deleted() {
    let fixture = Fixture::spawn().await;
    for token in [
        "uninstalled",
        "0123456789masked0123456789",
        "0123456789intact0123456789",
    ] {
        register_token(&fixture.member, token, "android").await;
    }
    let logs = json!([
        { "type": "failed-push", "token": "uninstalled", "error": "Requested entity was not found." },
        { "type": "failed-push", "token": "**********masked**********", "error": "Unregistered" },
    ]);
    fixture.set_response(200, logs).await;

    fixture.send_release().await;

    let sql = "SELECT array_agg(token ORDER BY token) FROM push_tokens";
    assert_eq!(
        fixture.app.query_scalar::<Vec<String>>(sql).await,
        ["0123456789intact0123456789", "phone"]
    );
}

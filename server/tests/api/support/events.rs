//! Builders of events, entries and draws.

use chrono::{TimeDelta, Utc};

use super::{JsonFields, TestApp, TestRequest, TestUser, Uuid, Value, json, merge_fields};

pub struct TestEvent {
    pub id: Uuid,
    pub brand_id: Uuid,
    pub manager: TestUser,
}

/// Returns the RFC 3339 time `hour_count` hours from now.
pub fn format_time_in_hours(hour_count: i64) -> String {
    (Utc::now() + TimeDelta::hours(hour_count)).to_rfc3339()
}

/// A valid body for `POST /events`: open for 24 more hours, with one delivered gift.
pub fn build_event(overrides: Value) -> Value {
    let defaults = json!({
        "title": "Ink High raffle",
        "rules": "One entry per person.",
        "startsAt": format_time_in_hours(-1),
        "endsAt": format_time_in_hours(24),
        "announceAt": format_time_in_hours(48),
        "winnerCount": 1,
    });
    merge_fields(defaults, overrides)
}

/// A valid body for claiming a delivered prize.
pub fn build_delivery(overrides: Value) -> Value {
    let defaults = json!({
        "recipientName": "김하은",
        "phone": "01012345678",
        "address": "서울 종로구 자하문로 21",
        "consentAccepted": true,
    });
    merge_fields(defaults, overrides)
}

impl TestUser {
    pub async fn create_draft_event(&self, overrides: Value) -> TestEvent {
        let event = self
            .post("/events", build_event(overrides))
            .await
            .expect_status(201);
        TestEvent {
            id: event.get_id(),
            brand_id: event["brand"].get_id(),
            manager: self.clone(),
        }
    }

    pub async fn create_published_event(&self, overrides: Value) -> TestEvent {
        let event = self.create_draft_event(overrides).await;
        event
            .post_as_manager("publish", json!({}))
            .await
            .expect_status(200);
        event
    }
}

impl TestApp {
    /// Publishes an event of a new brand, "Hanul Athletic".
    pub async fn create_event(&self, overrides: Value) -> TestEvent {
        let manager = self.create_manager_of("Hanul Athletic").await;
        manager.create_published_event(overrides).await
    }

    pub async fn create_manager_of(&self, brand_name: &str) -> TestUser {
        self.create_brand_manager(self.create_brand(brand_name).await)
            .await
    }

    pub async fn create_entrant(&self, event: &TestEvent) -> TestUser {
        let member = self.create_member().await;
        event.enter(&member).await.expect_status(201);
        member
    }

    pub async fn create_entrants(&self, event: &TestEvent, count: usize) -> Vec<TestUser> {
        futures_util::future::join_all((0..count).map(|_| self.create_entrant(event))).await
    }

    /// Moves every time of the event and its claims `hour_count` hours into the past. Scheduled
    /// jobs keep their times, as if the scheduler had stopped.
    pub async fn advance_event_clock(&self, event: &TestEvent, hour_count: u32) {
        let (id, shift) = (event.id, format!("interval '{hour_count} hours'"));
        self.execute_sql(format!(
            "WITH event AS (
                 UPDATE events SET starts_at = starts_at - {shift}, ends_at = ends_at - {shift},
                     announce_at = announce_at - {shift}
                 WHERE id = '{id}'
             )
             UPDATE claims SET claim_by = claim_by - {shift}, remind_at = remind_at - {shift},
                 fulfill_by = fulfill_by - {shift}, fulfilled_at = fulfilled_at - {shift}
             WHERE event_id = '{id}'"
        ))
        .await;
    }

    /// Passes `announceAt`, runs the draw and returns its proof.
    pub async fn draw_event(&self, event: &TestEvent) -> Value {
        self.drain_jobs().await;
        self.advance_event_clock(event, 49).await;
        event
            .post_as_manager("draw", json!({}))
            .await
            .expect_status(200)
    }

    /// Enters `COUNT` new members, runs the draw and returns them in rank order.
    pub async fn draw_entrants<const COUNT: usize>(&self, event: &TestEvent) -> [TestUser; COUNT] {
        let entrants = self.create_entrants(event, COUNT).await;
        self.draw_event(event).await;
        let mut ranking = Vec::new();
        for entrant in entrants {
            ranking.push((
                event.get_entry(&entrant).await["rank"].as_u64().unwrap(),
                entrant,
            ));
        }
        ranking.sort_by_key(|(rank, _)| *rank);
        std::array::from_fn(|index| ranking[index].1.clone())
    }
}

impl TestEvent {
    pub fn get_path(&self) -> String {
        format!("/events/{}", self.id)
    }

    pub fn build_path(&self, suffix: &str) -> String {
        format!("/events/{}/{suffix}", self.id)
    }

    /// Posts to a route of the event as its manager.
    pub fn post_as_manager(&self, suffix: &str, body: Value) -> TestRequest {
        self.manager.post(self.build_path(suffix), body)
    }

    /// Gets a route of the event as its manager, and asserts a 200.
    pub async fn get_as_manager(&self, suffix: &str) -> Value {
        self.manager
            .get(self.build_path(suffix))
            .await
            .expect_status(200)
    }

    pub fn enter(&self, member: &TestUser) -> TestRequest {
        member.post(self.build_path("entries"), json!({}))
    }

    pub async fn cancel(&self) -> Value {
        let cancellation = json!({ "reason": "The shipment was lost." });
        self.post_as_manager("cancel", cancellation)
            .await
            .expect_status(200)
    }

    /// Claims with valid delivery details, which a pickup ignores, and returns the claim.
    pub async fn claim_prize(&self, winner: &TestUser) -> Value {
        let request = winner.post(self.build_path("claim"), build_delivery(json!({})));
        request.await.expect_status(200)
    }

    pub fn decline_prize(&self, winner: &TestUser) -> TestRequest {
        winner.post(self.build_path("claim/decline"), json!({}))
    }

    /// Posts to a route of `claim` as the event's manager.
    pub fn post_claim_action(&self, claim: &Value, suffix: &str, body: Value) -> TestRequest {
        self.manager
            .post(format!("/claims/{}/{suffix}", claim.get_id()), body)
    }

    pub async fn get_detail(&self, viewer: &TestUser) -> Value {
        viewer.get(self.get_path()).await.expect_status(200)
    }

    pub async fn get_entry(&self, viewer: &TestUser) -> Value {
        self.get_detail(viewer).await["entry"].take()
    }
}

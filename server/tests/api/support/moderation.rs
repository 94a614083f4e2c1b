use super::*;

impl TestUser {
    pub fn post_report(&self, target_type: &str, target_id: Uuid) -> TestRequest {
        let report = json!({ "targetType": target_type, "targetId": target_id, "reason": "spam" });
        self.post("/reports", report)
    }

    pub async fn create_report(&self, target_type: &str, target_id: Uuid) -> Value {
        self.post_report(target_type, target_id)
            .await
            .expect_status(201)
    }

    pub fn post_action(&self, target_type: &str, target_id: Uuid, action: &str) -> TestRequest {
        let body = json!({
            "targetType": target_type,
            "targetId": target_id,
            "action": action,
            "reason": "See the rules",
        });
        self.post("/moderation/actions", body)
    }

    pub async fn take_action(&self, target_type: &str, target_id: Uuid, action: &str) -> Value {
        self.post_action(target_type, target_id, action)
            .await
            .expect_status(201)
    }

    pub async fn list_queue(&self) -> Vec<Value> {
        self.list_all_items("/moderation/queue").await
    }

    pub async fn get_case(&self, target_id: Uuid) -> Value {
        self.get(format!("/moderation/cases/{target_id}"))
            .await
            .expect_status(200)
    }

    pub async fn get_restriction(&self, target_id: Uuid) -> Value {
        self.get(format!("/me/restrictions/{target_id}"))
            .await
            .expect_status(200)
    }

    pub fn post_appeal(&self, target_id: Uuid) -> TestRequest {
        let appeal = json!({ "text": "It is my own photo." });
        self.post(format!("/me/restrictions/{target_id}/appeal"), appeal)
    }
}

impl TestApp {
    /// Each report comes from a new member.
    pub async fn create_reports(&self, target_type: &str, target_id: Uuid, report_count: usize) {
        for _ in 0..report_count {
            let reporter = self.create_member().await;
            reporter.create_report(target_type, target_id).await;
        }
    }
}

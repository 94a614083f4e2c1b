//! Signed-in users, inserted directly into the database.

use std::ops::Deref;

use chrono::{TimeDelta, Utc};
use jsonwebtoken::{EncodingKey, Header};
use serde_json::json;
use uuid::Uuid;

use super::{SESSION_SECRET, TestApp, TestClient};

/// A signed-in user. It dereferences to a client that sends their access token.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub email: String,
    /// Empty for an unregistered user.
    pub nickname: String,
    pub access_token: String,
    client: TestClient,
}

impl TestUser {
    /// Signs a token of this session that expires after `lifetime`, which may be negative.
    pub fn sign_access_token(&self, lifetime: TimeDelta) -> String {
        let expires_at = (Utc::now() + lifetime).timestamp();
        let claims = json!({ "sub": self.id, "sid": self.session_id, "exp": expires_at });
        let key = EncodingKey::from_secret(SESSION_SECRET.as_bytes()).unwrap();
        jsonwebtoken::encode(&Header::default(), &claims, &key).unwrap()
    }
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

impl TestApp {
    pub async fn create_member(&self) -> TestUser {
        let suffix = Uuid::new_v4().simple().to_string();
        self.create_named_member(&format!("member_{}", &suffix[..10]))
            .await
    }

    pub async fn create_named_member(&self, nickname: &str) -> TestUser {
        self.insert_user(Some(nickname)).await
    }

    pub async fn create_unregistered_user(&self) -> TestUser {
        self.insert_user(None).await
    }

    pub async fn create_brand_manager(&self, brand_id: Uuid) -> TestUser {
        let assignments = format!("roles = '{{brand_manager}}', brand_id = '{brand_id}'");
        self.create_member_with(&assignments).await
    }

    pub async fn create_editor(&self) -> TestUser {
        self.create_member_with("roles = '{editor}'").await
    }

    pub async fn create_moderator(&self) -> TestUser {
        self.create_member_with("roles = '{moderator}'").await
    }

    pub async fn create_admin(&self) -> TestUser {
        self.create_member_with("roles = '{admin}'").await
    }

    /// Signs a user in, as on another device.
    pub async fn create_session(&self, user_id: Uuid) -> TestUser {
        let (session_id, email, nickname) = sqlx::query_as(
            "WITH session AS (INSERT INTO sessions (user_id) VALUES ($1) RETURNING id)
             SELECT session.id, coalesce(email, ''), coalesce(nickname, '')
             FROM session, users WHERE users.id = $1",
        )
        .bind(user_id)
        .fetch_one(&self.pool)
        .await
        .unwrap();
        let sessions = &self.state.sessions;
        let access_token = sessions.issue_access_token(user_id, session_id).unwrap();
        TestUser {
            id: user_id,
            session_id,
            email,
            nickname,
            client: self.anonymous.with_token(&access_token),
            access_token,
        }
    }

    /// `assignments` is the `SET` clause of an update of `users`.
    pub async fn update_user(&self, user: &TestUser, assignments: &str) {
        let sql = format!("UPDATE users SET {assignments} WHERE id = '{}'", user.id);
        self.execute_sql(sql).await;
    }

    pub async fn suspend_user(&self, user: &TestUser) {
        let assignments = "status = 'suspended', suspension_reason = 'Spam'";
        self.update_user(user, assignments).await;
    }

    /// Inserts only the row of `blocks`; follows stay.
    pub async fn insert_block(&self, blocker: &TestUser, blocked: &TestUser) {
        let sql = format!(
            "INSERT INTO blocks VALUES ('{}', '{}')",
            blocker.id, blocked.id
        );
        self.execute_sql(sql).await;
    }

    async fn create_member_with(&self, assignments: &str) -> TestUser {
        let member = self.create_member().await;
        self.update_user(&member, assignments).await;
        member
    }

    async fn insert_user(&self, nickname: Option<&str>) -> TestUser {
        let user_id = sqlx::query_scalar(
            "INSERT INTO users (email, auth_subject, nickname, registered_at)
             VALUES ($1, 'email:' || $1, $2, CASE WHEN $2 IS NOT NULL THEN now() END)
             RETURNING id",
        )
        .bind(format!("{}@example.com", Uuid::new_v4().simple()))
        .bind(nickname)
        .fetch_one(&self.pool)
        .await
        .unwrap();
        self.create_session(user_id).await
    }
}

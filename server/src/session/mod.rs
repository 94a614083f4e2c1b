//! Access tokens, and the extractors that identify the caller and check their role.

pub mod errors;
mod extractors;
mod models;
mod queries;
mod tokens;

use chrono::Utc;
use sqlx::PgPool;
use uuid::Uuid;

use crate::batcher::Batcher;
use crate::config::SessionSecret;
use crate::error::ApiResult;
use errors::UNAUTHENTICATED;
use tokens::TokenKeys;

pub use extractors::authenticate_request;
pub use models::{Admin, BrandManager, Editor, Member, Moderator, Role, Session, UserStatus};
pub use tokens::Claims;

pub struct Sessions {
    keys: TokenKeys,
    lookups: Batcher<Claims, Option<Session>>,
}

impl Sessions {
    pub fn new(secret: &SessionSecret, pool: PgPool) -> anyhow::Result<Self> {
        Ok(Self {
            keys: TokenKeys::new(secret)?,
            lookups: Batcher::spawn(move |claims| queries::find_sessions(pool.clone(), claims)),
        })
    }

    /// Signs a 15-minute access token for a row of `sessions`.
    pub fn issue_access_token(&self, user_id: Uuid, session_id: Uuid) -> ApiResult<String> {
        self.keys.sign_token(&Claims::new(user_id, session_id))
    }

    /// Verifies `access_token` and reads the current status, roles and brand of its user.
    pub async fn authenticate(&self, access_token: &str) -> ApiResult<Session> {
        self.load_session(self.keys.verify_token(access_token)?)
            .await
    }

    /// Like [`Self::authenticate`], for the `claims` of a token whose signature is verified.
    pub async fn load_session(&self, claims: Claims) -> ApiResult<Session> {
        if claims.expires_at.timestamp() < Utc::now().timestamp() {
            return Err(UNAUTHENTICATED);
        }
        self.lookups.submit(claims).await?.ok_or(UNAUTHENTICATED)
    }
}

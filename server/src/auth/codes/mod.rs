//! One-time codes that are sent by email.

mod hasher;
mod mail;
mod models;
pub(super) mod queries;
mod quota;
mod routes;

use std::net::IpAddr;
use std::time::Duration;

use sqlx::PgPool;
use utoipa_actix_web::service_config::ServiceConfig;

use super::errors::{CODE_ATTEMPTS_EXHAUSTED, CODE_EXPIRED, CODE_INCORRECT, MAIL_UNAVAILABLE};
use crate::accounts::email::Email;
use crate::config::Config;
use crate::error::ApiResult;
use crate::language::Language;
use crate::state::AppState;
use hasher::CodeHasher;
use models::{Code, CodeDelivery};
use quota::CodeQuota;

pub use mail::CodePurpose;

const CODE_LIFETIME: Duration = Duration::from_mins(10);
const MAX_ATTEMPT_COUNT: i32 = 5;

pub(super) fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::request_code)
        .service(routes::verify_code);
}

pub struct SignInCodes {
    quota: CodeQuota,
    hasher: CodeHasher,
}

impl SignInCodes {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            quota: CodeQuota::read(&config.environment)?,
            hasher: CodeHasher::new(config.session_secret.clone())?,
        })
    }

    /// Replaces the code of `email`. After a failure, the quotas and the old code are unchanged.
    pub async fn send_code(
        &self,
        state: &AppState,
        email: &Email,
        purpose: CodePurpose,
        client_ip: IpAddr,
        language: Language,
    ) -> ApiResult<CodeDelivery> {
        let hash = self.hasher.reserve_hash()?;
        let code_id = self
            .quota
            .reserve_code(&state.pool, email, client_ip)
            .await?;
        let delivery = async {
            let code = Code::generate();
            let code_hash = hash.hash_code(code.clone()).await?;
            queries::set_code_hash(&state.pool, code_id, &code_hash).await?;
            state
                .mailer
                .send(&mail::build_code_mail(email, &code, purpose, language)?)
                .await
        };
        if let Err(error) = delivery.await {
            queries::delete_code(&state.pool, code_id).await?;
            return Err(MAIL_UNAVAILABLE.with_cause(error));
        }
        Ok(CodeDelivery {
            expires_in_seconds: CODE_LIFETIME.as_secs(),
            resend_after_seconds: self.quota.resend_interval_seconds,
        })
    }

    /// Returns the ID of the stored code if `code` matches it. The attempt is committed before
    /// the comparison, so concurrent guesses cannot exceed `MAX_ATTEMPT_COUNT` comparisons.
    pub async fn check_code(&self, pool: &PgPool, email: &Email, code: Code) -> ApiResult<i64> {
        let hash = self.hasher.reserve_hash()?;
        let stored = queries::count_attempt(pool, email)
            .await?
            .ok_or(CODE_EXPIRED)?;
        if hash.verify_code(code, &stored.code_hash).await? {
            return Ok(stored.id);
        }
        match MAX_ATTEMPT_COUNT - stored.attempt_count {
            0 => Err(CODE_ATTEMPTS_EXHAUSTED),
            remaining_count => Err(CODE_INCORRECT.with_parameter("count", remaining_count)),
        }
    }
}

use sqlx::{PgConnection, PgPool};

use super::quota::CodeQuota;
use super::{CODE_LIFETIME, MAX_ATTEMPT_COUNT};
use crate::accounts::email::Email;
use crate::auth::errors::CODE_EXPIRED;
use crate::error::ApiResult;

/// The time until each quota admits another request: `None` or negative when it already does.
pub struct QuotaDelays {
    pub resend_seconds: Option<f64>,
    pub address_seconds: Option<f64>,
    pub ip_seconds: Option<f64>,
}

/// A quota of n requests per window admits a request once its nth newest one has left the window.
pub async fn get_quota_delays(
    connection: &mut PgConnection,
    quota: &CodeQuota,
    email: &Email,
    ip_key: &str,
) -> sqlx::Result<QuotaDelays> {
    sqlx::query_as!(
        QuotaDelays,
        "SELECT
             (SELECT date_part('epoch', created_at + make_interval(secs => $3) - clock_timestamp())
              FROM sign_in_codes WHERE email = $1
              ORDER BY created_at DESC LIMIT 1) AS resend_seconds,
             (SELECT date_part('epoch', created_at + interval '24 hours' - clock_timestamp())
              FROM sign_in_codes WHERE email = $1
              ORDER BY created_at DESC OFFSET $4 LIMIT 1) AS address_seconds,
             (SELECT date_part('epoch', created_at + interval '1 hour' - clock_timestamp())
              FROM sign_in_codes WHERE client_ip = $2
              ORDER BY created_at DESC OFFSET $5 LIMIT 1) AS ip_seconds",
        email.as_str(),
        ip_key,
        f64::from(quota.resend_interval_seconds),
        i64::from(quota.daily_limit_per_address.get() - 1),
        i64::from(quota.hourly_limit_per_ip.get() - 1),
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_code(
    connection: &mut PgConnection,
    email: &Email,
    ip_key: &str,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "INSERT INTO sign_in_codes (email, client_ip) VALUES ($1, $2) RETURNING id",
        email.as_str(),
        ip_key,
    )
    .fetch_one(connection)
    .await
}

pub async fn set_code_hash(pool: &PgPool, code_id: i64, code_hash: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sign_in_codes SET code_hash = $2 WHERE id = $1",
        code_id,
        code_hash
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_code(pool: &PgPool, code_id: i64) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE id = $1", code_id)
        .execute(pool)
        .await?;
    Ok(())
}

pub struct StoredCode {
    pub id: i64,
    pub code_hash: String,
    /// Includes the current attempt.
    pub attempt_count: i32,
}

/// Returns `None` when the newest code of `email` is used, expired or out of attempts.
pub async fn count_attempt(pool: &PgPool, email: &Email) -> sqlx::Result<Option<StoredCode>> {
    sqlx::query_as!(
        StoredCode,
        r#"UPDATE sign_in_codes SET attempt_count = attempt_count + 1
           WHERE id = (
                   SELECT id FROM sign_in_codes WHERE email = $1 AND code_hash IS NOT NULL
                   ORDER BY created_at DESC LIMIT 1
               )
               AND used_at IS NULL AND attempt_count < $2
               AND created_at > now() - make_interval(secs => $3)
           RETURNING id, code_hash AS "code_hash!", attempt_count"#,
        email.as_str(),
        MAX_ATTEMPT_COUNT,
        CODE_LIFETIME.as_secs_f64(),
    )
    .fetch_optional(pool)
    .await
}

/// Of concurrent calls for one code, one succeeds.
pub async fn mark_code_used(connection: &mut PgConnection, code_id: i64) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE sign_in_codes SET used_at = now() WHERE id = $1 AND used_at IS NULL",
        code_id,
    )
    .execute(connection)
    .await?;
    match result.rows_affected() {
        0 => Err(CODE_EXPIRED),
        _ => Ok(()),
    }
}

/// Deletes the codes that no quota counts any more.
pub async fn delete_expired_codes(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE created_at < now() - interval '24 hours'")
        .execute(pool)
        .await?;
    Ok(())
}

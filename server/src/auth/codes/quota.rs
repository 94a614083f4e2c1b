//! Limits on code requests. They count database rows, so they hold across server processes.

use std::net::{IpAddr, Ipv6Addr};
use std::num::NonZeroU32;
use std::time::Duration;

use sqlx::PgPool;

use super::queries;
use crate::accounts::email::Email;
use crate::auth::errors::{CODE_ADDRESS_LIMIT_REACHED, CODE_ALREADY_SENT, CODE_IP_LIMIT_REACHED};
use crate::config::{ConfigError, Environment};
use crate::database::acquire_advisory_lock;
use crate::error::{ApiError, ApiResult};

const DEFAULT_DAILY_LIMIT: NonZeroU32 = NonZeroU32::new(10).expect("10 is not zero");
const DEFAULT_HOURLY_LIMIT: NonZeroU32 = NonZeroU32::new(300).expect("300 is not zero");
const IPV6_SUBNET_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

pub struct CodeQuota {
    pub resend_interval_seconds: u16,
    pub daily_limit_per_address: NonZeroU32,
    pub hourly_limit_per_ip: NonZeroU32,
}

impl CodeQuota {
    pub fn read(environment: &Environment) -> Result<Self, ConfigError> {
        Ok(Self {
            resend_interval_seconds: environment.get_or("CODE_RESEND_INTERVAL_SECONDS", 30)?,
            daily_limit_per_address: environment
                .get_or("CODE_DAILY_LIMIT_PER_ADDRESS", DEFAULT_DAILY_LIMIT)?,
            hourly_limit_per_ip: environment
                .get_or("CODE_HOURLY_LIMIT_PER_IP", DEFAULT_HOURLY_LIMIT)?,
        })
    }

    /// Inserts a code without a hash and returns its ID, or refuses with 429 and `Retry-After`.
    pub async fn reserve_code(
        &self,
        pool: &PgPool,
        email: &Email,
        client_ip: IpAddr,
    ) -> ApiResult<i64> {
        let ip_key = build_ip_key(client_ip);
        let mut transaction = pool.begin().await?;
        acquire_advisory_lock(&mut transaction, &format!("code_email:{}", email.as_str())).await?;
        acquire_advisory_lock(&mut transaction, &format!("code_ip:{ip_key}")).await?;

        let delays = queries::get_quota_delays(&mut transaction, self, email, &ip_key).await?;
        require_no_delay(delays.address_seconds, CODE_ADDRESS_LIMIT_REACHED)?;
        require_no_delay(delays.ip_seconds, CODE_IP_LIMIT_REACHED)?;
        require_no_delay(delays.resend_seconds, CODE_ALREADY_SENT)?;

        let code_id = queries::insert_code(&mut transaction, email, &ip_key).await?;
        transaction.commit().await?;
        Ok(code_id)
    }
}

/// One IPv6 subscriber controls a whole /64 subnet, so its addresses share a quota.
fn build_ip_key(client_ip: IpAddr) -> String {
    match client_ip {
        IpAddr::V4(address) => address.to_string(),
        IpAddr::V6(address) => (address & IPV6_SUBNET_MASK).to_string(),
    }
}

fn require_no_delay(delay_seconds: Option<f64>, refusal: ApiError) -> ApiResult<()> {
    match delay_seconds.filter(|seconds| *seconds > 0.0) {
        Some(seconds) => Err(refusal.with_retry_after(Duration::from_secs_f64(seconds))),
        None => Ok(()),
    }
}

//! In-memory rate limits. Each server process counts on its own.

use std::hash::Hash;
use std::sync::{Arc, Weak};
use std::time::Duration;

use governor::DefaultKeyedRateLimiter;
use governor::clock::Clock;

use crate::error::{ApiResult, RATE_LIMITED};

pub use governor::Quota;

const EVICTION_INTERVAL: Duration = Duration::from_secs(60);

pub struct RateLimiter<Key: Hash + Eq + Clone>(Arc<DefaultKeyedRateLimiter<Key>>);

impl<Key: Hash + Eq + Clone + Send + Sync + 'static> RateLimiter<Key> {
    /// Applies `quota` to each key.
    pub fn new(quota: Quota) -> Self {
        let limiter = Arc::new(governor::RateLimiter::keyed(quota));
        tokio::spawn(evict_idle_keys(Arc::downgrade(&limiter)));
        Self(limiter)
    }

    /// Counts one request of `key`, or refuses it with 429 and `Retry-After`.
    pub fn check(&self, key: &Key) -> ApiResult<()> {
        self.0.check_key(key).map_err(|refusal| {
            RATE_LIMITED.with_retry_after(refusal.wait_time_from(self.0.clock().now()))
        })
    }
}

async fn evict_idle_keys<Key: Hash + Eq + Clone>(limiter: Weak<DefaultKeyedRateLimiter<Key>>) {
    while let Some(limiter) = limiter.upgrade() {
        limiter.retain_recent();
        limiter.shrink_to_fit();
        tokio::time::sleep(EVICTION_INTERVAL).await;
    }
}

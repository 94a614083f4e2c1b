//! Limits on concurrent work. Work past a limit is refused at once, so no queue grows unbounded.

use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiError, ApiResult, SERVER_BUSY};

const RETRY_DELAY: Duration = Duration::from_secs(2);

/// Counts against its [`Capacity`] until it is dropped.
pub type Permit = OwnedSemaphorePermit;

pub struct Capacity {
    permits: Arc<Semaphore>,
    limit: usize,
}

impl Capacity {
    pub fn new(limit: NonZeroU32) -> Self {
        let limit = limit.get() as usize;
        Self {
            permits: Arc::new(Semaphore::new(limit)),
            limit,
        }
    }

    /// Takes a permit without waiting, or refuses with 503 and `Retry-After`.
    pub fn take_permit(&self) -> ApiResult<Permit> {
        let permit = self.permits.clone().try_acquire_owned();
        permit.map_err(|_| build_overload_error())
    }

    pub fn count_taken_permits(&self) -> usize {
        self.limit - self.permits.available_permits()
    }
}

pub fn build_overload_error() -> ApiError {
    SERVER_BUSY.with_retry_after(RETRY_DELAY)
}

//! Dedicated threads for CPU-bound work.
//!
//! glibc keeps the buffers that a thread frees in that thread's arena. On Tokio's blocking pools,
//! whose threads come and go, large buffers would accumulate in every arena.

use std::num::{NonZeroU32, NonZeroUsize};

use anyhow::Context;
use rayon::{ThreadPool, ThreadPoolBuilder};
use thread_priority::{ThreadPriority, set_current_thread_priority};
use tokio::sync::oneshot;

use crate::capacity::{Capacity, Permit};
use crate::error::ApiResult;

pub struct CpuPoolOptions {
    pub thread_name: &'static str,
    pub thread_count: usize,
    /// `None` keeps the priority of the process.
    pub priority: Option<ThreadPriority>,
    /// Counts reserved, queued and running tasks.
    pub max_task_count: NonZeroU32,
}

pub struct CpuPool {
    threads: ThreadPool,
    tasks: Capacity,
}

/// The right to run one task on a [`CpuPool`].
pub struct Reservation<'pool> {
    threads: &'pool ThreadPool,
    permit: Permit,
}

pub fn count_cpus() -> usize {
    std::thread::available_parallelism().map_or(1, NonZeroUsize::get)
}

impl CpuPool {
    pub fn new(options: CpuPoolOptions) -> anyhow::Result<Self> {
        let threads = ThreadPoolBuilder::new()
            .num_threads(options.thread_count)
            .thread_name(move |_| options.thread_name.to_owned())
            .start_handler(move |_| {
                if let Some(Err(error)) = options.priority.map(set_current_thread_priority) {
                    tracing::warn!(%error, options.thread_name, "failed to set the thread priority");
                }
            })
            // Without a handler, Rayon aborts the process. `run_task` reports the panic.
            .panic_handler(drop)
            .build()?;
        Ok(Self {
            threads,
            tasks: Capacity::new(options.max_task_count),
        })
    }

    /// Refuses with 503 while `max_task_count` tasks are pending.
    pub fn reserve_task(&self) -> ApiResult<Reservation<'_>> {
        Ok(Reservation {
            threads: &self.threads,
            permit: self.tasks.take_permit()?,
        })
    }
}

impl Reservation<'_> {
    pub async fn run_task<Output: Send + 'static>(
        self,
        task: impl FnOnce() -> Output + Send + 'static,
    ) -> anyhow::Result<Output> {
        let (sender, receiver) = oneshot::channel();
        // The task owns the permit, because it outlives a cancelled request.
        let permit = self.permit;
        self.threads.spawn(move || {
            let output = task();
            drop(permit);
            // Sending fails only when the caller was cancelled.
            let _ = sender.send(output);
        });
        receiver.await.context("the CPU-bound task panicked")
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_pool(max_task_count: u32) -> CpuPool {
        CpuPool::new(CpuPoolOptions {
            thread_name: "test",
            thread_count: 1,
            priority: None,
            max_task_count: NonZeroU32::new(max_task_count).unwrap(),
        })
        .unwrap()
    }

    #[test]
    fn a_task_past_the_limit_is_refused() {
        let pool = create_pool(1);
        let _reservation = pool.reserve_task().unwrap();

        assert_eq!(pool.reserve_task().err().unwrap().code, "server_busy");
    }

    #[tokio::test]
    async fn a_finished_task_frees_its_reservation() {
        let pool = create_pool(1);

        pool.reserve_task().unwrap().run_task(|| ()).await.unwrap();

        assert!(pool.reserve_task().is_ok());
    }

    #[tokio::test]
    async fn a_panic_fails_only_its_task() {
        let pool = create_pool(2);
        let divide = |divisor: u8| pool.reserve_task().unwrap().run_task(move || 6 / divisor);

        assert!(divide(0).await.is_err());
        assert_eq!(divide(2).await.unwrap(), 3);
    }
}

use std::collections::HashMap;
use std::time::Duration;

use actix_web::web::Data;
use futures_util::FutureExt;
use futures_util::future::BoxFuture;

use super::{Job, JobContext};
use crate::state::AppState;

/// Starts a job from its JSON payload.
type Handler =
    Box<dyn Fn(JobContext, String) -> BoxFuture<'static, anyhow::Result<()>> + Send + Sync>;

/// The jobs and periodic tasks that this process runs.
#[derive(Default)]
pub struct JobRegistry {
    pub(super) handlers: HashMap<&'static str, Handler>,
    pub(super) periodic_intervals: Vec<(&'static str, Duration)>,
}

impl JobRegistry {
    pub fn add_job<J: Job>(&mut self) {
        let handler = |context: JobContext, payload_json: String| {
            async move {
                serde_json::from_str::<J>(&payload_json)?
                    .run(&context)
                    .await
            }
            .boxed()
        };
        self.add_handler(J::KIND, Box::new(handler));
    }

    /// Runs `task` once per `interval` across all processes, as a job of `kind`.
    pub fn add_periodic_task<F>(
        &mut self,
        kind: &'static str,
        interval: Duration,
        task: fn(Data<AppState>) -> F,
    ) where
        F: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        self.add_handler(
            kind,
            Box::new(move |context, _| task(context.state).boxed()),
        );
        self.periodic_intervals.push((kind, interval));
    }

    fn add_handler(&mut self, kind: &'static str, handler: Handler) {
        let previous_handler = self.handlers.insert(kind, handler);
        assert!(
            previous_handler.is_none(),
            "job kind {kind} is registered twice"
        );
    }
}

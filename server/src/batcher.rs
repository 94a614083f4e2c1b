//! Serves concurrent requests with one set-based statement.
//!
//! A batch is whatever queued while the previous batch ran. There is no timer and no cache, so an
//! idle server adds no latency, and a batch starts only after all of its requests have arrived.

use std::time::Duration;

use anyhow::{Context, anyhow};
use tokio::sync::{mpsc, oneshot};
use uuid::Uuid;

use crate::capacity::build_overload_error;
use crate::error::{ApiResult, SERVICE_UNAVAILABLE};

const MAX_BATCH_SIZE: usize = 512;
const QUEUE_CAPACITY: usize = 8192;
/// Keeps a stalled connection from blocking every later batch.
const BATCH_TIMEOUT: Duration = Duration::from_secs(30);
/// Shorter than the app's request timeout, so that the app receives the 503.
const REPLY_TIMEOUT: Duration = Duration::from_secs(8);
const PARTITION_COUNT: usize = 2;

type Request<Input, Output> = (Input, oneshot::Sender<ApiResult<Output>>);

pub struct Batcher<Input, Output> {
    queue: mpsc::Sender<Request<Input, Output>>,
}

impl<Input: Send + 'static, Output: Send + 'static> Batcher<Input, Output> {
    /// Starts a task that runs until the batcher is dropped. `process` returns one output per
    /// input, in order. Its error fails the whole batch; to refuse a single input, make `Output`
    /// an `ApiResult`.
    pub fn spawn<Batch>(process: impl Fn(Vec<Input>) -> Batch + Send + 'static) -> Self
    where
        Batch: Future<Output = ApiResult<Vec<Output>>> + Send + 'static,
    {
        let (queue, mut receiver) = mpsc::channel::<Request<Input, Output>>(QUEUE_CAPACITY);
        tokio::spawn(async move {
            let mut requests = Vec::new();
            while receiver.recv_many(&mut requests, MAX_BATCH_SIZE).await > 0 {
                requests.retain(|(_, reply)| !reply.is_closed());
                if requests.is_empty() {
                    continue;
                }
                let (inputs, replies): (Vec<_>, Vec<_>) = requests.drain(..).unzip();
                let results: Vec<_> = match run_batch(process(inputs), replies.len()).await {
                    Ok(outputs) => outputs.into_iter().map(Ok).collect(),
                    Err(error) => replies.iter().map(|_| Err(error.clone())).collect(),
                };
                for (reply, result) in replies.into_iter().zip(results) {
                    // Sending fails only when the caller was cancelled.
                    let _ = reply.send(result);
                }
            }
        });
        Self { queue }
    }

    /// Adds `input` to the next batch and returns its output. Refuses with 503 when the queue is
    /// full, and after `REPLY_TIMEOUT`. A batch that has started still completes, so a write must
    /// be safe to repeat.
    pub async fn submit(&self, input: Input) -> ApiResult<Output> {
        let (reply, result) = oneshot::channel();
        self.queue
            .try_send((input, reply))
            .map_err(|_| build_overload_error())?;
        tokio::time::timeout(REPLY_TIMEOUT, result)
            .await
            .map_err(|_| build_overload_error())?
            .map_err(|_| SERVICE_UNAVAILABLE)?
    }
}

/// Batchers for writes, so that one batch can insert while another commits.
pub struct PartitionedBatcher<Input, Output>([Batcher<Input, Output>; PARTITION_COUNT]);

impl<Input: Send + 'static, Output: Send + 'static> PartitionedBatcher<Input, Output> {
    /// See [`Batcher::spawn`].
    pub fn spawn<Batch>(process: impl Fn(Vec<Input>) -> Batch + Clone + Send + 'static) -> Self
    where
        Batch: Future<Output = ApiResult<Vec<Output>>> + Send + 'static,
    {
        Self(std::array::from_fn(|_| Batcher::spawn(process.clone())))
    }

    /// Like [`Batcher::submit`]. The inputs with one `key` are processed in order.
    pub async fn submit(&self, key: Uuid, input: Input) -> ApiResult<Output> {
        let index = key.as_u128() % PARTITION_COUNT as u128;
        self.0[index as usize].submit(input).await
    }
}

/// Runs `batch` in its own task, so that a panic fails this batch only.
async fn run_batch<Output: Send + 'static>(
    batch: impl Future<Output = ApiResult<Vec<Output>>> + Send + 'static,
    input_count: usize,
) -> ApiResult<Vec<Output>> {
    let outputs = tokio::spawn(tokio::time::timeout(BATCH_TIMEOUT, batch))
        .await
        .context("the batch panicked")?
        .map_err(|elapsed| SERVICE_UNAVAILABLE.with_cause(elapsed))??;
    if outputs.len() != input_count {
        let output_count = outputs.len();
        return Err(
            anyhow!("the batch returned {output_count} outputs for {input_count} inputs").into(),
        );
    }
    Ok(outputs)
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;
    use futures_util::future::try_join_all;
    use tokio::time::{Instant, sleep};

    use super::*;
    use crate::error::NOT_FOUND;

    #[tokio::test]
    async fn concurrent_inputs_share_one_batch() {
        let batcher = Batcher::spawn(|inputs: Vec<char>| async move {
            Ok(inputs.iter().map(|input| (*input, inputs.len())).collect())
        });

        let outputs = try_join_all(['a', 'b', 'c'].map(|input| batcher.submit(input))).await;

        assert_eq!(outputs.unwrap(), [('a', 3), ('b', 3), ('c', 3)]);
    }

    #[tokio::test]
    async fn a_partition_holds_the_inputs_of_one_key_in_order() {
        let batcher = PartitionedBatcher::spawn(|inputs: Vec<char>| async move {
            Ok(vec![String::from_iter(&inputs); inputs.len()])
        });
        let requests = [(0, 'a'), (1, 'b'), (0, 'c')];

        let outputs =
            try_join_all(requests.map(|(key, input)| batcher.submit(Uuid::from_u128(key), input)))
                .await;

        assert_eq!(outputs.unwrap(), ["ac", "b", "ac"]);
    }

    #[tokio::test]
    async fn an_input_past_the_queue_capacity_is_refused() {
        let batcher = Batcher::spawn(|inputs: Vec<usize>| async { Ok(inputs) });
        for input in 0..QUEUE_CAPACITY {
            batcher.submit(input).now_or_never();
        }

        assert_eq!(batcher.submit(0).await.unwrap_err().code, "server_busy");
    }

    #[tokio::test(start_paused = true)]
    async fn the_caller_of_a_stalled_batch_is_refused_after_the_reply_timeout() {
        let batcher = Batcher::<u8, u8>::spawn(|_| std::future::pending());
        let started_at = Instant::now();

        let error = batcher.submit(1).await.unwrap_err();

        assert_eq!(error.code, "server_busy");
        assert_eq!(started_at.elapsed(), REPLY_TIMEOUT);
    }

    #[tokio::test(start_paused = true)]
    async fn a_started_batch_completes_after_the_reply_timeout() {
        let (sender, mut completed_batches) = mpsc::unbounded_channel();
        let batcher = Batcher::spawn(move |inputs: Vec<char>| {
            let sender = sender.clone();
            async move {
                sleep(REPLY_TIMEOUT * 2).await;
                sender.send(inputs.clone()).unwrap();
                Ok(inputs)
            }
        });

        batcher.submit('a').await.unwrap_err();
        sleep(REPLY_TIMEOUT * 2).await;

        assert_eq!(completed_batches.try_recv().unwrap(), ['a']);
    }

    #[tokio::test]
    async fn the_input_of_a_cancelled_caller_is_skipped() {
        let batcher =
            Batcher::spawn(
                |inputs: Vec<char>| async move { Ok(vec![inputs.clone(); inputs.len()]) },
            );

        batcher.submit('a').now_or_never();

        assert_eq!(batcher.submit('b').await.unwrap(), ['b']);
    }

    #[tokio::test]
    async fn an_error_reaches_every_caller_of_the_batch() {
        let batcher = Batcher::<u8, u8>::spawn(|_| async { Err(NOT_FOUND) });

        let (first, second) = tokio::join!(batcher.submit(1), batcher.submit(2));

        assert_eq!(first.unwrap_err().code, "not_found");
        assert_eq!(second.unwrap_err().code, "not_found");
    }

    #[tokio::test]
    async fn a_panic_fails_only_its_batch() {
        let batcher = Batcher::spawn(|divisors: Vec<u8>| async move { Ok(vec![6 / divisors[0]]) });

        assert_eq!(batcher.submit(0).await.unwrap_err().code, "internal_error");
        assert_eq!(batcher.submit(2).await.unwrap(), 3);
    }

    #[tokio::test]
    async fn a_wrong_output_count_is_an_internal_error() {
        let batcher = Batcher::<u8, u8>::spawn(|_| async { Ok(vec![1, 2]) });

        assert_eq!(batcher.submit(1).await.unwrap_err().code, "internal_error");
    }
}

use anyhow::Context;
use bytes::Bytes;
use sqlx::PgPool;

use super::queries::{SectionScope, get_picks};
use crate::batcher::Batcher;
use crate::error::ApiResult;

/// Picks holds no viewer's state, so concurrent requests share one read and one JSON body.
pub struct PicksLoader(Batcher<(), Bytes>);

impl PicksLoader {
    pub fn spawn(pool: PgPool) -> Self {
        Self(Batcher::spawn(move |requests: Vec<()>| {
            load_batch(pool.clone(), requests.len())
        }))
    }

    pub async fn load_json(&self) -> ApiResult<Bytes> {
        self.0.submit(()).await
    }
}

async fn load_batch(pool: PgPool, request_count: usize) -> ApiResult<Vec<Bytes>> {
    let picks = get_picks(&pool, SectionScope::Active).await?;
    let body = serde_json::to_vec(&picks).context("cannot serialize Picks")?;
    Ok(vec![Bytes::from(body); request_count])
}

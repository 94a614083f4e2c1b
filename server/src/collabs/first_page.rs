//! The unfiltered first page of collabs, which every launch of the app requests.

use std::sync::Arc;

use sqlx::PgPool;
use uuid::Uuid;

use super::cards::list_collab_cards;
use super::models::{CollabCard, CollabFilter};
use crate::batcher::Batcher;
use crate::error::ApiResult;
use crate::likes::list_liked_ids;
use crate::pagination::{Page, PageQuery};

/// Loads the page once for all concurrent viewers, then their likes in one statement.
pub struct FirstPageLoader(Batcher<Uuid, ViewerPage>);

struct ViewerPage {
    shared_page: Arc<Page<CollabCard>>,
    liked_ids: Vec<Uuid>,
}

impl FirstPageLoader {
    pub fn spawn(pool: PgPool) -> Self {
        Self(Batcher::spawn(move |viewer_ids| {
            load_batch(pool.clone(), viewer_ids)
        }))
    }

    pub async fn load_page(&self, viewer_id: Uuid) -> ApiResult<Page<CollabCard>> {
        let viewer_page = self.0.submit(viewer_id).await?;
        let mut page = Arc::unwrap_or_clone(viewer_page.shared_page);
        for card in &mut page.items {
            card.is_liked = viewer_page.liked_ids.contains(&card.summary.id);
        }
        Ok(page)
    }
}

async fn load_batch(pool: PgPool, viewer_ids: Vec<Uuid>) -> ApiResult<Vec<ViewerPage>> {
    let (filter, first_page) = (CollabFilter::default(), PageQuery::default());
    // The nil ID matches no user, so the shared page holds no viewer's state.
    let page = Arc::new(list_collab_cards(&pool, Uuid::nil(), &filter, None, &first_page).await?);
    let collab_ids: Vec<Uuid> = page.items.iter().map(|card| card.summary.id).collect();
    let likes = list_liked_ids(&pool, &viewer_ids, &collab_ids).await?;
    let viewer_pages = likes.into_iter().map(|liked_ids| ViewerPage {
        shared_page: page.clone(),
        liked_ids,
    });
    Ok(viewer_pages.collect())
}

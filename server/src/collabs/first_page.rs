//! The unfiltered first page of collabs, which every launch of the app requests.

use std::sync::Arc;

use anyhow::Context;
use serde::{Serialize, Serializer};
use serde_json::value::{RawValue, to_raw_value};
use sqlx::PgPool;
use uuid::Uuid;

use super::cards::list_collab_cards;
use super::models::{CollabCard, CollabFilter};
use crate::batcher::Batcher;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::target_likes::list_liked_ids;

/// Loads and serializes the page once for all concurrent viewers, then reads their likes in one
/// statement.
pub struct FirstPageLoader(Batcher<Uuid, ViewerPage>);

/// Serializes as a `Page<CollabCard>`.
pub struct ViewerPage {
    shared_page: Arc<Page<SerializedCard>>,
    liked_ids: Vec<Uuid>,
}

/// The JSON of a card, for each value of the one field that depends on the viewer.
struct SerializedCard {
    id: Uuid,
    liked: Box<RawValue>,
    not_liked: Box<RawValue>,
}

impl FirstPageLoader {
    pub fn spawn(pool: PgPool) -> Self {
        Self(Batcher::spawn(move |viewer_ids| {
            load_batch(pool.clone(), viewer_ids)
        }))
    }

    pub async fn load_page(&self, viewer_id: Uuid) -> ApiResult<ViewerPage> {
        self.0.submit(viewer_id).await
    }
}

impl Serialize for ViewerPage {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        let items = self.shared_page.items.iter().map(|card| {
            if self.liked_ids.contains(&card.id) {
                &card.liked
            } else {
                &card.not_liked
            }
        });
        let page = Page {
            items: items.collect(),
            next_cursor: self.shared_page.next_cursor.clone(),
        };
        page.serialize(serializer)
    }
}

async fn load_batch(pool: PgPool, viewer_ids: Vec<Uuid>) -> ApiResult<Vec<ViewerPage>> {
    let (filter, first_page) = (CollabFilter::default(), PageQuery::default());
    // The nil ID matches no user, so the shared page holds no viewer's state.
    let page = list_collab_cards(&pool, Uuid::nil(), &filter, None, &first_page).await?;
    let collab_ids: Vec<Uuid> = page.items.iter().map(|card| card.summary.id).collect();
    let likes = list_liked_ids(&pool, &viewer_ids, &collab_ids).await?;
    let cards: serde_json::Result<_> = page.items.into_iter().map(serialize_card).collect();
    let shared_page = Arc::new(Page {
        items: cards.context("cannot serialize a collab card")?,
        next_cursor: page.next_cursor,
    });
    let viewer_pages = likes.into_iter().map(|liked_ids| ViewerPage {
        shared_page: shared_page.clone(),
        liked_ids,
    });
    Ok(viewer_pages.collect())
}

fn serialize_card(mut card: CollabCard) -> serde_json::Result<SerializedCard> {
    let not_liked = to_raw_value(&card)?;
    card.is_liked = true;
    Ok(SerializedCard {
        id: card.summary.id,
        liked: to_raw_value(&card)?,
        not_liked,
    })
}

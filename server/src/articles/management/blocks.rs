//! Converts the blocks of a request to the columns of `articles`.

use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::require_known_collabs;
use crate::error::ApiResult;
use crate::media::{ImageField, replace_images};
use crate::session::Editor;
use crate::validation::Text;

pub const BLOCK_IMAGES: ImageField = ImageField::public("article_block", "blocks");

const MILLISECONDS_PER_WORD: usize = 300;
const MILLISECONDS_PER_IMAGE: usize = 10_000;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum NewArticleBlock {
    Heading {
        text: Text<1, 100>,
    },
    Paragraph {
        text: Text<1, 3000>,
    },
    #[serde(rename_all = "camelCase")]
    Image {
        image_url: String,
        #[serde(default)]
        caption: Text<0, 200>,
    },
    Quote {
        text: Text<1, 300>,
        #[serde(default)]
        attribution: Text<0, 80>,
    },
    /// A styling tip.
    Tip {
        text: Text<1, 600>,
    },
    #[serde(rename_all = "camelCase")]
    Collab {
        collab_id: Uuid,
    },
}

impl NewArticleBlock {
    fn get_image_url(&self) -> Option<&str> {
        match self {
            Self::Image { image_url, .. } => Some(image_url),
            _ => None,
        }
    }

    fn get_collab_id(&self) -> Option<Uuid> {
        match self {
            Self::Collab { collab_id } => Some(*collab_id),
            _ => None,
        }
    }

    fn estimate_reading_milliseconds(&self) -> usize {
        let text: &str = match self {
            Self::Heading { text } => text,
            Self::Paragraph { text } => text,
            Self::Quote { text, .. } => text,
            Self::Tip { text } => text,
            Self::Image { .. } | Self::Collab { .. } => return MILLISECONDS_PER_IMAGE,
        };
        text.split_whitespace().count() * MILLISECONDS_PER_WORD
    }
}

pub struct ArticleBody {
    pub blocks: Value,
    pub collab_ids: Vec<Uuid>,
    pub reading_minutes: i32,
}

/// Validates the collabs of `blocks` and attaches their images to the article.
pub async fn prepare_body(
    connection: &mut PgConnection,
    editor: Editor,
    article_id: Uuid,
    blocks: &[NewArticleBlock],
) -> ApiResult<ArticleBody> {
    let collab_ids = Vec::from_iter(blocks.iter().filter_map(NewArticleBlock::get_collab_id));
    require_known_collabs(connection, &collab_ids, "blocks").await?;
    let urls = Vec::from_iter(blocks.iter().filter_map(NewArticleBlock::get_image_url));
    let image_ids = replace_images(connection, BLOCK_IMAGES, article_id, editor.id, &urls).await?;
    Ok(ArticleBody {
        blocks: encode_blocks(blocks, &image_ids),
        collab_ids,
        reading_minutes: estimate_reading_minutes(blocks)?,
    })
}

/// `image_ids` holds the ID of each image block, in order.
fn encode_blocks(blocks: &[NewArticleBlock], image_ids: &[Uuid]) -> Value {
    let mut image_ids = image_ids.iter();
    let encoded_blocks = blocks.iter().map(|block| match block {
        NewArticleBlock::Image { caption, .. } => {
            json!({ "type": "image", "imageId": image_ids.next(), "caption": caption })
        }
        _ => json!(block),
    });
    encoded_blocks.collect()
}

fn estimate_reading_minutes(blocks: &[NewArticleBlock]) -> anyhow::Result<i32> {
    let milliseconds: usize = blocks
        .iter()
        .map(NewArticleBlock::estimate_reading_milliseconds)
        .sum();
    Ok(milliseconds.div_ceil(60_000).max(1).try_into()?)
}

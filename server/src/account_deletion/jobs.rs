use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{activity, content};
use crate::entries::anonymize_entrant;
use crate::jobs::{Job, JobContext};

/// Erases the data of a deleted account. Each run commits one batch together with the next step.
#[derive(Serialize, Deserialize)]
pub struct EraseAccountData {
    user_id: Uuid,
    step: Step,
}

impl EraseAccountData {
    pub fn new(user_id: Uuid) -> Self {
        Self {
            user_id,
            step: Step::Posts,
        }
    }
}

impl Job for EraseAccountData {
    const KIND: &'static str = "erase_account_data";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        let mut transaction = context.state.background_pool.begin().await?;
        let next_step = match self
            .step
            .erase_batch(&mut transaction, self.user_id)
            .await?
        {
            0 => self.step.get_successor(),
            _ => Some(self.step),
        };
        match next_step {
            Some(step) => {
                context
                    .continue_with(transaction, &Self { step, ..self })
                    .await
            }
            None => context.complete(transaction).await,
        }
    }
}

#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
enum Step {
    Posts,
    Listings,
    Images,
    Comments,
    Entries,
    Likes,
    Follows,
    Saves,
    Remainder,
}

impl Step {
    fn get_successor(self) -> Option<Self> {
        match self {
            Self::Posts => Some(Self::Listings),
            Self::Listings => Some(Self::Images),
            Self::Images => Some(Self::Comments),
            Self::Comments => Some(Self::Entries),
            Self::Entries => Some(Self::Likes),
            Self::Likes => Some(Self::Follows),
            Self::Follows => Some(Self::Saves),
            Self::Saves => Some(Self::Remainder),
            Self::Remainder => None,
        }
    }

    /// Returns the number of records in the batch, or 0 once the step is finished.
    async fn erase_batch(
        self,
        connection: &mut PgConnection,
        user_id: Uuid,
    ) -> anyhow::Result<usize> {
        Ok(match self {
            Self::Posts => content::delete_posts(connection, user_id).await?,
            Self::Listings => content::delete_listings(connection, user_id).await?,
            Self::Images => content::delete_images(connection, user_id).await?,
            Self::Comments => content::delete_comments(connection, user_id).await?,
            Self::Entries => {
                anonymize_entrant(connection, user_id).await?;
                0
            }
            Self::Likes => activity::delete_likes(connection, user_id).await?,
            Self::Follows => activity::delete_follows(connection, user_id).await?,
            Self::Saves => activity::delete_saves(connection, user_id).await?,
            Self::Remainder => {
                content::erase_market_history(connection, user_id).await?;
                activity::delete_private_records(connection, user_id).await?;
                0
            }
        })
    }
}

//! Ends claims and passes their prizes on. Every forfeit locks the event before its claims.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::awards::{Award, award_vacant_prizes};
use super::errors::{CLAIM_CLOSED, CLAIM_FULFILLED};
use super::models::ClaimStatus;
use super::submission::{get_own_claim, lock_own_claim};
use crate::error::ApiResult;
use crate::events::lock_event;

pub enum Forfeit<'a> {
    Declined,
    Expired { reason: Option<&'a str> },
}

/// Ends the claims `claim_ids` of one event, erases their delivery details and promotes as many
/// entrants. The caller holds the event's lock.
pub async fn forfeit_claims(
    connection: &mut PgConnection,
    event_id: Uuid,
    claim_ids: &[Uuid],
    forfeit: Forfeit<'_>,
) -> anyhow::Result<()> {
    let (status, reason) = match forfeit {
        Forfeit::Declined => (ClaimStatus::Declined, None),
        Forfeit::Expired { reason } => (ClaimStatus::Expired, reason),
    };
    sqlx::query!(
        "UPDATE claims SET status = $2, expiry_reason = $3, delivery = NULL WHERE id = ANY ($1)",
        claim_ids,
        status as ClaimStatus,
        reason,
    )
    .execute(&mut *connection)
    .await?;
    award_vacant_prizes(connection, event_id, Award::Promotion).await
}

/// Declines an unfulfilled prize. A repeat changes nothing.
pub async fn decline_prize(pool: &PgPool, user_id: Uuid, event_id: Uuid) -> ApiResult<()> {
    // Only a winner may take the event's lock, which would otherwise delay an open event's entries.
    get_own_claim(pool, user_id, event_id).await?;
    let mut transaction = pool.begin().await?;
    lock_event(&mut transaction, event_id).await?;
    let claim = lock_own_claim(&mut transaction, user_id, event_id).await?;
    match claim.status {
        ClaimStatus::Pending | ClaimStatus::Claimed => {
            forfeit_claims(&mut transaction, event_id, &[claim.id], Forfeit::Declined).await?;
            Ok(transaction.commit().await?)
        }
        ClaimStatus::Declined => Ok(()),
        ClaimStatus::Fulfilled => Err(CLAIM_FULFILLED),
        ClaimStatus::Expired => Err(CLAIM_CLOSED),
    }
}

/// Declines the unfulfilled prizes of a deleted account, and erases its details from every claim.
/// The caller holds the locks of the account's drawn events.
pub async fn anonymize_winner(connection: &mut PgConnection, user_id: Uuid) -> anyhow::Result<()> {
    let claims = sqlx::query!(
        r#"UPDATE claims SET user_id = NULL, delivery = NULL, pickup_code = NULL,
               tracking_number = NULL, expiry_reason = NULL
           WHERE user_id = $1
           RETURNING id, event_id, status IN ('pending', 'claimed') AS "holds_prize!""#,
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for claim in claims {
        if claim.holds_prize {
            forfeit_claims(connection, claim.event_id, &[claim.id], Forfeit::Declined).await?;
        }
    }
    Ok(())
}

//! The periodic tasks that remind winners, expire claims and erase delivery details.

use std::time::Duration;

use actix_web::web::Data;
use sqlx::PgPool;
use uuid::Uuid;

use super::announcements::{CLAIM_PERIOD_ENDED, CLAIM_REMINDER, PendingWinners, prompt_winners};
use super::forfeits::{Forfeit, forfeit_claims};
use crate::events::{EventHeading, lock_event};
use crate::jobs::JobRegistry;
use crate::notifications;
use crate::state::AppState;

const DEADLINE_INTERVAL: Duration = Duration::from_mins(1);
const ERASURE_INTERVAL: Duration = Duration::from_hours(1);

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_periodic_task("remind_winners", DEADLINE_INTERVAL, remind_winners);
    registry.add_periodic_task("expire_claims", DEADLINE_INTERVAL, expire_claims);
    registry.add_periodic_task("erase_deliveries", ERASURE_INTERVAL, erase_deliveries);
}

async fn remind_winners(state: Data<AppState>) -> anyhow::Result<()> {
    let mut transaction = state.background_pool.begin().await?;
    let groups = sqlx::query_as!(
        PendingWinners,
        r#"WITH reminded AS (
               UPDATE claims SET remind_at = NULL
               WHERE status = 'pending' AND remind_at <= now() AND claim_by > now()
               RETURNING event_id, claim_by, user_id
           )
           SELECT event_id, claim_by, array_agg(user_id) AS "user_ids!"
           FROM reminded GROUP BY event_id, claim_by"#,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for winners in groups {
        prompt_winners(&mut transaction, &CLAIM_REMINDER, &winners).await?;
    }
    Ok(transaction.commit().await?)
}

async fn expire_claims(state: Data<AppState>) -> anyhow::Result<()> {
    let event_ids = sqlx::query_scalar!(
        "SELECT DISTINCT event_id FROM claims WHERE status = 'pending' AND claim_by <= now()"
    )
    .fetch_all(&state.background_pool)
    .await?;
    for event_id in event_ids {
        expire_event_claims(&state.background_pool, event_id).await?;
    }
    Ok(())
}

async fn expire_event_claims(pool: &PgPool, event_id: Uuid) -> anyhow::Result<()> {
    let mut transaction = pool.begin().await?;
    lock_event(&mut transaction, event_id).await?;
    let claims = sqlx::query!(
        r#"SELECT id, user_id AS "user_id!" FROM claims
           WHERE event_id = $1 AND status = 'pending' AND claim_by <= now()
           FOR NO KEY UPDATE"#,
        event_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let (claim_ids, user_ids): (Vec<_>, Vec<_>) =
        claims.iter().map(|claim| (claim.id, claim.user_id)).unzip();
    let expiry = Forfeit::Expired { reason: None };
    forfeit_claims(&mut transaction, event_id, &claim_ids, expiry).await?;
    let heading = EventHeading::load(&mut transaction, event_id).await?;
    let notification = heading.build_notification(&CLAIM_PERIOD_ENDED);
    notifications::notify(&mut transaction, &notification, &user_ids).await?;
    Ok(transaction.commit().await?)
}

/// A tracking number reveals the address to whoever looks it up, so it is erased too.
async fn erase_deliveries(state: Data<AppState>) -> anyhow::Result<()> {
    sqlx::query!(
        "UPDATE claims SET delivery = NULL, tracking_number = NULL
         WHERE fulfilled_at <= now() - interval '30 days'
             AND (delivery IS NOT NULL OR tracking_number IS NOT NULL)"
    )
    .execute(&state.background_pool)
    .await?;
    Ok(())
}

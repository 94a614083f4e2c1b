//! Runs a draw as one transaction.

use anyhow::Context;
use sqlx::{PgConnection, PgPool};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::algorithm::{ScoredTicket, rank_tickets};
use super::errors::{DRAW_TOO_EARLY, EVENT_CANCELLED};
use super::ticket_list::{close_ticket_list, list_ticket_ids};
use crate::claims::{Award, award_vacant_prizes};
use crate::error::ApiResult;
use crate::events::AudienceGroup::UnselectedEntrants;
use crate::events::{EventHeading, EventState, LockedEvent, lock_owned_event, notify_audience};
use crate::notifications::{NotificationKind, Template};
use crate::session::BrandManager;

const RANKING_CHUNK_SIZE: usize = 1000;

const NOT_SELECTED: Template = Template {
    name: "event_lost",
    kind: NotificationKind::EventResult,
    english: "Results are in for **{title}**. You weren't selected this time.",
    korean: "**{title}** 결과가 나왔어요. 아쉽지만 이번에는 당첨되지 않았어요.",
};

/// Draws the winners and enqueues every notification. A repeat changes nothing.
pub async fn run_draw(pool: &PgPool, manager: BrandManager, event_id: Uuid) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let event = lock_owned_event(&mut transaction, manager, event_id).await?;
    match event.state {
        EventState::Announced => Ok(()),
        EventState::Closed if event.is_cancelled => Err(EVENT_CANCELLED),
        EventState::Closed if event.announce_at <= event.now => {
            store_ranking(&mut transaction, &event).await?;
            award_vacant_prizes(&mut transaction, event_id, Award::Draw).await?;
            notify_unselected_entrants(&mut transaction, event_id).await?;
            Ok(transaction.commit().await?)
        }
        _ => Err(DRAW_TOO_EARLY),
    }
}

async fn store_ranking(connection: &mut PgConnection, event: &LockedEvent) -> anyhow::Result<()> {
    let seed = event.draw_seed.clone().context("draw_seed is null")?;
    let list_hash = close_ticket_list(connection, event).await?;
    let ticket_ids = list_ticket_ids(connection, event.id).await?;
    let ranking = spawn_blocking(move || rank_tickets(&seed, &list_hash, &ticket_ids)).await?;
    let first_ranks = (1..).step_by(RANKING_CHUNK_SIZE);
    for (first_rank, chunk) in first_ranks.zip(ranking.chunks(RANKING_CHUNK_SIZE)) {
        insert_ranking_chunk(connection, event.id, first_rank, chunk).await?;
    }
    sqlx::query!("UPDATE events SET drawn_at = now() WHERE id = $1", event.id)
        .execute(connection)
        .await?;
    Ok(())
}

async fn insert_ranking_chunk(
    connection: &mut PgConnection,
    event_id: Uuid,
    first_rank: i32,
    chunk: &[ScoredTicket],
) -> sqlx::Result<()> {
    let ticket_ids: Vec<Uuid> = chunk.iter().map(|ticket| ticket.ticket_id).collect();
    sqlx::query!(
        "INSERT INTO ranking_chunks (event_id, first_rank, first_score, ticket_ids)
         VALUES ($1, $2, $3, $4)",
        event_id,
        first_rank,
        chunk[0].score.as_slice(),
        &ticket_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn notify_unselected_entrants(
    connection: &mut PgConnection,
    event_id: Uuid,
) -> sqlx::Result<()> {
    let heading = EventHeading::load(connection, event_id).await?;
    let notification = heading.build_notification(&NOT_SELECTED);
    notify_audience(connection, event_id, &notification, &[UnselectedEntrants]).await
}

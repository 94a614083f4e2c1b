//! Assigns an event's prizes to tickets, in rank order.

use sqlx::PgConnection;
use uuid::Uuid;

use super::announcements::{PROMOTION, PendingWinners, WIN, prompt_winners};

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Award {
    Draw,
    Promotion,
}

/// Gives each prize without a holder to the next eligible rank, and prompts the new winners. Ranks
/// only advance, so nobody wins twice. The caller holds the event's lock.
pub async fn award_vacant_prizes(
    connection: &mut PgConnection,
    event_id: Uuid,
    award: Award,
) -> anyhow::Result<()> {
    exclude_ineligible_entries(connection, event_id).await?;
    let Some(winners) = insert_claims(connection, event_id, award).await? else {
        return Ok(());
    };
    let prompt = match award {
        Award::Draw => WIN,
        Award::Promotion => PROMOTION,
    };
    prompt_winners(connection, &prompt, &winners).await
}

/// A ticket that has won is never excluded, so the original draw stays reproducible.
async fn exclude_ineligible_entries(
    connection: &mut PgConnection,
    event_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE entries SET is_excluded = true
         WHERE event_id = $1 AND NOT is_excluded AND ticket_id = ANY (ARRAY(
             SELECT ticket_id FROM entries JOIN users ON users.id = user_id
             WHERE event_id = $1 AND (status = 'suspended' OR deleted_at IS NOT NULL)
             UNION SELECT ticket_id FROM entries WHERE event_id = $1 AND user_id IS NULL
             EXCEPT SELECT ticket_id FROM claims WHERE event_id = $1
         ))",
        event_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns `None` when no prize is vacant or no eligible ticket remains.
async fn insert_claims(
    connection: &mut PgConnection,
    event_id: Uuid,
    award: Award,
) -> sqlx::Result<Option<PendingWinners>> {
    sqlx::query_as!(
        PendingWinners,
        r#"WITH event AS (
               SELECT winner_count, claim_period_hours * interval '1 hour' AS claim_period
               FROM events WHERE id = $1
           ), progress AS (
               SELECT coalesce(max(rank), 0) AS awarded_rank,
                   (SELECT winner_count FROM event)
                       - count(*) FILTER (WHERE status NOT IN ('declined', 'expired')) AS vacancy_count
               FROM claims WHERE event_id = $1
           ), exclusions AS (
               SELECT ticket_id FROM entries WHERE event_id = $1 AND is_excluded
           ), candidate_chunks AS MATERIALIZED (
               SELECT first_rank, last_rank, ticket_ids FROM ranking_chunks, progress
               WHERE event_id = $1 AND last_rank > awarded_rank
                   AND first_rank <= awarded_rank + vacancy_count + (SELECT count(*) FROM exclusions)
           ), winning_tickets AS (
               SELECT ticket_id, rank
               FROM progress, candidate_chunks,
                   ROWS FROM (unnest(ticket_ids), generate_series(first_rank, last_rank))
                       AS ticket (ticket_id, rank)
               WHERE rank > awarded_rank AND ticket_id NOT IN (SELECT ticket_id FROM exclusions)
               ORDER BY rank LIMIT (SELECT vacancy_count FROM progress)
           ), inserted AS (
               INSERT INTO claims
                   (event_id, ticket_id, user_id, size, rank, is_promotion, claim_by, remind_at)
               SELECT event_id, ticket_id, user_id, size, rank, $2, now() + claim_period,
                   now() + greatest(claim_period - interval '24 hours', claim_period / 2)
               FROM event, winning_tickets JOIN entries USING (ticket_id)
               WHERE event_id = $1
               RETURNING event_id, claim_by, user_id
           )
           SELECT event_id, claim_by, array_agg(user_id) AS "user_ids!"
           FROM inserted GROUP BY event_id, claim_by"#,
        event_id,
        award == Award::Promotion,
    )
    .fetch_optional(connection)
    .await
}

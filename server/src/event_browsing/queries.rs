use sqlx::PgPool;
use uuid::Uuid;

use super::errors::EVENT_NOT_UPCOMING;
use super::models::EventDetail;
use crate::error::{ApiResult, NOT_FOUND};
use crate::events::EventState;
use crate::legal::Operator;

pub async fn get_event(
    pool: &PgPool,
    operator: &Operator,
    viewer_id: Uuid,
    id: Uuid,
) -> ApiResult<EventDetail> {
    sqlx::query_as!(
        EventDetail,
        r#"SELECT (SELECT card FROM list_event_cards($1) WHERE id = $2) AS "card!: _",
               rules, sizes, min_account_age_days,
               pickup_location, pickup_hours, claim_period_hours, fulfillment_period_days,
               $3::text AS "organizer_name!", build_share_url('event', id) AS "share_url!",
               to_jsonb(ARRAY(
                   SELECT jsonb_build_object('id', id, 'body', body, 'createdAt', created_at)
                   FROM event_notices WHERE event_id = $2 ORDER BY created_at DESC
               )) AS "notices!: _",
               cancellation_reason, seed_commitment, ticket_list_hash, drawn_at,
               to_jsonb(ARRAY(
                   SELECT describe_winner($1, claims) FROM claims
                   WHERE event_id = $2 AND NOT is_promotion ORDER BY rank LIMIT 20
               )) AS "winners!: _",
               drawn_winner_count AS "drawn_winner_count!", promotion_count AS "promotion_count!",
               fulfilled_count AS "fulfilled_count!",
               (SELECT get_entry_restriction(events, users) FROM users WHERE users.id = $1)
                   AS "entry_restriction: _",
               has_frozen_terms(id) AS "has_frozen_terms!",
               describe_image(cover_id) ->> 'url' AS cover_url,
               CASE WHEN manages_any_brand($1, ARRAY[brand_id]) THEN checkout_url END AS checkout_url
           FROM events, (
               SELECT count(*) FILTER (WHERE NOT is_promotion)::integer AS drawn_winner_count,
                   count(*) FILTER (WHERE is_promotion)::integer AS promotion_count,
                   count(*) FILTER (WHERE status = 'fulfilled')::integer AS fulfilled_count
               FROM claims WHERE event_id = $2
           ) AS claim_counts
           WHERE id = $2 AND can_view_event($1, id)"#,
        viewer_id,
        id,
        operator.name,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn insert_reminder(pool: &PgPool, user_id: Uuid, event_id: Uuid) -> ApiResult<()> {
    let state = sqlx::query_scalar!(
        r#"WITH event AS (
               SELECT get_event_state(events) AS state FROM events
               WHERE id = $2 AND can_view_event($1, id)
           ), insertion AS (
               INSERT INTO event_reminders (user_id, event_id)
               SELECT $1, $2 FROM event WHERE state = 'upcoming'
               ON CONFLICT DO NOTHING
           )
           SELECT state AS "state!: EventState" FROM event"#,
        user_id,
        event_id,
    )
    .fetch_optional(pool)
    .await?;
    match state.ok_or(NOT_FOUND)? {
        EventState::Upcoming => Ok(()),
        _ => Err(EVENT_NOT_UPCOMING),
    }
}

pub async fn delete_reminder(pool: &PgPool, user_id: Uuid, event_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM event_reminders WHERE user_id = $1 AND event_id = $2",
        user_id,
        event_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

//! Publishing and cancelling.

use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::{
    COLLAB_NOT_OWN, COLLAB_NOT_PUBLISHED, END_TIME_PASSED, EVENT_ALREADY_DRAWN, EVENT_NOT_PUBLISHED,
};
use super::transitions::schedule_transitions;
use crate::draws::{commit_to_seed, generate_seed};
use crate::error::ApiResult;
use crate::events::AudienceGroup::{Entrants, ReminderHolders};
use crate::events::{
    EventHeading, EventState, LockedEvent, lock_event, lock_owned_event, notify_audience,
};
use crate::notifications::{self, NotificationKind, Template};
use crate::session::BrandManager;

const CANCELLATION: Template = Template {
    name: "event_cancelled",
    kind: NotificationKind::EventResult,
    english: "**{title}** was cancelled: {reason}",
    korean: "**{title}**{이/가} 취소됐어요: {reason}",
};

/// Publishes a draft and commits to its draw seed. Publishing again changes nothing.
pub async fn publish_event(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
) -> ApiResult<()> {
    if lock_owned_event(connection, manager, id).await?.state != EventState::Draft {
        return Ok(());
    }
    let seed = generate_seed();
    sqlx::query!(
        "UPDATE events SET published_at = now(), draw_seed = $2, seed_commitment = $3 WHERE id = $1",
        id,
        seed,
        commit_to_seed(&seed),
    )
    .execute(&mut *connection)
    .await?;
    apply_terms(connection, id).await
}

/// Follows every write of an event's terms: checks the rules that depend on the clock or on the
/// collab, which no constraint can, and schedules the transitions of a published event.
pub async fn apply_terms(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    let event = lock_event(connection, id).await?;
    if event.ends_at <= event.now {
        return Err(END_TIME_PASSED.with_field("endsAt"));
    }
    check_collab(connection, &event).await?;
    if event.state != EventState::Draft {
        schedule_transitions(connection, &event).await?;
    }
    Ok(())
}

/// Locks the linked collab, so that a concurrent unpublishing sees this event.
async fn check_collab(connection: &mut PgConnection, event: &LockedEvent) -> ApiResult<()> {
    let Some(collab_id) = event.collab_id else {
        return Ok(());
    };
    let is_published = sqlx::query_scalar!(
        r#"SELECT (published_at <= now()) IS TRUE AS "is_published!"
           FROM collabs WHERE id = $1 AND $2 = ANY (partner_ids)
           FOR SHARE"#,
        collab_id,
        event.brand_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(COLLAB_NOT_OWN.with_field("collabId"))?;
    if event.state != EventState::Draft && !is_published {
        return Err(COLLAB_NOT_PUBLISHED.with_field("collabId"));
    }
    Ok(())
}

/// Closes the event without a draw and sends `reason` to its entrants. A repeat changes nothing.
pub async fn cancel_event(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let event = lock_owned_event(connection, manager, id).await?;
    match event.state {
        EventState::Draft => return Err(EVENT_NOT_PUBLISHED),
        EventState::Announced => return Err(EVENT_ALREADY_DRAWN),
        EventState::Closed if event.is_cancelled => return Ok(()),
        EventState::Upcoming | EventState::Open | EventState::Closed => {}
    }
    sqlx::query!(
        "UPDATE events SET cancelled_at = now(), cancellation_reason = $2 WHERE id = $1",
        id,
        reason,
    )
    .execute(&mut *connection)
    .await?;
    notifications::stop_fan_outs(connection, id).await?;
    let heading = EventHeading::load(connection, id).await?;
    let notification = heading
        .build_notification(&CANCELLATION)
        .with_text("reason", reason)
        .with_reminder_cancellation();
    Ok(notify_audience(connection, id, &notification, &[Entrants, ReminderHolders]).await?)
}

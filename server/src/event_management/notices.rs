//! Notices, the only way to add to an event's terms after its first entry.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::errors::{EVENT_NOT_PUBLISHED, TOO_MANY_NOTICES};
use crate::error::ApiResult;
use crate::event_browsing::EventNotice;
use crate::events::AudienceGroup::Entrants;
use crate::events::{EventHeading, EventState, lock_owned_event, notify_audience};
use crate::notifications::{NotificationKind, Template};
use crate::session::BrandManager;

/// Bounds the size of an event's response and the notifications that an entrant receives.
const MAX_NOTICE_COUNT: i64 = 20;

const NOTICE_ADDED: Template = Template {
    name: "event_notice_added",
    kind: NotificationKind::EventResult,
    english: "Notice for **{title}**: {body}",
    korean: "**{title}** 공지: {body}",
};

pub async fn add_notice(
    connection: &mut PgConnection,
    manager: BrandManager,
    event_id: Uuid,
    notice_id: Uuid,
    body: &str,
) -> ApiResult<()> {
    if lock_owned_event(connection, manager, event_id).await?.state == EventState::Draft {
        return Err(EVENT_NOT_PUBLISHED);
    }
    let insertion = sqlx::query!(
        "INSERT INTO event_notices (id, event_id, body)
         SELECT $1, $2, $3 WHERE (SELECT count(*) FROM event_notices WHERE event_id = $2) < $4",
        notice_id,
        event_id,
        body,
        MAX_NOTICE_COUNT,
    )
    .execute(&mut *connection)
    .await?;
    if insertion.rows_affected() == 0 {
        return Err(TOO_MANY_NOTICES.with_parameter("max", MAX_NOTICE_COUNT));
    }
    let heading = EventHeading::load(connection, event_id).await?;
    let notification = heading
        .build_notification(&NOTICE_ADDED)
        .with_text("body", body)
        .with_key(notice_id);
    Ok(notify_audience(connection, event_id, &notification, &[Entrants]).await?)
}

pub async fn get_notice(pool: &PgPool, id: Uuid) -> sqlx::Result<EventNotice> {
    sqlx::query_as!(
        EventNotice,
        "SELECT id, body, created_at FROM event_notices WHERE id = $1",
        id,
    )
    .fetch_one(pool)
    .await
}

//! The side effects of an event's transitions. The state itself follows from the clock.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::draws::close_ticket_list;
use crate::events::AudienceGroup::{BrandFollowers, ReminderHolders};
use crate::events::{EventHeading, EventState, LockedEvent, lock_event, notify_audience};
use crate::jobs::{self, Job, JobContext};
use crate::notifications::{self, NewNotification, NotificationKind, Template};
use crate::visibility::TargetType;

const EVENT_OPENED: Template = Template {
    name: "event_opened",
    kind: NotificationKind::EventOpen,
    english: "**{title}** is open for entries",
    korean: "**{title}** 응모가 시작됐어요",
};

const DRAW_DUE: Template = Template {
    name: "event_draw_due",
    kind: NotificationKind::EventResult,
    english: "Results of **{title}** are due. Run the draw in Studio.",
    korean: "**{title}** 발표 시간이에요. 스튜디오에서 추첨을 진행해 주세요.",
};

/// Performs the side effects that are due in the event's current state. Each is idempotent, so it
/// happens once however often or late this job runs.
#[derive(Serialize, Deserialize)]
pub struct AdvanceEvent {
    event_id: Uuid,
}

impl Job for AdvanceEvent {
    const KIND: &'static str = "advance_event";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        let mut transaction = context.state.background_pool.begin().await?;
        let event = lock_event(&mut transaction, self.event_id).await?;
        if event.state == EventState::Open {
            announce_opening(&mut transaction, event.id).await?;
        }
        if event.state == EventState::Closed && !event.is_cancelled {
            close_ticket_list(&mut transaction, &event).await?;
            if event.announce_at <= event.now {
                remind_managers(&mut transaction, &event).await?;
            }
        }
        context.complete(transaction).await
    }
}

/// Schedules a job at each of the event's three times, replacing earlier schedules.
pub async fn schedule_transitions(
    connection: &mut PgConnection,
    event: &LockedEvent,
) -> sqlx::Result<()> {
    // An opening that is postponed after its announcement is announced again.
    if event.state == EventState::Upcoming {
        let notification = NewNotification::new(&EVENT_OPENED, TargetType::Event, event.id);
        notifications::reset_fan_out(connection, &notification).await?;
    }
    let job = AdvanceEvent { event_id: event.id };
    let transitions = [
        ("open", event.starts_at),
        ("close", event.ends_at),
        ("announce", event.announce_at),
    ];
    for (name, run_at) in transitions {
        jobs::schedule(connection, &job, format!("{}:{name}", event.id), run_at).await?;
    }
    Ok(())
}

async fn announce_opening(connection: &mut PgConnection, event_id: Uuid) -> sqlx::Result<()> {
    let heading = EventHeading::load(connection, event_id).await?;
    let notification = heading.build_notification(&EVENT_OPENED);
    let groups = [BrandFollowers, ReminderHolders];
    notify_audience(connection, event_id, &notification, &groups).await
}

async fn remind_managers(connection: &mut PgConnection, event: &LockedEvent) -> sqlx::Result<()> {
    let manager_ids = sqlx::query_scalar!(
        r#"SELECT list_manager_ids(ARRAY[$1::uuid]) AS "ids!""#,
        event.brand_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let heading = EventHeading::load(connection, event.id).await?;
    let notification = heading.build_notification(&DRAW_DUE);
    notifications::notify(connection, &notification, &manager_ids).await
}

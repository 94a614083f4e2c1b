use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::notifications::Audience;

#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum AudienceGroup {
    BrandFollowers,
    ReminderHolders,
    Entrants,
    UnselectedEntrants,
}

/// The union of `groups`.
#[derive(Serialize, Deserialize)]
pub struct EventAudience {
    pub event_id: Uuid,
    pub groups: Vec<AudienceGroup>,
}

impl Audience for EventAudience {
    const JOB_KIND: &'static str = "notify_event_audience";

    async fn list_user_ids(
        &self,
        connection: &mut PgConnection,
        after_user_id: Uuid,
        limit: i64,
    ) -> sqlx::Result<Vec<Uuid>> {
        // Each group is limited before the merge; otherwise every batch would scan all of it.
        sqlx::query_scalar!(
            r#"(
                   SELECT follower_id AS "user_id!" FROM follows
                   WHERE $4 AND target_id = (SELECT brand_id FROM events WHERE id = $1)
                       AND follower_id > $2
                   ORDER BY follower_id LIMIT $3
               ) UNION (
                   SELECT user_id FROM event_reminders
                   WHERE $5 AND event_id = $1 AND user_id > $2
                   ORDER BY user_id LIMIT $3
               ) UNION (
                   SELECT user_id FROM entries
                   WHERE $6 AND event_id = $1 AND user_id > $2
                   ORDER BY user_id LIMIT $3
               ) UNION (
                   SELECT user_id FROM entries
                   WHERE $7 AND event_id = $1 AND user_id > $2 AND user_id NOT IN (
                       SELECT user_id FROM claims WHERE event_id = $1 AND user_id IS NOT NULL
                   )
                   ORDER BY user_id LIMIT $3
               )
               ORDER BY 1 LIMIT $3"#,
            self.event_id,
            after_user_id,
            limit,
            self.groups.contains(&AudienceGroup::BrandFollowers),
            self.groups.contains(&AudienceGroup::ReminderHolders),
            self.groups.contains(&AudienceGroup::Entrants),
            self.groups.contains(&AudienceGroup::UnselectedEntrants),
        )
        .fetch_all(connection)
        .await
    }
}

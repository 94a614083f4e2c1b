use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::notifications::Audience;

/// Each batch reads the collab's current partners, so a detached brand's followers drop out.
#[derive(Serialize, Deserialize)]
pub struct CollabAudience {
    pub collab_id: Uuid,
    pub includes_followers: bool,
    pub includes_reminders: bool,
}

impl Audience for CollabAudience {
    const JOB_KIND: &'static str = "notify_collab_audience";

    async fn list_user_ids(
        &self,
        connection: &mut PgConnection,
        after_user_id: Uuid,
        limit: i64,
    ) -> sqlx::Result<Vec<Uuid>> {
        // Each source is limited before the merge; otherwise every batch would scan all followers.
        sqlx::query_scalar!(
            r#"SELECT follower_id AS "user_id!"
               FROM collab_partners, LATERAL (
                   SELECT follower_id FROM follows
                   WHERE target_id = brand_id AND follower_id > $2
                   ORDER BY follower_id LIMIT $3
               ) AS followers
               WHERE collab_id = $1 AND $4
               UNION (
                   SELECT user_id FROM collab_reminders
                   WHERE collab_id = $1 AND user_id > $2 AND $5
                   ORDER BY user_id LIMIT $3
               )
               ORDER BY 1 LIMIT $3"#,
            self.collab_id,
            after_user_id,
            limit,
            self.includes_followers,
            self.includes_reminders,
        )
        .fetch_all(connection)
        .await
    }
}

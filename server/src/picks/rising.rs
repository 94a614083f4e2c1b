//! Ranks collabs by their likes plus views over the last 72 hours.

use std::time::Duration;

use actix_web::web::Data;

use crate::jobs::JobRegistry;
use crate::state::AppState;

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_periodic_task("compute_rising", Duration::from_hours(1), compute_rising);
}

/// `collab_views` and `likes` each hold one row per member and collab, so a member adds at most 2.
async fn compute_rising(state: Data<AppState>) -> anyhow::Result<()> {
    let mut transaction = state.background_pool.begin().await?;
    sqlx::query!("DELETE FROM rising_collabs")
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "WITH activity AS (
             SELECT collab_id, user_id, viewed_at AS occurred_at FROM collab_views
             UNION ALL
             SELECT target_id, user_id, created_at FROM likes WHERE target_type = 'collab'
         ),
         partner_managers AS MATERIALIZED (
             SELECT collab_id, users.id AS user_id
             FROM users JOIN collab_partners USING (brand_id)
             WHERE 'brand_manager' = ANY (roles)
         ),
         scores AS (
             SELECT collab_id, count(*) AS score
             FROM activity
             WHERE occurred_at > now() - interval '72 hours'
                 AND NOT EXISTS (SELECT FROM users WHERE id = user_id AND status = 'suspended')
                 AND NOT EXISTS (
                     SELECT FROM partner_managers
                     WHERE collab_id = activity.collab_id AND user_id = activity.user_id
                 )
             GROUP BY collab_id
         )
         INSERT INTO rising_collabs (position, collab_id, score)
         SELECT row_number() OVER (ORDER BY score DESC, published_at DESC, id) AS position, id, score
         FROM scores JOIN collabs ON id = collab_id
         WHERE published_at <= now()
         ORDER BY position LIMIT 50"
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

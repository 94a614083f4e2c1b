//! The queries on a user's toggle for each notification kind.

use sqlx::PgPool;
use uuid::Uuid;

use super::NotificationKind;
use super::models::NotificationPreference;

pub(super) async fn list_preferences(
    pool: &PgPool,
    user_id: Uuid,
) -> sqlx::Result<Vec<NotificationPreference>> {
    sqlx::query_as!(
        NotificationPreference,
        r#"SELECT kind AS "kind!: NotificationKind",
               kind NOT IN (SELECT kind FROM disabled_notification_kinds WHERE user_id = $1) AS "enabled!"
           FROM unnest(enum_range(NULL::notification_kind)) AS kind"#,
        user_id,
    )
    .fetch_all(pool)
    .await
}

pub(super) async fn save_preference(
    pool: &PgPool,
    user_id: Uuid,
    preference: &NotificationPreference,
) -> sqlx::Result<()> {
    let kind = preference.kind;
    let query = if preference.enabled {
        sqlx::query!(
            "DELETE FROM disabled_notification_kinds WHERE user_id = $1 AND kind = $2",
            user_id,
            kind as _,
        )
    } else {
        sqlx::query!(
            "INSERT INTO disabled_notification_kinds (user_id, kind) VALUES ($1, $2) ON CONFLICT DO NOTHING",
            user_id,
            kind as _,
        )
    };
    query.execute(pool).await?;
    Ok(())
}

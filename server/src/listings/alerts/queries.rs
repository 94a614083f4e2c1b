use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::{ListingAlert, ListingAlertCriteria, NewListingAlert};
use crate::error::{ApiResult, MapConstraint, NOT_FOUND};
use crate::idempotency::CreateOutcome;
use crate::listings::editing::require_category_size;
use crate::listings::errors::{ALERT_EXISTS, UNKNOWN_COLLAB};
use crate::pagination::{Cursor, Page};

pub async fn list_alerts(
    pool: &PgPool,
    user_id: Uuid,
    cursor: Cursor,
) -> ApiResult<Page<ListingAlert>> {
    let alerts = sqlx::query_as!(
        ListingAlert,
        r#"SELECT id, describe_collab(collab_id) AS "collab!: _", size, max_price_krw, created_at
           FROM listing_alerts
           WHERE user_id = $1 AND (created_at, id) < ($2, $3)
               AND can_view_collab(NULL, collab_id)
           ORDER BY created_at DESC, id DESC LIMIT 21"#,
        user_id,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(alerts, |alert| {
        (alert.created_at, alert.id)
    }))
}

pub async fn get_alert(pool: &PgPool, user_id: Uuid, id: Uuid) -> ApiResult<ListingAlert> {
    sqlx::query_as!(
        ListingAlert,
        r#"SELECT id, describe_collab(collab_id) AS "collab!: _", size, max_price_krw, created_at
           FROM listing_alerts
           WHERE user_id = $1 AND id = $2 AND can_view_collab(NULL, collab_id)"#,
        user_id,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn upsert_alert(
    connection: &mut PgConnection,
    user_id: Uuid,
    request: &NewListingAlert,
) -> ApiResult<CreateOutcome> {
    let alert = sqlx::query_as!(
        ListingAlert,
        r#"INSERT INTO listing_alerts (user_id, collab_id, size, max_price_krw)
           SELECT $1, $2, $3, $4 WHERE can_view_collab(NULL, $2)
           ON CONFLICT ON CONSTRAINT listing_alerts_size_unique DO UPDATE SET max_price_krw = $4
           RETURNING id, describe_collab(collab_id) AS "collab!: _", size, max_price_krw, created_at"#,
        user_id,
        request.collab_id,
        request.size.as_deref(),
        request.max_price_krw.map(|price| price.get()),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(UNKNOWN_COLLAB.with_field("collabId"))?;
    validate_size(connection, &alert).await?;
    Ok(CreateOutcome {
        id: alert.id,
        is_written: true,
    })
}

pub async fn update_alert(
    pool: &PgPool,
    user_id: Uuid,
    id: Uuid,
    criteria: &ListingAlertCriteria,
) -> ApiResult<ListingAlert> {
    let mut transaction = pool.begin().await?;
    let alert = sqlx::query_as!(
        ListingAlert,
        r#"UPDATE listing_alerts SET size = $3, max_price_krw = $4
           WHERE user_id = $1 AND id = $2 AND can_view_collab(NULL, collab_id)
           RETURNING id, describe_collab(collab_id) AS "collab!: _", size, max_price_krw, created_at"#,
        user_id,
        id,
        criteria.size.as_deref(),
        criteria.max_price_krw.map(|price| price.get()),
    )
    .fetch_optional(&mut *transaction)
    .await
    .map_constraint("listing_alerts_size_unique", ALERT_EXISTS.with_field("size"))?
    .ok_or(NOT_FOUND)?;
    validate_size(&mut transaction, &alert).await?;
    transaction.commit().await?;
    Ok(alert)
}

async fn validate_size(connection: &mut PgConnection, alert: &ListingAlert) -> ApiResult<()> {
    match &alert.size {
        Some(size) => require_category_size(connection, alert.collab.category_id, size).await,
        None => Ok(()),
    }
}

pub async fn delete_alert(pool: &PgPool, user_id: Uuid, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM listing_alerts WHERE user_id = $1 AND id = $2",
        user_id,
        id
    )
    .execute(pool)
    .await?;
    Ok(())
}

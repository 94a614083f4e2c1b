use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::{lock_owned_collab, lock_visible_collab};
use crate::collabs::announcements::{notify_owner_of_detachment, synchronize_announcements};
use crate::collabs::errors::{
    COLLAB_ALREADY_PUBLISHED, COLLAB_HAS_CURRENT_EVENT, OWN_BRAND_REQUIRED, OWNER_CANNOT_DETACH,
    PUBLISH_TIME_PASSED, SECOND_PARTNER_REQUIRED,
};
use crate::collabs::models::CollabStatus;
use crate::database::get_current_time;
use crate::error::{ApiResult, MapConstraint};
use crate::event_management::UnlinkEvents;
use crate::jobs;
use crate::session::BrandManager;

/// Publishes the collab at `publish_at`, or now. Publishing a published collab changes nothing.
pub async fn publish_collab(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
    publish_at: Option<DateTime<Utc>>,
) -> ApiResult<()> {
    if lock_owned_collab(connection, manager, id).await?.status == CollabStatus::Published {
        return match publish_at {
            Some(_) => Err(COLLAB_ALREADY_PUBLISHED),
            None => Ok(()),
        };
    }
    if let Some(time) = publish_at
        && time <= get_current_time(&mut *connection).await?
    {
        return Err(PUBLISH_TIME_PASSED.with_field("publishAt"));
    }
    sqlx::query!(
        "UPDATE collabs SET published_at = coalesce($2, now()) WHERE id = $1",
        id,
        publish_at
    )
    .execute(&mut *connection)
    .await
    .map_constraint("collabs_published_have_partners", SECOND_PARTNER_REQUIRED)?;
    Ok(synchronize_announcements(connection, id).await?)
}

pub async fn unpublish_collab(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
) -> ApiResult<()> {
    lock_owned_collab(connection, manager, id).await?;
    let current_event = sqlx::query_scalar!("SELECT describe_current_event($1)", id)
        .fetch_one(&mut *connection)
        .await?;
    if current_event.is_some() {
        return Err(COLLAB_HAS_CURRENT_EVENT);
    }
    Ok(clear_publication(connection, id).await?)
}

/// Removes the manager's brand from the partners. A collab left with one partner is unpublished,
/// even during an event: otherwise its owner could keep a brand on it against that brand's will.
pub async fn detach_partner(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
) -> ApiResult<()> {
    let collab = lock_visible_collab(connection, manager, id).await?;
    if collab.owner_brand_id == manager.brand_id {
        return Err(OWNER_CANNOT_DETACH);
    }
    if !collab.partner_ids.contains(&manager.brand_id) {
        return Err(OWN_BRAND_REQUIRED);
    }
    if collab.partner_ids.len() == 2 {
        clear_publication(connection, id).await?;
    }
    sqlx::query!(
        "UPDATE collabs SET partner_ids = array_remove(partner_ids, $2),
             detached_brand_ids = array_append(detached_brand_ids, $2)
         WHERE id = $1",
        id,
        manager.brand_id,
    )
    .execute(&mut *connection)
    .await?;
    jobs::enqueue(connection, &UnlinkEvents { collab_id: id }).await?;
    Ok(notify_owner_of_detachment(connection, id, manager.brand_id).await?)
}

async fn clear_publication(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE collabs SET published_at = NULL,
             unpublished_at = CASE WHEN published_at <= now() THEN now() ELSE unpublished_at END
         WHERE id = $1",
        id,
    )
    .execute(&mut *connection)
    .await?;
    synchronize_announcements(connection, id).await
}

//! Notifies the members who saved a listing or whose alert it matches.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::LockedListing;
use crate::notifications::{
    Audience, NewNotification, NotificationKind, Template, repeat_fan_out, start_fan_out,
};
use crate::visibility::TargetType;

const LISTING_MATCHED: Template = Template {
    name: "listing_matched",
    kind: NotificationKind::ListingAlert,
    english: "**{title}** was just listed for {price}",
    korean: "기다리던 **{title}**{이/가} {price}에 올라왔어요",
};

const PRICE_DROPPED: Template = Template {
    name: "listing_price_dropped",
    kind: NotificationKind::ListingAlert,
    english: "**{title}** dropped from {previous_price} to **{price}**",
    korean: "**{title}** 가격이 {previous_price}에서 **{price}**으로 내려갔어요",
};

#[derive(Serialize, Deserialize)]
pub struct ListingAudience {
    listing_id: Uuid,
    collab_id: Option<Uuid>,
    size: String,
    price_krw: i32,
    /// Set for a price drop, which goes to savers and to the alerts that this price exceeded.
    previous_price_krw: Option<i32>,
}

/// Announces a new listing, a price drop, or a listing whose collab or size has changed.
pub async fn announce_listing(
    connection: &mut PgConnection,
    listing: &LockedListing,
    previous: Option<&LockedListing>,
) -> sqlx::Result<()> {
    if let Some(collab_id) = listing.collab_id
        && previous
            .is_none_or(|old| (old.collab_id, &old.size) != (listing.collab_id, &listing.size))
    {
        let notification = build_notification(&LISTING_MATCHED, listing)
            .with_key(format!("{collab_id}:{}", listing.size));
        start_fan_out(
            connection,
            &notification,
            ListingAudience::new(listing, None),
        )
        .await?;
    }
    if let Some(previous) = previous
        && listing.price_krw < previous.price_krw
    {
        let notification = build_notification(&PRICE_DROPPED, listing)
            .with_price("previous_price", previous.price_krw)
            .with_key(listing.price_krw);
        let audience = ListingAudience::new(listing, Some(previous.price_krw));
        repeat_fan_out(connection, &notification, audience).await?;
    }
    Ok(())
}

fn build_notification(template: &Template, listing: &LockedListing) -> NewNotification {
    NewNotification::new(template, TargetType::Listing, listing.id)
        .with_actor(listing.seller_id)
        .with_thumbnail(Some(listing.cover_id))
        .with_text("title", &listing.title)
        .with_price("price", listing.price_krw)
}

impl ListingAudience {
    fn new(listing: &LockedListing, previous_price_krw: Option<i32>) -> Self {
        Self {
            listing_id: listing.id,
            collab_id: listing.collab_id,
            size: listing.size.clone(),
            price_krw: listing.price_krw,
            previous_price_krw,
        }
    }
}

impl Audience for ListingAudience {
    const JOB_KIND: &'static str = "notify_listing_audience";

    async fn list_user_ids(
        &self,
        connection: &mut PgConnection,
        after_user_id: Uuid,
        limit: i64,
    ) -> sqlx::Result<Vec<Uuid>> {
        sqlx::query_scalar!(
            r#"(
                   SELECT DISTINCT user_id AS "user_id!" FROM listing_alerts
                   WHERE collab_id = $3 AND user_id > $1 AND (size IS NULL OR size = $4)
                       AND (max_price_krw IS NULL OR max_price_krw >= $5)
                       AND ($6::integer IS NULL OR max_price_krw < $6)
                   ORDER BY 1 LIMIT $2
               ) UNION (
                   SELECT user_id FROM listing_saves
                   WHERE listing_id = $7 AND user_id > $1 AND $6 IS NOT NULL
                   ORDER BY 1 LIMIT $2
               )
               ORDER BY 1 LIMIT $2"#,
            after_user_id,
            limit,
            self.collab_id,
            self.size,
            self.price_krw,
            self.previous_price_krw,
            self.listing_id,
        )
        .fetch_all(connection)
        .await
    }
}

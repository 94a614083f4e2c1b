//! The notifications of a trade's parties.

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::jobs::{self, Job, JobContext};
use crate::listings::LockedListing;
use crate::notifications::{NewNotification, NotificationKind, Template, notify};
use crate::visibility::TargetType;

const REMINDER_LEAD_TIME: TimeDelta = TimeDelta::days(2);

const TRADE_COMPLETED: Template = Template {
    name: "trade_completed",
    kind: NotificationKind::Trade,
    english: "**{actor}** completed your trade for **{title}** at {price}. How was it?",
    korean: "**{actor}**님과 **{title}**{을/를} {price}에 거래했어요. 후기를 남겨 주세요",
};

const REVIEW_REMINDER: Template = Template {
    name: "review_reminder",
    kind: NotificationKind::Trade,
    english: "How was your trade for **{title}**? You can review it until {deadline}",
    korean: "**{title}** 거래는 어떠셨나요? 후기는 {deadline}까지 남길 수 있어요",
};

pub const TRADE_VOIDED: Template = Template {
    name: "trade_voided",
    kind: NotificationKind::Trade,
    english: "Your trade for **{title}** was voided, and its reviews were removed",
    korean: "**{title}** 거래가 무효 처리되어 후기도 함께 삭제됐어요",
};

pub fn build_notification(
    template: &Template,
    trade_id: Uuid,
    title: &str,
    cover_id: Option<Uuid>,
) -> NewNotification {
    NewNotification::new(template, TargetType::Trade, trade_id)
        .with_text("title", title)
        .with_thumbnail(cover_id)
}

pub async fn announce_completion(
    connection: &mut PgConnection,
    trade_id: Uuid,
    listing: &LockedListing,
    buyer_id: Uuid,
    price_krw: i32,
) -> sqlx::Result<()> {
    let cover_id = Some(listing.cover_id);
    let notification = build_notification(&TRADE_COMPLETED, trade_id, &listing.title, cover_id)
        .with_actor(listing.seller_id)
        .with_price("price", price_krw);
    notify(connection, &notification, &[buyer_id]).await
}

pub async fn schedule_review_reminder(
    connection: &mut PgConnection,
    trade_id: Uuid,
    review_deadline: DateTime<Utc>,
) -> sqlx::Result<()> {
    let run_at = review_deadline - REMINDER_LEAD_TIME;
    jobs::schedule(connection, &ReviewReminder { trade_id }, trade_id, run_at).await
}

/// Notifies each party whose review is pending. It names no actor, so it arrives across a block.
#[derive(Serialize, Deserialize)]
pub struct ReviewReminder {
    trade_id: Uuid,
}

impl Job for ReviewReminder {
    const KIND: &'static str = "send_review_reminder";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        let mut transaction = context.state.background_pool.begin().await?;
        let trade = sqlx::query!(
            r#"SELECT id, title, image_id, get_review_deadline(trades) AS "review_deadline!",
                   ARRAY(
                       SELECT party_id FROM unnest(ARRAY[buyer_id, seller_id]) AS party_id
                       WHERE get_review_state(party_id, trades) = 'pending'
                   ) AS "pending_party_ids!"
               FROM trades WHERE id = $1"#,
            self.trade_id,
        )
        .fetch_one(&mut *transaction)
        .await?;
        let reminder = build_notification(&REVIEW_REMINDER, trade.id, &trade.title, trade.image_id)
            .with_time("deadline", trade.review_deadline);
        notify(&mut transaction, &reminder, &trade.pending_party_ids).await?;
        context.complete(transaction).await
    }
}

//! The notifications that winners receive.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::mail::enqueue_claim_mails;
use crate::events::EventHeading;
use crate::language::LocalizedText;
use crate::notifications::{self, NotificationKind, Template};

/// A request to claim a prize. It is also emailed, so that a closed app costs no prize.
pub struct ClaimPrompt {
    template: Template,
    mail_heading: LocalizedText,
}

pub const WIN: ClaimPrompt = ClaimPrompt {
    template: Template {
        name: "event_won",
        kind: NotificationKind::EventResult,
        english: "**You won** {title}. Claim it by {deadline}.",
        korean: "{title}에 **당첨됐어요!** {deadline}까지 수령 신청을 해 주세요.",
    },
    mail_heading: LocalizedText::new("You won", "당첨을 축하해요"),
};

pub const PROMOTION: ClaimPrompt = ClaimPrompt {
    template: Template {
        name: "event_promoted",
        kind: NotificationKind::EventResult,
        english: "**You won** {title} from the waitlist. Claim it by {deadline}.",
        korean: "{title}에 **추가 당첨됐어요!** {deadline}까지 수령 신청을 해 주세요.",
    },
    mail_heading: LocalizedText::new("You won from the waitlist", "추가 당첨을 축하해요"),
};

pub const CLAIM_REMINDER: ClaimPrompt = ClaimPrompt {
    template: Template {
        name: "claim_reminder",
        kind: NotificationKind::EventResult,
        english: "**Your prize is waiting.** Claim {title} by {deadline}.",
        korean: "**수령 신청이 곧 마감돼요.** {deadline}까지 {title} 경품을 신청해 주세요.",
    },
    mail_heading: LocalizedText::new("Your prize is waiting", "수령 신청이 곧 마감돼요"),
};

pub const CLAIM_PERIOD_ENDED: Template = Template {
    name: "claim_period_ended",
    kind: NotificationKind::EventResult,
    english: "The time to claim your prize from **{title}** has passed",
    korean: "**{title}** 수령 신청 기한이 지나 당첨이 만료됐어요",
};

pub const CLAIM_EXPIRED: Template = Template {
    name: "claim_expired",
    kind: NotificationKind::EventResult,
    english: "Your prize from **{title}** has expired: {reason}",
    korean: "**{title}** 당첨이 만료됐어요: {reason}",
};

pub const PRIZE_SHIPPED: Template = Template {
    name: "prize_shipped",
    kind: NotificationKind::EventResult,
    english: "**{brand}** shipped your prize from {title}",
    korean: "**{brand}**에서 {title} 경품을 발송했어요",
};

pub const PRIZE_PICKED_UP: Template = Template {
    name: "prize_picked_up",
    kind: NotificationKind::EventResult,
    english: "You picked up your prize from **{title}**",
    korean: "**{title}** 경품을 수령했어요",
};

/// The winners of one event who share a deadline.
pub struct PendingWinners {
    pub event_id: Uuid,
    pub claim_by: DateTime<Utc>,
    pub user_ids: Vec<Uuid>,
}

pub async fn prompt_winners(
    connection: &mut PgConnection,
    prompt: &ClaimPrompt,
    winners: &PendingWinners,
) -> anyhow::Result<()> {
    let event = EventHeading::load(connection, winners.event_id).await?;
    let notification = event
        .build_notification(&prompt.template)
        // Without a logo, the app shows the trophy icon of the kind.
        .with_logo(None)
        .with_time("deadline", winners.claim_by)
        .with_key(winners.claim_by.timestamp());
    notifications::notify(connection, &notification, &winners.user_ids).await?;
    enqueue_claim_mails(connection, &prompt.mail_heading, &event, winners).await
}

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::message::{Body, BodySegment, Message};
use crate::language::Language;
use crate::media::Image;
use crate::users::models::UserSummary;
use crate::validation::{List, Timestamp};
use crate::visibility::TargetType;

/// A group of notifications with one preference toggle.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_kind", rename_all = "snake_case")]
pub enum NotificationKind {
    NewCollab,
    Release,
    EventOpen,
    EventResult,
    Like,
    Comment,
    Follow,
    Chat,
    Trade,
    ListingAlert,
    Moderation,
}

/// Identifies a notification and its target. It is also the data of a remote push.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationReference {
    /// The same for every recipient.
    pub id: Uuid,
    pub kind: NotificationKind,
    pub target_type: TargetType,
    pub target_id: Uuid,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    #[serde(flatten)]
    pub reference: NotificationReference,
    pub body: String,
    /// `body`, split where its emphasis changes.
    pub body_segments: Vec<BodySegment>,
    /// The member who caused the notification.
    pub actor: Option<UserSummary>,
    /// The logo of the brand that caused the notification.
    pub logo: Option<Image>,
    /// A picture of the target.
    pub thumbnail: Option<Image>,
    pub created_at: DateTime<Utc>,
    pub read_at: Option<DateTime<Utc>>,
}

/// The result of the SQL function `describe_notification`.
#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
pub(super) struct StoredNotification {
    pub reference: NotificationReference,
    pub message: Message,
    actor: Option<UserSummary>,
    logo: Option<Image>,
    thumbnail: Option<Image>,
    pub created_at: DateTime<Utc>,
    read_at: Option<DateTime<Utc>>,
}

impl StoredNotification {
    pub fn render(&self, language: Language) -> Notification {
        let actor_nickname = self.actor.as_ref().map(|actor| actor.nickname.as_str());
        let Body { text, segments } = self.message.render(language, actor_nickname);
        Notification {
            reference: self.reference.clone(),
            body: text,
            body_segments: segments,
            actor: self.actor.clone(),
            logo: self.logo.clone(),
            thumbnail: self.thumbnail.clone(),
            created_at: self.created_at,
            read_at: self.read_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct UnreadNotificationCount {
    /// Counting stops at 100.
    pub count: i64,
}

#[derive(Deserialize, ToSchema)]
pub struct NotificationSelection {
    /// Omitted, it selects all notifications.
    pub ids: Option<List<Uuid, 0, 100>>,
}

#[derive(Serialize, ToSchema)]
pub struct NotificationPreference {
    pub kind: NotificationKind,
    pub enabled: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct NotificationPreferenceUpdate {
    pub enabled: bool,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct DeviceReminderKey {
    pub kind: NotificationKind,
    pub target_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceReminderSchedule {
    pub fires_at: Timestamp,
}

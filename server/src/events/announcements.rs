//! Builds the notifications about an event.

use sqlx::PgConnection;
use uuid::Uuid;

use super::audience::{AudienceGroup, EventAudience};
use crate::notifications::{self, NewNotification, Template};
use crate::visibility::TargetType;

/// What identifies an event in a notification or a mail.
pub struct EventHeading {
    id: Uuid,
    pub title: String,
    pub brand_name: String,
    pub share_url: String,
    logo_id: Option<Uuid>,
    cover_id: Option<Uuid>,
}

impl EventHeading {
    pub async fn load(connection: &mut PgConnection, event_id: Uuid) -> sqlx::Result<Self> {
        sqlx::query_as!(
            Self,
            r#"SELECT events.id, title, brands.name AS brand_name,
                   build_share_url('event', events.id) AS "share_url!", logo_id,
                   get_event_cover_id(events.id) AS cover_id
               FROM events JOIN brands ON brands.id = brand_id
               WHERE events.id = $1"#,
            event_id,
        )
        .fetch_one(connection)
        .await
    }

    /// Supplies the parameters `title` and `brand` of `template`.
    pub fn build_notification(&self, template: &Template) -> NewNotification {
        NewNotification::new(template, TargetType::Event, self.id)
            .with_text("title", &self.title)
            .with_text("brand", &self.brand_name)
            .with_logo(self.logo_id)
            .with_thumbnail(self.cover_id)
    }
}

/// Starts a fan-out to the union of `groups`. A repeat notifies nobody twice.
pub async fn notify_audience(
    connection: &mut PgConnection,
    event_id: Uuid,
    notification: &NewNotification,
    groups: &[AudienceGroup],
) -> sqlx::Result<()> {
    let groups = groups.to_vec();
    notifications::start_fan_out(connection, notification, EventAudience { event_id, groups }).await
}

//! The notifications about a collab, and the jobs that send them on time.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::audience::CollabAudience;
use crate::jobs::{self, Job, JobContext};
use crate::notifications::{self, NewNotification, NotificationKind, Template};
use crate::visibility::TargetType;

const NEW_COLLAB: Template = Template {
    name: "new_collab",
    kind: NotificationKind::NewCollab,
    english: "**{partners}** just announced {title}",
    korean: "**{partners}**의 새 콜라보 {title}{이/가} 공개됐어요",
};

const COLLAB_RELEASED: Template = Template {
    name: "collab_released",
    kind: NotificationKind::Release,
    english: "**{title}** by {partners} is out now",
    korean: "{partners}의 **{title}** 발매가 시작됐어요",
};

// A disabled `new_collab` preference writes no row, and a manager must always receive these two.
const PARTNER_ADDED: Template = Template {
    name: "collab_partner_added",
    kind: NotificationKind::Moderation,
    english: "**{owner}** added your brand as a partner of {title}",
    korean: "**{owner}**에서 내 브랜드를 {title}의 파트너로 추가했어요",
};

const PARTNER_DETACHED: Template = Template {
    name: "collab_partner_detached",
    kind: NotificationKind::Moderation,
    english: "**{brand}** is no longer a partner of {title}",
    korean: "**{brand}**에서 {title}의 파트너 연결을 해제했어요",
};

/// The columns of a collab that decide when its notifications are sent and what they say.
struct Announcement {
    id: Uuid,
    title: String,
    partner_names: String,
    owner_name: String,
    logo_id: Option<Uuid>,
    cover_id: Option<Uuid>,
    is_limited: bool,
    published_at: Option<DateTime<Utc>>,
    release_at: DateTime<Utc>,
    now: DateTime<Utc>,
}

impl Announcement {
    fn is_published(&self) -> bool {
        self.published_at.is_some_and(|time| time <= self.now)
    }

    fn build_notification(&self, template: &Template) -> NewNotification {
        NewNotification::new(template, TargetType::Collab, self.id)
            .with_text("title", &self.title)
            .with_text("partners", &self.partner_names)
            .with_text("owner", &self.owner_name)
            .with_logo(self.logo_id)
            .with_thumbnail(self.cover_id)
    }
}

/// Locks the collab, so that no fan-out starts after a concurrent unpublishing has stopped them.
async fn lock_announcement(
    connection: &mut PgConnection,
    collab_id: Uuid,
) -> sqlx::Result<Announcement> {
    sqlx::query_as!(
        Announcement,
        r#"SELECT collabs.id, title, join_brand_names(partner_ids) AS "partner_names!",
               brands.name AS owner_name, logo_id, image_ids[1] AS cover_id, is_limited,
               published_at, release_at, statement_timestamp() AS "now!"
           FROM collabs JOIN brands ON brands.id = owner_brand_id
           WHERE collabs.id = $1
           FOR NO KEY UPDATE OF collabs"#,
        collab_id,
    )
    .fetch_one(connection)
    .await
}

/// Starts, schedules or stops the collab's notifications to match its row. Every transaction that
/// changes `published_at` or `release_at` calls this. A repeated fan-out notifies nobody twice.
pub async fn synchronize_announcements(
    connection: &mut PgConnection,
    collab_id: Uuid,
) -> sqlx::Result<()> {
    let collab = lock_announcement(connection, collab_id).await?;
    let Some(published_at) = collab.published_at else {
        jobs::cancel::<AnnouncePublication>(connection, collab_id).await?;
        jobs::cancel::<AnnounceRelease>(connection, collab_id).await?;
        return notifications::stop_fan_outs(connection, collab_id).await;
    };
    if collab.is_published() {
        announce_publication(connection, &collab).await?;
    } else {
        let job = AnnouncePublication { collab_id };
        jobs::schedule(connection, &job, collab_id, published_at).await?;
    }
    let release_at = collab.release_at;
    if release_at > collab.now {
        // A release that is postponed after its announcement is announced again.
        let notification = collab.build_notification(&COLLAB_RELEASED);
        notifications::reset_fan_out(connection, &notification).await?;
        let job = AnnounceRelease {
            collab_id,
            release_at,
        };
        jobs::schedule(connection, &job, collab_id, release_at).await?;
    }
    Ok(())
}

async fn announce_publication(
    connection: &mut PgConnection,
    collab: &Announcement,
) -> sqlx::Result<()> {
    let notification = collab.build_notification(&NEW_COLLAB);
    let audience = CollabAudience {
        collab_id: collab.id,
        includes_followers: true,
        includes_reminders: false,
    };
    notifications::start_fan_out(connection, &notification, audience).await
}

/// Notifies the managers of every partner but the owner, each at most once.
pub async fn notify_partner_managers(
    connection: &mut PgConnection,
    collab_id: Uuid,
) -> sqlx::Result<()> {
    let collab = lock_announcement(connection, collab_id).await?;
    let manager_ids = sqlx::query_scalar!(
        r#"SELECT list_manager_ids(array_remove(partner_ids, owner_brand_id)) AS "ids!"
           FROM collabs WHERE id = $1"#,
        collab_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let notification = collab.build_notification(&PARTNER_ADDED);
    notifications::notify(connection, &notification, &manager_ids).await
}

pub async fn notify_owner_of_detachment(
    connection: &mut PgConnection,
    collab_id: Uuid,
    brand_id: Uuid,
) -> sqlx::Result<()> {
    let collab = lock_announcement(connection, collab_id).await?;
    let detachment = sqlx::query!(
        r#"SELECT brands.name, logo_id, list_manager_ids(ARRAY[owner_brand_id]) AS "manager_ids!"
           FROM collabs, brands WHERE collabs.id = $1 AND brands.id = $2"#,
        collab_id,
        brand_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let notification = collab
        .build_notification(&PARTNER_DETACHED)
        .with_text("brand", detachment.name)
        .with_logo(detachment.logo_id)
        .with_key(brand_id);
    notifications::notify(connection, &notification, &detachment.manager_ids).await
}

/// Runs when a scheduled collab reaches `published_at`.
#[derive(Serialize, Deserialize)]
pub struct AnnouncePublication {
    collab_id: Uuid,
}

impl Job for AnnouncePublication {
    const KIND: &'static str = "announce_collab_publication";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        let mut transaction = context.state.background_pool.begin().await?;
        let collab = lock_announcement(&mut transaction, self.collab_id).await?;
        if collab.is_published() {
            announce_publication(&mut transaction, &collab).await?;
        }
        context.complete(transaction).await
    }
}

/// Runs at `release_at`. It sends nothing if the release has since been moved into the past.
#[derive(Serialize, Deserialize)]
pub struct AnnounceRelease {
    collab_id: Uuid,
    release_at: DateTime<Utc>,
}

impl Job for AnnounceRelease {
    const KIND: &'static str = "announce_collab_release";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        let mut transaction = context.state.background_pool.begin().await?;
        let collab = lock_announcement(&mut transaction, self.collab_id).await?;
        if collab.is_published() && collab.release_at == self.release_at {
            let notification = collab.build_notification(&COLLAB_RELEASED);
            let audience = CollabAudience {
                collab_id: collab.id,
                includes_followers: collab.is_limited,
                includes_reminders: true,
            };
            notifications::start_fan_out(&mut transaction, &notification, audience).await?;
        }
        context.complete(transaction).await
    }
}

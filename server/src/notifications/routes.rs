use actix_web::web::{Data, Path};
use actix_web::{delete, get, post, put};

use super::models::{
    DeviceReminderKey, DeviceReminderSchedule, Notification, NotificationPreference,
    NotificationPreferenceUpdate, NotificationSelection, UnreadNotificationCount,
};
use super::{NotificationKind, device_reminders, inbox, preferences};
use crate::error::ApiResult;
use crate::http::{Json, NoContent};
use crate::language::Language;
use crate::pagination::{Page, PageQuery};
use crate::session::Member;
use crate::state::AppState;

/// Lists the caller's notifications, newest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<Notification>)))]
#[get("/notifications")]
pub async fn list_notifications(
    member: Member,
    state: Data<AppState>,
    language: Language,
    page: PageQuery,
) -> ApiResult<Json<Page<Notification>>> {
    let cursor = page.decode_descending()?;
    Ok(Json(
        inbox::list_notifications(&state.pool, member.id, language, cursor).await?,
    ))
}

/// Counts the caller's unread notifications.
#[utoipa::path(responses((status = OK, body = UnreadNotificationCount)))]
#[get("/notifications/unread-count")]
pub async fn get_unread_notification_count(
    member: Member,
    state: Data<AppState>,
) -> ApiResult<Json<UnreadNotificationCount>> {
    let count = inbox::count_unread(&state.pool, member.id).await?;
    Ok(Json(UnreadNotificationCount { count }))
}

/// Marks some or all of the caller's notifications as read.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/notifications/read")]
pub async fn mark_notifications_read(
    member: Member,
    state: Data<AppState>,
    Json(selection): Json<NotificationSelection>,
) -> ApiResult<NoContent> {
    inbox::mark_read(&state.pool, member.id, selection.ids.as_deref(), None).await?;
    Ok(NoContent)
}

/// Lists the caller's preference for every notification kind.
#[utoipa::path(responses((status = OK, body = Page<NotificationPreference>)))]
#[get("/notification-preferences")]
pub async fn list_notification_preferences(
    member: Member,
    state: Data<AppState>,
) -> ApiResult<Json<Page<NotificationPreference>>> {
    let items = preferences::list_preferences(&state.pool, member.id).await?;
    Ok(Json(Page::from_all(items)))
}

/// Enables or disables the alerts of one notification kind.
#[utoipa::path(
    params(("kind" = NotificationKind, Path)),
    responses((status = OK, body = NotificationPreference)),
)]
#[put("/notification-preferences/{kind}")]
pub async fn set_notification_preference(
    member: Member,
    state: Data<AppState>,
    kind: Path<NotificationKind>,
    Json(update): Json<NotificationPreferenceUpdate>,
) -> ApiResult<Json<NotificationPreference>> {
    let preference = NotificationPreference {
        kind: *kind,
        enabled: update.enabled,
    };
    preferences::save_preference(&state.pool, member.id, &preference).await?;
    Ok(Json(preference))
}

/// Records that this device raises a reminder itself, so that the server sends it no second alert.
#[utoipa::path(params(DeviceReminderKey), responses((status = NO_CONTENT)))]
#[put("/me/device-reminders/{kind}/{targetId}")]
pub async fn set_device_reminder(
    member: Member,
    state: Data<AppState>,
    key: Path<DeviceReminderKey>,
    Json(schedule): Json<DeviceReminderSchedule>,
) -> ApiResult<NoContent> {
    device_reminders::save_reminder(
        &state.pool,
        member.session_id,
        &key,
        schedule.fires_at.get(),
    )
    .await?;
    Ok(NoContent)
}

/// Records that this device no longer holds a reminder.
#[utoipa::path(params(DeviceReminderKey), responses((status = NO_CONTENT)))]
#[delete("/me/device-reminders/{kind}/{targetId}")]
pub async fn delete_device_reminder(
    member: Member,
    state: Data<AppState>,
    key: Path<DeviceReminderKey>,
) -> ApiResult<NoContent> {
    device_reminders::delete_reminder(&state.pool, member.session_id, &key).await?;
    Ok(NoContent)
}

//! Stores and delivers the notifications that features send. See docs/notifications.md.

mod device_reminders;
mod fan_out;
mod inbox;
mod live;
mod message;
mod models;
mod new_notification;
mod particles;
mod preferences;
mod remote_push;
mod retention;
mod routes;
mod send;

use std::time::Duration;

use utoipa_actix_web::service_config::ServiceConfig;

pub use fan_out::{
    Audience, FanOutJob, repeat_fan_out, reset_fan_out, start_fan_out, stop_fan_outs,
};
pub use inbox::mark_target_read;
pub use message::{Template, format_korea_time};
pub use models::NotificationKind;
pub use new_notification::NewNotification;
pub use retention::withdraw_notifications;
pub use send::{notify, notify_each};

use crate::jobs::JobRegistry;
use crate::realtime::SocketHandlers;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_notifications)
        .service(routes::get_unread_notification_count)
        .service(routes::mark_notifications_read)
        .service(routes::list_notification_preferences)
        .service(routes::set_notification_preference)
        .service(routes::set_device_reminder)
        .service(routes::delete_device_reminder);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_job::<remote_push::PushJob>();
    registry.add_job::<remote_push::BulkPushJob>();
    registry.add_job::<remote_push::RetryPushJob>();
    registry.add_periodic_task(
        "delete_expired_notifications",
        Duration::from_hours(1),
        retention::delete_expired_notifications,
    );
}

pub fn register_socket_handlers(handlers: &mut SocketHandlers) {
    handlers.add_listener(live::CREATED_CHANNEL, live::emit_new_notifications);
    handlers.add_listener(live::UPDATED_CHANNEL, live::emit_update);
}

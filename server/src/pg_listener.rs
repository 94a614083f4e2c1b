//! PostgreSQL `LISTEN` that survives a database restart.

use std::future::ready;
use std::time::Duration;

use futures_util::stream::{self, BoxStream, StreamExt};
use sqlx::postgres::{PgListener, PgNotification, PgPoolOptions};
use sqlx::{Acquire, PgPool};

/// A pool waits up to a fifth of this between its attempts to connect.
const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
const RECONNECT_DELAY: Duration = Duration::from_millis(500);

pub type NotificationStream = BoxStream<'static, PgNotification>;
pub type ListenerEventStream = BoxStream<'static, ListenerEvent>;

pub enum ListenerEvent {
    Notification(PgNotification),
    /// The connection was replaced. The notifications sent in between are lost.
    Reconnected,
}

/// Subscribes to `channels` on a new connection to the database of `pool`. The stream never ends.
pub async fn listen_for_events(
    pool: &PgPool,
    channels: &[&str],
) -> sqlx::Result<ListenerEventStream> {
    let options = pool.connect_options().as_ref().clone();
    let dedicated_pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(CONNECT_TIMEOUT)
        .connect_lazy_with(options);
    let mut listener = PgListener::connect_with(&dedicated_pool).await?;
    listener.eager_reconnect(false);
    for channel in channels {
        listener.listen(channel).await?;
    }
    let events = stream::unfold(listener, |mut listener| async {
        Some((receive_event(&mut listener).await, listener))
    });
    Ok(events.boxed())
}

/// Like [`listen_for_events`], for a subscriber that needs no notice of lost notifications.
pub async fn listen_on_channels(
    pool: &PgPool,
    channels: &[&str],
) -> sqlx::Result<NotificationStream> {
    let events = listen_for_events(pool, channels).await?;
    let notifications = events.filter_map(|event| match event {
        ListenerEvent::Notification(notification) => ready(Some(notification)),
        ListenerEvent::Reconnected => ready(None),
    });
    Ok(notifications.boxed())
}

async fn receive_event(listener: &mut PgListener) -> ListenerEvent {
    if let Ok(Some(notification)) = listener.try_recv().await {
        return ListenerEvent::Notification(notification);
    }
    tracing::warn!("a PostgreSQL listener lost its connection");
    loop {
        tokio::time::sleep(RECONNECT_DELAY).await;
        match listener.acquire().await {
            Ok(_) => return ListenerEvent::Reconnected,
            Err(error) => tracing::warn!(%error, "failed to reconnect a PostgreSQL listener"),
        }
    }
}

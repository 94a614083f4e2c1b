//! PostgreSQL `LISTEN` that survives a database restart.

use std::time::Duration;

use futures_util::stream::{self, BoxStream, StreamExt};
use sqlx::PgPool;
use sqlx::postgres::{PgListener, PgNotification, PgPoolOptions};

const RECONNECT_DELAY: Duration = Duration::from_millis(500);

pub type NotificationStream = BoxStream<'static, PgNotification>;

/// Subscribes to `channels` on a new connection to the database of `pool`. The stream never ends.
/// Notifications sent while it reconnects are lost.
pub async fn listen_on_channels(
    pool: &PgPool,
    channels: &[&str],
) -> sqlx::Result<NotificationStream> {
    let options = pool.connect_options().as_ref().clone();
    let dedicated_pool = PgPoolOptions::new()
        .max_connections(1)
        .connect_lazy_with(options);
    let mut listener = PgListener::connect_with(&dedicated_pool).await?;
    for channel in channels {
        listener.listen(channel).await?;
    }
    let notifications = stream::unfold(listener, |mut listener| async {
        Some((receive_notification(&mut listener).await, listener))
    });
    Ok(notifications.boxed())
}

async fn receive_notification(listener: &mut PgListener) -> PgNotification {
    loop {
        match listener.recv().await {
            Ok(notification) => return notification,
            Err(error) => tracing::warn!(%error, "failed to reconnect a PostgreSQL listener"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}

use std::time::Duration;

use socketioxide_postgres::drivers::Driver;
use socketioxide_postgres::drivers::sqlx::SqlxDriver;
use sqlx::PgPool;
use sqlx::postgres::PgNotification;

use crate::pg_listener::{NotificationStream, listen_on_channels};

/// [`SqlxDriver`] with another `listen`. The library's stream ends at the first failed reconnection,
/// so a database outage longer than the acquire timeout would isolate this process permanently.
#[derive(Clone)]
pub struct ReconnectingDriver {
    inner: SqlxDriver,
    pool: PgPool,
}

impl ReconnectingDriver {
    pub fn new(pool: PgPool) -> Self {
        Self {
            inner: SqlxDriver::new(pool.clone()),
            pool,
        }
    }
}

impl Driver for ReconnectingDriver {
    type Error = sqlx::Error;
    type Notification = PgNotification;
    type NotificationStream = NotificationStream;

    async fn listen(&self, channels: &[&str]) -> sqlx::Result<NotificationStream> {
        listen_on_channels(&self.pool, channels).await
    }

    async fn init(&self, table: &str) -> sqlx::Result<()> {
        self.inner.init(table).await
    }

    async fn notify(&self, channel: &str, message: &str) -> sqlx::Result<()> {
        self.inner.notify(channel, message).await
    }

    async fn push_attachment(&self, table: &str, attachment: &[u8]) -> sqlx::Result<i64> {
        self.inner.push_attachment(table, attachment).await
    }

    async fn get_attachment(&self, table: &str, id: i64) -> sqlx::Result<Vec<u8>> {
        self.inner.get_attachment(table, id).await
    }

    async fn cleanup_attachments(&self, table: &str, interval: Duration) -> sqlx::Result<()> {
        self.inner.cleanup_attachments(table, interval).await
    }

    async fn close(&self, channels: &[&str]) -> sqlx::Result<()> {
        self.inner.close(channels).await
    }
}

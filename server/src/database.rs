//! PostgreSQL connections and migrations.

use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use chrono::{DateTime, Utc};
use sqlx::migrate::Migrator;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, PgConnection, PgExecutor, PgPool};

use crate::config::{Config, DatabaseUrl};

pub static MIGRATOR: Migrator = sqlx::migrate!();

const CONNECT_TIMEOUT: Duration = Duration::from_secs(30);
/// A connection that was idle for longer is pinged before use, and replaced if a database restart
/// closed it. The connections of a busy pool skip that round trip.
const MAX_UNTESTED_IDLE_TIME: Duration = Duration::from_secs(1);

/// Opens one connection. Unlike a pool, which retries until it times out, it reports the cause of
/// a failure.
pub async fn connect(url: &DatabaseUrl) -> anyhow::Result<PgConnection> {
    tokio::time::timeout(CONNECT_TIMEOUT, PgConnection::connect_with(&url.0))
        .await
        .context("cannot connect to DATABASE_URL")?
        .map_err(|error| anyhow!("cannot connect to DATABASE_URL: {error}"))
}

/// Checks the database's encoding and applies pending migrations.
pub async fn migrate(url: &DatabaseUrl) -> anyhow::Result<()> {
    let mut connection = connect(url).await?;
    let encoding =
        sqlx::query_scalar!(r#"SELECT current_setting('server_encoding') AS "encoding!""#)
            .fetch_one(&mut connection)
            .await?;
    ensure!(
        encoding == "UTF8",
        "the database at DATABASE_URL has the encoding {encoding}; create it with ENCODING 'UTF8'"
    );
    MIGRATOR
        .run(&mut connection)
        .await
        .map_err(|error| anyhow!("cannot migrate the database: {error}"))?;
    Ok(connection.close().await?)
}

/// Creates a pool that connects on demand. SQL functions build URLs from its
/// `twofold.public_url` setting.
pub fn create_pool(config: &Config) -> PgPool {
    let settings = [
        ("twofold.public_url", config.public_url.as_str()),
        // JIT compilation takes longer than the short statements that it would optimize.
        ("jit", "off"),
    ];
    PgPoolOptions::new()
        .max_connections(config.database_pool_size.get())
        .acquire_timeout(config.database_acquire_timeout)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNTESTED_IDLE_TIME {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(config.database_url.0.clone().options(settings))
}

pub async fn get_current_time(executor: impl PgExecutor<'_>) -> sqlx::Result<DateTime<Utc>> {
    sqlx::query_scalar!(r#"SELECT now() AS "now!""#)
        .fetch_one(executor)
        .await
}

/// Waits for the lock named `key` and holds it until the transaction of `connection` ends.
pub async fn acquire_advisory_lock(connection: &mut PgConnection, key: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))",
        key
    )
    .execute(connection)
    .await?;
    Ok(())
}

use std::collections::HashMap;
use std::path::Path;
use std::sync::Arc;
use std::thread::JoinHandle;

use actix_web::web::Data;
use sqlx::{AssertSqlSafe, Decode, PgPool, Postgres, Type};
use tempfile::TempDir;
use tokio::sync::{Semaphore, SemaphorePermit, oneshot};
use tokio_util::sync::CancellationToken;
use twofold_server::application::Listeners;
use twofold_server::config::Config;
use twofold_server::state::AppState;
use twofold_server::{database, start_application};
use url::Url;

use super::database::build_runtime;
use super::{Mailbox, TestClient, TestDatabase};

pub const SESSION_SECRET: &str = "a-session-secret-for-tests-only!";

/// An app opens at most three pools of five connections and five listeners, so four apps fit
/// PostgreSQL's default limit of 100 connections.
static RUNNING_APPS: Semaphore = Semaphore::const_new(4);

/// The real server, on free ports and with its own database. Dropping it removes both.
pub struct TestApp {
    /// A client with no access token.
    pub anonymous: TestClient,
    pub url: String,
    pub socket_url: String,
    /// For a test's own statements.
    pub pool: PgPool,
    pub state: Data<AppState>,
    /// Receives the mail that the server sends.
    pub mailbox: Arc<Mailbox>,
    // Fields drop in order, so the server stops before its directory and database are removed.
    pub server: ServerThread,
    pub media_directory: TempDir,
    pub database: TestDatabase,
    _permit: SemaphorePermit<'static>,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with(&[]).await
    }

    /// `overrides` are environment variables of the server.
    pub async fn spawn_with(overrides: &[(&str, &str)]) -> Self {
        let permit = RUNNING_APPS.acquire().await.unwrap();
        initialize_logging();
        let database = TestDatabase::create_migrated().await;
        let media_directory = TempDir::new().unwrap();
        let mailbox = Mailbox::start().await;
        let listeners = Listeners::bind("127.0.0.1:0", "127.0.0.1:0").unwrap();
        let url = format!("http://{}", listeners.http.local_addr().unwrap());
        let socket_url = format!("http://{}", listeners.socket.local_addr().unwrap());

        let mut variables = build_variables(&database.url, media_directory.path());
        let addresses = [
            ("PUBLIC_URL", &*url),
            ("PUBLIC_SOCKET_URL", &*socket_url),
            ("SMTP_URL", &*mailbox.smtp_url),
        ];
        for (name, value) in addresses.iter().chain(overrides) {
            variables.insert(name.to_string(), value.to_string());
        }
        let config = Config::read(variables.into_iter().collect()).unwrap();
        let pool = database::create_pool(&config);
        let (server, state) = ServerThread::spawn(config, listeners).await;
        Self {
            anonymous: TestClient::new(&url),
            url,
            socket_url,
            pool,
            state,
            mailbox,
            server,
            media_directory,
            database,
            _permit: permit,
        }
    }

    /// Executes one or more SQL statements.
    pub async fn execute_sql(&self, sql: impl Into<String>) {
        let statements = sqlx::raw_sql(AssertSqlSafe(sql.into()));
        statements.execute(&self.pool).await.unwrap();
    }

    /// Returns the first column of the first row of `sql`.
    pub async fn query_scalar<T>(&self, sql: impl Into<String>) -> T
    where
        T: for<'row> Decode<'row, Postgres> + Type<Postgres> + Send + Unpin,
    {
        let query = sqlx::query_scalar(AssertSqlSafe(sql.into()));
        query.fetch_one(&self.pool).await.unwrap()
    }

    /// `source` is a table name, optionally followed by a `WHERE` clause.
    pub async fn count_rows(&self, source: impl AsRef<str>) -> i64 {
        let sql = format!("SELECT count(*) FROM {}", source.as_ref());
        self.query_scalar(sql).await
    }
}

/// Returns a complete server environment for a test.
pub fn build_variables(database_url: &str, media_directory: &Path) -> HashMap<String, String> {
    let media_store_url = Url::from_directory_path(media_directory).unwrap();
    let variables = [
        ("DATABASE_URL", database_url),
        ("DATABASE_POOL_SIZE", "5"),
        ("DATABASE_ACQUIRE_TIMEOUT_SECONDS", "8"),
        ("HTTP_ADDRESS", "127.0.0.1:0"),
        ("SOCKET_ADDRESS", "127.0.0.1:0"),
        ("PUBLIC_URL", "https://api.example.com"),
        ("PUBLIC_SOCKET_URL", "https://socket.example.com"),
        ("HTTP_WORKER_COUNT", "1"),
        ("SCHEDULER_ENABLED", "false"),
        ("SESSION_SECRET", SESSION_SECRET),
        ("SHUTDOWN_TIMEOUT_SECONDS", "0"),
        // No server can listen on port 0. `TestApp` overrides this.
        ("SMTP_URL", "smtp://127.0.0.1:0"),
        ("MAIL_FROM", "Twofold <no-reply@example.com>"),
        ("MEDIA_STORE_URL", media_store_url.as_str()),
    ];
    variables
        .map(|(name, value)| (name.to_owned(), value.to_owned()))
        .into()
}

/// Shows the server's errors in the output of a failed test.
fn initialize_logging() {
    let subscriber = tracing_subscriber::fmt().with_max_level(tracing::Level::ERROR);
    // Only the first test of the process installs the subscriber.
    let _ = subscriber.with_test_writer().try_init();
}

/// Runs the server on its own runtime, so that `drop` can wait for it to stop.
pub struct ServerThread {
    /// Cancelling it has the effect of SIGTERM.
    pub stop_signal: CancellationToken,
    thread: Option<JoinHandle<()>>,
}

impl ServerThread {
    pub async fn spawn(config: Config, listeners: Listeners) -> (Self, Data<AppState>) {
        let stop_signal = CancellationToken::new();
        let stopped = stop_signal.clone().cancelled_owned();
        let (state_sender, state) = oneshot::channel();
        let thread = std::thread::spawn(move || {
            build_runtime().block_on(async {
                let application = start_application(config, listeners).await.unwrap();
                if state_sender.send(application.state.clone()).is_ok() {
                    stopped.await;
                }
                application.stop().await;
            });
        });
        let server = Self {
            stop_signal,
            thread: Some(thread),
        };
        (server, state.await.expect("the server did not start"))
    }
}

impl Drop for ServerThread {
    fn drop(&mut self) {
        self.stop_signal.cancel();
        if let Some(thread) = self.thread.take() {
            let has_stopped = thread.join().is_ok();
            assert!(
                has_stopped || std::thread::panicking(),
                "the server panicked"
            );
        }
    }
}

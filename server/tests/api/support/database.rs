//! Each test copies a migrated template database on the PostgreSQL server at `DATABASE_URL`.
//! The database that the URL names is never opened.

use std::hash::{DefaultHasher, Hash, Hasher};

use sqlx::{AssertSqlSafe, PgConnection};
use tokio::sync::OnceCell;
use twofold_server::database::{self, MIGRATOR};
use url::Url;
use uuid::Uuid;

const DEFAULT_SERVER_URL: &str = "postgres://localhost";

static TEMPLATE_NAME: OnceCell<String> = OnceCell::const_new();

/// A database that is dropped with this value.
pub struct TestDatabase {
    pub name: String,
    pub url: String,
}

impl TestDatabase {
    pub async fn create_migrated() -> Self {
        let template = TEMPLATE_NAME.get_or_init(prepare_template).await;
        Self::create_with(&format!("TEMPLATE {template}")).await
    }

    /// `options` are those of `CREATE DATABASE`.
    pub async fn create_with(options: &str) -> Self {
        let name = format!("twofold_test_{}", Uuid::new_v4().simple());
        execute_on_server(format!("CREATE DATABASE {name} {options}")).await;
        Self {
            url: build_database_url(&name),
            name,
        }
    }

    /// Drops the database while the server is still running.
    pub async fn drop_now(&self) {
        execute_on_server(format!("DROP DATABASE {} WITH (FORCE)", self.name)).await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE IF EXISTS {} WITH (FORCE)", self.name);
        // `drop` cannot await, and a runtime cannot be entered from within another.
        std::thread::spawn(|| build_runtime().block_on(execute_on_server(statement)))
            .join()
            .unwrap();
    }
}

pub fn build_runtime() -> tokio::runtime::Runtime {
    let mut builder = tokio::runtime::Builder::new_current_thread();
    builder.enable_all().build().unwrap()
}

/// Executes `statement` in the maintenance database.
pub async fn execute_on_server(statement: String) {
    let mut connection = connect_to_server().await;
    let query = sqlx::query(AssertSqlSafe(statement));
    query.execute(&mut connection).await.unwrap();
}

/// Creates the template of the current migrations unless it exists, and returns its name.
async fn prepare_template() -> String {
    let mut hasher = DefaultHasher::new();
    for migration in MIGRATOR.iter() {
        (migration.version, &migration.checksum).hash(&mut hasher);
    }
    let name = format!("{}{:x}", build_template_prefix(), hasher.finish());

    // The lock excludes other test processes until this connection closes.
    let mut connection = connect_to_server().await;
    let lock = sqlx::query("SELECT pg_advisory_lock(hashtext($1))").bind(build_template_prefix());
    lock.execute(&mut connection).await.unwrap();
    let templates: Vec<String> =
        sqlx::query_scalar("SELECT datname::text FROM pg_database WHERE starts_with(datname, $1)")
            .bind(build_template_prefix())
            .fetch_all(&mut connection)
            .await
            .unwrap();

    for outdated in templates.iter().filter(|template| **template != name) {
        execute_on_server(format!("DROP DATABASE {outdated}")).await;
    }
    if !templates.contains(&name) {
        let draft = TestDatabase::create_with("TEMPLATE template0 ENCODING 'UTF8'").await;
        database::migrate(&draft.url.parse().unwrap())
            .await
            .unwrap();
        execute_on_server(format!("ALTER DATABASE {} RENAME TO {name}", draft.name)).await;
    }
    name
}

/// Each checkout has its own prefix, so that it drops only its own outdated templates.
fn build_template_prefix() -> String {
    let mut hasher = DefaultHasher::new();
    env!("CARGO_MANIFEST_DIR").hash(&mut hasher);
    format!("twofold_template_{:x}_", hasher.finish())
}

async fn connect_to_server() -> PgConnection {
    let url = build_database_url("postgres").parse().unwrap();
    database::connect(&url).await.unwrap()
}

fn build_database_url(name: &str) -> String {
    let server_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_SERVER_URL.to_owned());
    let mut url = Url::parse(&server_url).expect("DATABASE_URL is not a URL");
    url.set_path(name);
    url.into()
}

//! Tests of the `twofold-server` executable.

use std::io::{BufRead, BufReader, Lines};
use std::net::TcpListener;
use std::process::{Child, ChildStdout, Command, Stdio};

use tempfile::TempDir;

use crate::support::*;

/// An empty database and a media directory.
struct Deployment {
    database: TestDatabase,
    media_directory: TempDir,
}

impl Deployment {
    async fn create(encoding: &str) -> Self {
        let options = format!("TEMPLATE template0 LOCALE 'C' ENCODING '{encoding}'");
        Self {
            database: TestDatabase::create_with(&options).await,
            media_directory: TempDir::new().unwrap(),
        }
    }

    fn build_command(&self, subcommand: &str) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_twofold-server"));
        let variables = build_variables(&self.database.url, self.media_directory.path());
        command
            .arg(subcommand)
            .envs(variables)
            .env_remove("RUST_LOG");
        command
    }
}

/// A `serve` process that is killed with this value.
struct ServerProcess {
    child: Child,
    log_lines: Lines<BufReader<ChildStdout>>,
}

impl ServerProcess {
    /// Returns the process and its HTTP address.
    fn spawn(command: &mut Command) -> (Self, String) {
        let mut child = command.stdout(Stdio::piped()).spawn().unwrap();
        let log_lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let mut process = Self { child, log_lines };
        let address = process.wait_for_log("serving HTTP").get_string("address");
        (process, address)
    }

    fn wait_for_log(&mut self, message: &str) -> Value {
        self.log_lines
            .by_ref()
            .map(|line| serde_json::from_str::<Value>(&line.unwrap()).unwrap())
            .find(|entry| entry["message"] == message)
            .expect("the server exited")
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

/// Asserts that `command` fails, and returns its standard error.
fn expect_failure(command: &mut Command) -> String {
    let output = command.output().unwrap();
    assert_eq!(output.status.code(), Some(1));
    String::from_utf8(output.stderr).unwrap()
}

const REQUIRED_VARIABLES: [&str; 9] = [
    "DATABASE_URL",
    "HTTP_ADDRESS",
    "SOCKET_ADDRESS",
    "PUBLIC_URL",
    "PUBLIC_SOCKET_URL",
    "SESSION_SECRET",
    "SMTP_URL",
    "MAIL_FROM",
    "MEDIA_STORE_URL",
];

#[tokio::test]
async fn a_missing_variable_stops_start_up_with_its_name() {
    let deployment = Deployment::create("UTF8").await;

    for name in REQUIRED_VARIABLES {
        let message = expect_failure(deployment.build_command("serve").env_remove(name));
        assert_eq!(message, format!("error: {name} is not set\n"));
    }
}

#[tokio::test]
async fn an_invalid_variable_stops_start_up_with_its_name() {
    let deployment = Deployment::create("UTF8").await;

    for name in REQUIRED_VARIABLES.iter().chain(&[
        "DATABASE_POOL_SIZE",
        "TRUSTED_PROXIES",
        "METRICS_ADDRESS",
    ]) {
        let message = expect_failure(deployment.build_command("serve").env(name, "invalid"));
        assert!(message.contains(name), "{name}: {message}");
    }
}

#[tokio::test]
async fn a_busy_port_stops_start_up() {
    let deployment = Deployment::create("UTF8").await;
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let address = listener.local_addr().unwrap().to_string();

    let message = expect_failure(
        deployment
            .build_command("serve")
            .env("HTTP_ADDRESS", &address),
    );

    let expected = format!("error: cannot listen on HTTP_ADDRESS {address}");
    assert!(message.starts_with(&expected), "{message}");
}

#[tokio::test]
async fn a_database_in_another_encoding_is_refused() {
    let deployment = Deployment::create("LATIN1").await;

    let message = expect_failure(&mut deployment.build_command("migrate"));

    assert!(message.contains("has the encoding LATIN1"), "{message}");
}

#[tokio::test]
async fn the_request_log_holds_no_token_or_query() {
    let deployment = Deployment::create("UTF8").await;
    let (mut server, address) = ServerProcess::spawn(&mut deployment.build_command("serve"));
    let client = TestClient::new(&format!("http://{address}")).with_token("secret");

    client.get("/health?code=secret").await.expect_status(200);

    let entry = server.wait_for_log("request");
    assert_eq!(entry["route"], "/health");
    assert!(!entry.to_string().contains("secret"), "{entry}");
}

#[tokio::test]
async fn metrics_are_served_on_their_own_address() {
    let deployment = Deployment::create("UTF8").await;
    let mut command = deployment.build_command("serve");
    let (mut server, _) = ServerProcess::spawn(command.env("METRICS_ADDRESS", "127.0.0.1:0"));
    let address = server.wait_for_log("serving metrics").get_string("address");

    let response = TestClient::new(&format!("http://{address}"))
        .get("/metrics")
        .await;

    assert!(response.get_text().contains("twofold_database_up 1"));
}

#[cfg(unix)]
#[tokio::test]
async fn sigterm_lets_a_request_in_flight_finish() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let deployment = Deployment::create("UTF8").await;
    let variables = [
        ("DATABASE_URL", &*app.database.url),
        ("SHUTDOWN_TIMEOUT_SECONDS", "60"),
    ];
    let (mut server, address) =
        ServerProcess::spawn(deployment.build_command("serve").envs(variables));
    let lock = app
        .pool
        .begin_with("BEGIN; LOCK TABLE sessions")
        .await
        .unwrap();
    let response = tokio::spawn(member.get(format!("http://{address}/health")).into_future());
    let blocked_checks = "pg_stat_activity WHERE datname = current_database()
        AND wait_event_type = 'Lock' AND query LIKE 'SELECT sessions.id%'";
    wait_until("the session check blocks", async || {
        app.count_rows(blocked_checks).await > 0
    })
    .await;

    Command::new("kill")
        .arg(server.child.id().to_string())
        .status()
        .unwrap();
    server.wait_for_log("stopping");
    lock.commit().await.unwrap();

    response.await.unwrap().expect_status(200);
    assert!(server.child.wait().unwrap().success());
}

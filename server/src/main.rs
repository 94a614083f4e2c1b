//! The `twofold-server` command line.

use std::process::ExitCode;

use anyhow::Context;
use clap::Parser;
use tracing_subscriber::EnvFilter;
use twofold_server::accounts::roles::{RoleGrant, grant_role};
use twofold_server::application::Listeners;
use twofold_server::config::{Config, Environment};
use twofold_server::{configure_routes, database, openapi, start_application};

/// The Twofold server. It is configured by environment variables.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Apply pending migrations, then serve the API and run jobs until SIGINT or SIGTERM
    Serve,
    /// Apply pending migrations
    Migrate,
    /// Print the OpenAPI document
    ExportOpenapi,
    /// Add a role to a user, such as the first admin
    GrantRole(RoleGrant),
}

#[tokio::main]
async fn main() -> ExitCode {
    match run_command(Command::parse(), Environment::from_process()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command, environment: Environment) -> anyhow::Result<()> {
    match command {
        Command::Serve => serve(environment).await,
        Command::Migrate => database::migrate(&environment.require("DATABASE_URL")?).await,
        Command::ExportOpenapi => {
            println!("{:#}", openapi::build_document(configure_routes)?);
            Ok(())
        }
        Command::GrantRole(grant) => {
            grant_role(&environment.require("DATABASE_URL")?, &grant).await?;
            println!("granted the role to {}", grant.email.as_str());
            Ok(())
        }
    }
}

async fn serve(environment: Environment) -> anyhow::Result<()> {
    initialize_logging(&environment)?;
    let config = Config::read(environment)?;
    let listeners = Listeners::bind(&config.http_address, &config.socket_address)?
        .bind_metrics(config.metrics_address.as_deref())?;
    let application = start_application(config, listeners).await?;
    wait_for_stop_signal()
        .await
        .context("cannot listen for signals")?;
    application.stop().await;
    Ok(())
}

fn initialize_logging(environment: &Environment) -> anyhow::Result<()> {
    let default_filter = EnvFilter::new("warn,twofold_server=info");
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_env_filter(environment.get_or("RUST_LOG", default_filter)?)
        .init();
    Ok(())
}

#[cfg(unix)]
async fn wait_for_stop_signal() -> std::io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        result = tokio::signal::ctrl_c() => result,
        _ = terminate.recv() => Ok(()),
    }
}

#[cfg(not(unix))]
async fn wait_for_stop_signal() -> std::io::Result<()> {
    tokio::signal::ctrl_c().await
}

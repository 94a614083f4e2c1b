use std::process::Command;

use crate::support::*;

/// Returns the standard error of a failed run.
fn run_grant_role(app: &TestApp, arguments: &[&str]) -> Result<(), String> {
    let output = Command::new(env!("CARGO_BIN_EXE_twofold-server"))
        .arg("grant-role")
        .args(arguments)
        .env("DATABASE_URL", &app.database.url)
        .output()
        .unwrap();
    if output.status.success() {
        Ok(())
    } else {
        Err(String::from_utf8(output.stderr).unwrap())
    }
}

#[tokio::test]
async fn the_command_adds_a_role_once_and_keeps_the_others() {
    let app = TestApp::spawn().await;
    let editor = app.create_editor().await;

    run_grant_role(&app, &[&editor.email, "admin"]).unwrap();
    run_grant_role(&app, &[&editor.email.to_uppercase(), "admin"]).unwrap();

    let account = editor.get("/me").await.expect_status(200);
    assert_eq!(account["roles"], json!(["editor", "admin"]));
}

#[tokio::test]
async fn the_command_needs_a_user_who_has_signed_in() {
    let app = TestApp::spawn().await;

    let error = run_grant_role(&app, &["mina@example.com", "admin"]).unwrap_err();

    assert_eq!(
        error,
        "error: no user has the email mina@example.com; sign in to the app with it first\n"
    );
}

#[tokio::test]
async fn the_manager_role_needs_a_brand_id() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;

    let error = run_grant_role(&app, &[&member.email, "brand_manager"]).unwrap_err();

    assert!(error.contains("--brand-id is required"), "{error}");
}

#[tokio::test]
async fn the_command_ties_a_manager_to_the_brand() {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    let brand_id = app.create_brand("Hanul Athletic").await.to_string();

    run_grant_role(
        &app,
        &[&member.email, "brand_manager", "--brand-id", &brand_id],
    )
    .unwrap();

    let account = member.get("/me").await.expect_status(200);
    assert_eq!(account["brand"]["name"], "Hanul Athletic");
}

use sha2::{Digest, Sha256};

use crate::support::*;

fn hash_text(text: &str) -> String {
    hex::encode(Sha256::digest(text))
}

async fn download_ticket_list(event: &TestEvent) -> TestResponse {
    event
        .manager
        .get(event.build_path("tickets"))
        .header("Accept-Encoding", "gzip")
        .await
}

/// The event has no entry.
async fn create_event_awaiting_draw(app: &TestApp) -> TestEvent {
    let event = app.create_event(json!({})).await;
    app.advance_event_clock(&event, 49).await;
    app.run_scheduled_jobs().await;
    event
}

/// Ranks the published tickets from the proof alone.
async fn recompute_ranking(event: &TestEvent, proof: &Value) -> Vec<String> {
    let ticket_list = download_ticket_list(event).await.get_text();
    let prefix = proof.get_string("drawSeed") + &hash_text(&ticket_list);
    let mut ticket_ids: Vec<_> = ticket_list.lines().map(str::to_owned).collect();
    ticket_ids.sort_by_cached_key(|ticket_id| hash_text(&format!("{prefix}{ticket_id}")));
    ticket_ids
}

/// Adds tickets of deleted accounts, which the draw excludes.
async fn insert_anonymous_tickets(app: &TestApp, count: u32) {
    app.execute_sql(format!(
        "INSERT INTO entries (event_id, ticket_id)
         SELECT id, gen_random_uuid() FROM events, generate_series(1, {count})"
    ))
    .await;
}

#[tokio::test]
async fn the_proof_and_the_ticket_list_are_refused_before_the_draw() {
    let app = TestApp::spawn().await;
    let event = create_event_awaiting_draw(&app).await;

    for suffix in ["draw", "tickets"] {
        event
            .manager
            .get(event.build_path(suffix))
            .await
            .expect_error(409, "draw_not_run");
    }
}

#[tokio::test]
async fn no_response_holds_the_seed_before_the_draw() {
    let app = TestApp::spawn().await;
    let event = create_event_awaiting_draw(&app).await;
    let seed: String = app.query_scalar("SELECT draw_seed FROM events").await;

    for path in [
        &event.get_path(),
        "/events",
        "/studio/events",
        "/studio/events/summary",
    ] {
        let body = event.manager.get(path).await.expect_status(200);
        assert!(!body.to_string().contains(&seed), "{path}");
    }
}

#[tokio::test]
async fn any_member_sees_the_ticket_list_hash_from_the_close_on() {
    let app = TestApp::spawn().await;
    let event = create_event_awaiting_draw(&app).await;

    let detail = event.get_detail(&app.create_member().await).await;

    assert_eq!(detail["ticketListHash"], hash_text(""));
}

#[tokio::test]
async fn any_member_reads_the_proof_and_the_ticket_list_after_the_draw() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    app.create_entrant(&event).await;
    let proof = app.draw_event(&event).await;
    let member = app.create_member().await;

    assert_eq!(
        member
            .get(event.build_path("draw"))
            .await
            .expect_status(200),
        proof
    );
    assert_eq!(
        member.get(event.build_path("tickets")).await.get_text(),
        proof["winningTicketIds"][0]
    );
}

#[tokio::test]
async fn the_revealed_seed_matches_the_commitment_of_an_entry() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let entry = event
        .enter(&app.create_member().await)
        .await
        .expect_status(201);

    let seed = app.draw_event(&event).await.get_string("drawSeed");

    assert_eq!(seed.len(), 64);
    assert_eq!(entry["seedCommitment"], hash_text(&seed));
}

#[tokio::test]
async fn the_ticket_list_matches_the_hash_from_the_close_and_its_stated_size() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    insert_anonymous_tickets(&app, 5001).await;
    app.advance_event_clock(&event, 25).await;
    app.run_scheduled_jobs().await;
    let closed = event.get_detail(&event.manager).await;

    let proof = app.draw_event(&event).await;

    let response = download_ticket_list(&event).await;
    assert_eq!(closed["ticketListHash"], hash_text(&response.get_text()));
    assert_eq!(proof["ticketListBytes"], 165_032);
    assert_eq!(response.get_header("Content-Length"), "165032");
}

#[tokio::test]
async fn ranks_and_winners_follow_from_the_proof_across_ranking_chunks() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "winnerCount": 7 })).await;
    insert_anonymous_tickets(&app, 2500).await;
    let entrants: [_; 8] = app.draw_entrants(&event).await;
    let proof = event.get_as_manager("draw").await;

    let ranking = recompute_ranking(&event, &proof).await;

    let mut eligible_ids = Vec::new();
    for entrant in &entrants {
        let entry = event.get_entry(entrant).await;
        let ticket_id = &ranking[entry["rank"].as_u64().unwrap() as usize - 1];
        assert_eq!(entry["ticketId"], *ticket_id);
        eligible_ids.push(ticket_id);
    }
    assert_eq!(proof["winningTicketIds"], json!(eligible_ids[..7]));
}

/// Runs the Bash script of docs/events.md and returns its output.
fn run_documented_check(proof: &Value, ticket_list: &str) -> String {
    let page = include_str!("../../../../docs/events.md");
    let script = page
        .split("```")
        .find_map(|block| block.strip_prefix("bash"));
    let directory = tempfile::tempdir().unwrap();
    std::fs::write(directory.path().join("proof.json"), proof.to_string()).unwrap();
    std::fs::write(directory.path().join("tickets.txt"), ticket_list).unwrap();
    let mut command = std::process::Command::new("bash");
    command
        .args(["-c", script.unwrap()])
        .current_dir(&directory);
    String::from_utf8(command.output().unwrap().stdout).unwrap()
}

#[tokio::test]
async fn the_documented_script_reproduces_a_draw_with_exclusions() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({ "winnerCount": 3 })).await;
    insert_anonymous_tickets(&app, 10).await;
    app.create_entrants(&event, 6).await;
    let proof = app.draw_event(&event).await;

    let output = run_documented_check(&proof, &download_ticket_list(&event).await.get_text());

    assert_eq!(
        output,
        "seedCommitment matches\nticketListHash matches\nwinningTicketIds matches\n"
    );
}

#[tokio::test]
async fn the_documented_script_detects_a_replaced_winner() {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [_, loser] = app.draw_entrants(&event).await;
    let mut proof = event.get_as_manager("draw").await;
    let ticket_list = download_ticket_list(&event).await.get_text();
    assert!(run_documented_check(&proof, &ticket_list).ends_with("winningTicketIds matches\n"));

    proof["winningTicketIds"] = json!([event.get_entry(&loser).await["ticketId"]]);

    assert!(run_documented_check(&proof, &ticket_list).ends_with("winningTicketIds DIFFERS\n"));
}

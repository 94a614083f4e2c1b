use twofold_server::mail::Mail;

use super::fixture::enqueue_job;
use crate::support::*;

const RECIPIENT: &str = "winner@example.com";

fn build_mail(subject: &str) -> Mail {
    Mail {
        to: RECIPIENT.to_owned(),
        subject: subject.to_owned(),
        text: "72시간 안에 받아 주세요.".to_owned(),
        html: None,
    }
}

#[tokio::test]
async fn queued_mail_arrives_with_its_korean_text() {
    let app = TestApp::spawn().await;

    enqueue_job(&app, &build_mail("래플에 당첨됐어요")).await;

    let mail = app.mailbox.wait_for_mail(RECIPIENT).await;
    assert_eq!(mail.subject, "래플에 당첨됐어요");
    assert_eq!(mail.text, "72시간 안에 받아 주세요.");
}

#[tokio::test]
async fn a_line_break_in_the_subject_adds_no_header() {
    let app = TestApp::spawn().await;

    enqueue_job(&app, &build_mail("You won\r\nBcc: other@example.com")).await;

    let mail = app.mailbox.wait_for_mail(RECIPIENT).await;
    assert_eq!(mail.subject, "You won  Bcc: other@example.com");
    assert!(!mail.source.contains("\nBcc:"), "{}", mail.source);
}

#[tokio::test]
async fn queued_mail_arrives_once_after_an_smtp_outage() {
    let app = TestApp::spawn().await;
    app.mailbox.set_refusing(true);
    enqueue_job(&app, &build_mail("You won")).await;
    app.wait_for_job_failure().await;

    app.mailbox.set_refusing(false);
    app.run_scheduled_jobs().await;

    assert_eq!(app.mailbox.count_mails(RECIPIENT), 1);
}

#[tokio::test]
async fn mail_to_a_rejected_address_is_not_retried() {
    let app = TestApp::spawn().await;
    let mail = Mail {
        to: "winner@example.invalid".to_owned(),
        ..build_mail("You won")
    };

    enqueue_job(&app, &mail).await;
    app.drain_jobs().await;

    assert_eq!(app.count_rows("jobs").await, 0);
}

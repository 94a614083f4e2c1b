use askama::Template;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use super::announcements::PendingWinners;
use crate::events::EventHeading;
use crate::jobs;
use crate::language::{Language, LocalizedText};
use crate::mail::Mail;
use crate::notifications::format_korea_time;

#[derive(Template)]
#[template(path = "claims/claim_mail.html")]
struct ClaimMail<'a> {
    language: Language,
    heading: &'a str,
    event: &'a EventHeading,
    instruction: &'a str,
    action: &'a str,
    warning: &'a str,
}

struct Recipient {
    email: String,
    language: Language,
}

pub async fn enqueue_claim_mails(
    connection: &mut PgConnection,
    heading: &LocalizedText,
    event: &EventHeading,
    winners: &PendingWinners,
) -> anyhow::Result<()> {
    let recipients = sqlx::query_as!(
        Recipient,
        r#"SELECT email AS "email!", language AS "language: _" FROM users
           WHERE id = ANY ($1) AND email IS NOT NULL AND status = 'active'"#,
        &winners.user_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    for recipient in recipients {
        let mail = build_mail(recipient, heading, event, winners.claim_by)?;
        jobs::enqueue(connection, &mail).await?;
    }
    Ok(())
}

fn build_mail(
    Recipient { email, language }: Recipient,
    heading: &LocalizedText,
    event: &EventHeading,
    claim_by: DateTime<Utc>,
) -> askama::Result<Mail> {
    let (heading, title, url) = (heading.get(language), &event.title, &event.share_url);
    let deadline = format_korea_time(claim_by, language);
    let instruction = &language.select(
        format!("Claim your prize by {deadline}, or it passes to the next in line."),
        format!("{deadline}까지 수령 신청을 하지 않으면 다음 순번에게 넘어가요."),
    );
    let action = language.select("Claim in the app", "앱에서 수령 신청하기");
    let warning = language.select(
        "Twofold never asks for a payment or your sign-in code by email.",
        "Twofold는 메일로 결제나 인증 코드를 요구하지 않아요.",
    );
    let template = ClaimMail {
        language,
        heading,
        event,
        instruction,
        action,
        warning,
    };
    Ok(Mail {
        to: email,
        subject: format!("{}{heading}: {title}", language.select("", "[Twofold] ")),
        text: format!("{heading}: {title}\n\n{instruction}\n\n{action}: {url}\n\n{warning}\n"),
        html: Some(template.render()?),
    })
}

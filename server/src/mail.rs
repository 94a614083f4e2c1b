//! Outgoing mail over SMTP.

use std::time::Duration;

use anyhow::Context;
use lettre::message::{Mailbox, MultiPart, SinglePart};
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::jobs::{Job, JobContext};

/// Shorter than the app's request timeout, so that the app receives the failure.
const SEND_TIMEOUT: Duration = Duration::from_secs(8);
/// A slow server may accept a mail after the timeout, and the retry would then deliver it twice.
const QUEUED_SEND_TIMEOUT: Duration = Duration::from_mins(5);
/// The SMTP replies for a mailbox that is unavailable, not local or misspelled. Other permanent
/// replies, such as a refused login, end when the operator corrects `SMTP_URL`.
const UNDELIVERABLE_REPLY_CODES: [u16; 3] = [550, 551, 553];

/// One message. Pass it to [`Mailer::send`], or enqueue it as a job to have it retried.
#[derive(Serialize, Deserialize)]
pub struct Mail {
    /// One bare address, without a display name.
    pub to: String,
    /// May contain user text: control characters become spaces and the rest is encoded.
    pub subject: String,
    pub text: String,
    pub html: Option<String>,
}

impl Job for Mail {
    const KIND: &'static str = "send_mail";

    async fn run(self, context: &JobContext) -> anyhow::Result<()> {
        let mailer = &context.state.mailer;
        match mailer.send_within(&self, QUEUED_SEND_TIMEOUT).await {
            Err(error) if is_undeliverable(&error) => {
                // The reply's text holds the address, so it is not logged.
                tracing::warn!("discarding a mail whose address the SMTP server rejected");
                Ok(())
            }
            result => result,
        }
    }
}

fn is_undeliverable(error: &anyhow::Error) -> bool {
    let reply_code = error.downcast_ref().and_then(smtp::Error::status);
    reply_code.is_some_and(|code| UNDELIVERABLE_REPLY_CODES.contains(&code.into()))
}

#[derive(Clone)]
pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self { transport, sender })
    }

    /// Returns once the SMTP server has accepted `mail`.
    pub async fn send(&self, mail: &Mail) -> anyhow::Result<()> {
        self.send_within(mail, SEND_TIMEOUT).await
    }

    async fn send_within(&self, mail: &Mail, timeout: Duration) -> anyhow::Result<()> {
        tokio::time::timeout(timeout, self.transport.send(self.build_message(mail)?))
            .await
            .with_context(|| format!("the SMTP server did not answer within {timeout:?}"))?
            .context("the SMTP server did not accept the mail")?;
        Ok(())
    }

    fn build_message(&self, mail: &Mail) -> anyhow::Result<Message> {
        let recipient = mail.to.parse().context("mail.to is not an email address")?;
        let builder = Message::builder()
            .message_id(Some(format!(
                "<{}@{}>",
                Uuid::new_v4(),
                self.sender.email.domain()
            )))
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient))
            .subject(mail.subject.replace(char::is_control, " "));
        let text = mail.text.clone();
        Ok(match mail.html.clone() {
            Some(html) => builder.multipart(MultiPart::alternative_plain_html(text, html))?,
            None => builder.singlepart(SinglePart::plain(text))?,
        })
    }
}

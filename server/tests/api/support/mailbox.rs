//! A loopback SMTP server that keeps the mail it receives. It rejects `.invalid` addresses.

use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader, Lines};
use tokio::net::tcp::OwnedReadHalf;
use tokio::net::{TcpListener, TcpStream};

use super::wait_until;

#[derive(Debug)]
pub struct ReceivedMail {
    /// The envelope recipient.
    pub to: String,
    pub subject: String,
    pub text: String,
    /// The message as transmitted, with its headers.
    pub source: String,
}

pub struct Mailbox {
    pub smtp_url: String,
    mails: Mutex<Vec<ReceivedMail>>,
    is_refusing: AtomicBool,
}

impl Mailbox {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mailbox = Arc::new(Self {
            smtp_url: format!("smtp://{}", listener.local_addr().unwrap()),
            mails: Mutex::default(),
            is_refusing: AtomicBool::new(false),
        });
        tokio::spawn(mailbox.clone().accept_connections(listener));
        mailbox
    }

    /// Removes and returns the oldest mail to `address`.
    pub async fn wait_for_mail(&self, address: &str) -> ReceivedMail {
        wait_until(&format!("a mail to {address} arrives"), async || {
            self.count_mails(address) > 0
        })
        .await;
        let mut mails = self.mails.lock().unwrap();
        let index = mails.iter().position(|mail| mail.to == address).unwrap();
        mails.remove(index)
    }

    /// Counts the mails to `address` that `wait_for_mail` has not removed.
    pub fn count_mails(&self, address: &str) -> usize {
        self.mails
            .lock()
            .unwrap()
            .iter()
            .filter(|mail| mail.to == address)
            .count()
    }

    pub fn set_refusing(&self, is_refusing: bool) {
        self.is_refusing.store(is_refusing, Ordering::SeqCst);
    }

    async fn accept_connections(self: Arc<Self>, listener: TcpListener) {
        while let Ok((stream, _)) = listener.accept().await {
            tokio::spawn(self.clone().serve_connection(stream));
        }
    }

    async fn serve_connection(self: Arc<Self>, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        let mut recipients = Vec::new();
        writer.write_all(b"220 localhost\r\n").await?;
        while let Some(line) = lines.next_line().await? {
            let reply = match &line[..4] {
                "MAIL" if self.is_refusing.load(Ordering::SeqCst) => "451 Try again later\r\n",
                "RCPT" if line.contains(".invalid>") => "550 No such mailbox\r\n",
                "RCPT" => {
                    recipients.push(line.split(['<', '>']).nth(1).unwrap().to_owned());
                    "250 OK\r\n"
                }
                "DATA" => {
                    writer.write_all(b"354 Start mail input\r\n").await?;
                    let source = read_message(&mut lines).await?;
                    let mails = recipients.drain(..).map(|to| parse_mail(to, &source));
                    self.mails.lock().unwrap().extend(mails);
                    "250 OK\r\n"
                }
                "QUIT" => "221 Closing\r\n",
                _ => "250 OK\r\n",
            };
            writer.write_all(reply.as_bytes()).await?;
        }
        Ok(())
    }
}

async fn read_message(lines: &mut Lines<BufReader<OwnedReadHalf>>) -> std::io::Result<String> {
    let mut source = String::new();
    while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
        source.extend([line.strip_prefix('.').unwrap_or(&line), "\n"]);
    }
    Ok(source)
}

fn parse_mail(to: String, source: &str) -> ReceivedMail {
    let message = MessageParser::default().parse(source).unwrap();
    ReceivedMail {
        to,
        subject: message.subject().unwrap().to_owned(),
        text: message.body_text(0).unwrap().trim_end().to_owned(),
        source: source.to_owned(),
    }
}

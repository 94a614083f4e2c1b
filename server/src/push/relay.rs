//! The client of a self-hosted gorush server.

use std::time::Duration;

use anyhow::Context;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use uuid::Uuid;

use super::PushPlatform;
use crate::config::{BaseUrl, Environment};

/// The default of gorush's `core.max_notification`.
const MAX_MESSAGES_PER_REQUEST: usize = 100;
/// The limit of an FCM multicast.
const MAX_TOKENS_PER_MESSAGE: usize = 500;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
/// The APNs topic: the app's bundle identifier.
const DEFAULT_IOS_TOPIC: &str = "app.twofold.mobile";
/// The notification channel that the app creates on Android.
const ANDROID_CHANNEL_ID: &str = "default";
/// The APNs and FCM errors that mean that a token is permanently invalid.
const DEAD_TOKEN_ERRORS: [&str; 8] = [
    "Unregistered",
    "BadDeviceToken",
    "ExpiredToken",
    "NotRegistered",
    "InvalidRegistration",
    "registration-token-not-registered",
    "Requested entity was not found",
    "not a valid FCM registration token",
];

/// One push for devices of one platform.
pub struct PushMessage {
    pub platform: PushPlatform,
    pub tokens: Vec<String>,
    /// Without an alert, the push runs the app's background task and shows nothing.
    pub alert: Option<PushAlert>,
    /// The object that the app receives.
    pub data: Value,
}

pub struct PushAlert {
    /// A device replaces an alert with a later one of the same ID, so a retry shows no duplicate.
    pub collapse_id: Uuid,
    pub body: String,
}

/// The tokens that a push did not reach.
pub struct UnreachedTokens {
    /// Permanently invalid.
    pub dead: Vec<String>,
    /// Failed for any other reason, such as an outage of APNs or FCM.
    pub retryable: Vec<String>,
}

#[derive(Clone)]
pub struct PushRelay {
    client: reqwest::Client,
    endpoint: String,
    ios_topic: String,
}

#[derive(Serialize)]
struct RelayRequest<'a> {
    notifications: &'a [Value],
}

#[derive(Deserialize)]
struct RelayResponse {
    /// One entry per failed token, when gorush runs with `core.sync`.
    logs: Option<Vec<RelayFailure>>,
}

#[derive(Deserialize)]
struct RelayFailure {
    token: String,
    error: String,
}

impl PushRelay {
    /// Returns `None` when `PUSH_RELAY_URL` is unset.
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(base_url) = environment.get_optional::<BaseUrl>("PUSH_RELAY_URL")? else {
            return Ok(None);
        };
        Ok(Some(Self {
            client: reqwest::Client::builder()
                .timeout(REQUEST_TIMEOUT)
                .build()?,
            endpoint: format!(
                "{}/api/push",
                base_url.as_str().trim_end_matches("/api/push")
            ),
            ios_topic: environment.get_or("PUSH_IOS_TOPIC", DEFAULT_IOS_TOPIC.to_owned())?,
        }))
    }

    /// Sends `messages`. The relay answers 200 even if it reaches no token.
    pub async fn send_messages(&self, messages: &[PushMessage]) -> anyhow::Result<UnreachedTokens> {
        let notifications: Vec<Value> = messages
            .iter()
            .flat_map(|message| encode_message(message, &self.ios_topic))
            .collect();
        let mut failures = Vec::new();
        for batch in notifications.chunks(MAX_MESSAGES_PER_REQUEST) {
            let response = self
                .post_batch(batch)
                .await
                .map_err(reqwest::Error::without_url);
            failures.extend(
                response
                    .context("the request to PUSH_RELAY_URL failed")?
                    .logs
                    .unwrap_or_default(),
            );
        }
        let (permanent_failures, other_failures): (Vec<_>, Vec<_>) =
            failures.into_iter().partition(RelayFailure::is_permanent);
        if let Some(failure) = other_failures.first() {
            let token_count = other_failures.len();
            tracing::warn!(
                token_count,
                error = failure.error,
                "the push relay failed to deliver"
            );
        }
        Ok(UnreachedTokens {
            dead: list_failed_tokens(messages, &permanent_failures),
            retryable: list_failed_tokens(messages, &other_failures),
        })
    }

    async fn post_batch(&self, notifications: &[Value]) -> reqwest::Result<RelayResponse> {
        let request = self
            .client
            .post(&self.endpoint)
            .json(&RelayRequest { notifications });
        request.send().await?.error_for_status()?.json().await
    }
}

impl RelayFailure {
    fn is_permanent(&self) -> bool {
        DEAD_TOKEN_ERRORS
            .iter()
            .any(|error| self.error.contains(error))
    }

    /// By default (`log.hide_token`), gorush masks both ends of a token with `*`.
    fn matches_token(&self, token: &str) -> bool {
        self.token.len() == token.len()
            && self.token.bytes().any(|byte| byte != b'*')
            && self
                .token
                .bytes()
                .zip(token.bytes())
                .all(|(mask, byte)| mask == b'*' || mask == byte)
    }
}

fn list_failed_tokens(messages: &[PushMessage], failures: &[RelayFailure]) -> Vec<String> {
    messages
        .iter()
        .flat_map(|message| &message.tokens)
        .filter(|token| failures.iter().any(|failure| failure.matches_token(token)))
        .cloned()
        .collect()
}

/// expo-notifications reads custom data from the key `body`: an object on iOS, JSON text on Android.
fn encode_message(message: &PushMessage, ios_topic: &str) -> impl Iterator<Item = Value> {
    let token_chunks = message.tokens.chunks(MAX_TOKENS_PER_MESSAGE);
    token_chunks.map(move |tokens| match (message.platform, &message.alert) {
        (PushPlatform::Ios, Some(alert)) => json!({
            "platform": 1,
            "tokens": tokens,
            "message": alert.body,
            "topic": ios_topic,
            "sound": "default",
            "collapse_id": alert.collapse_id,
            "data": { "body": message.data },
        }),
        // APNs refuses a background push with high priority.
        (PushPlatform::Ios, None) => json!({
            "platform": 1,
            "tokens": tokens,
            "topic": ios_topic,
            "push_type": "background",
            "priority": "normal",
            "content_available": true,
            "data": { "body": message.data },
        }),
        (PushPlatform::Android, Some(alert)) => json!({
            "platform": 2,
            "tokens": tokens,
            "message": alert.body,
            "android": {
                "priority": "high",
                "notification": { "channel_id": ANDROID_CHANNEL_ID, "tag": alert.collapse_id },
            },
            "data": { "body": message.data.to_string() },
        }),
        (PushPlatform::Android, None) => json!({
            "platform": 2,
            "tokens": tokens,
            "android": { "priority": "high" },
            "data": { "body": message.data.to_string() },
        }),
    })
}

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::safety::SafetyNotice;
use crate::listings::{ListingSummary, SystemEvent};
use crate::media::Image;
use crate::users::models::UserSummary;
use crate::validation::{Integer, Text};

type Sequence = Integer<0, 2_147_483_647>;

/// A thread as one participant sees it. The SQL function `describe_threads` returns it.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Thread {
    pub id: Uuid,
    pub listing_id: Uuid,
    pub buyer_id: Uuid,
    pub seller_id: Uuid,
    /// Names the thread in Socket.IO events. It equals `id`.
    pub provider_channel_id: String,
    /// Null when the listing or its seller is invisible. A deleted listing has no photo.
    pub listing: Option<ListingSummary>,
    /// False when the listing is deleted or invisible.
    pub is_listing_available: bool,
    /// The listing's reservation names this thread.
    pub is_reserved_for_buyer: bool,
    /// The trade that the seller completed with this buyer.
    pub trade_id: Option<Uuid>,
    /// The other participant. Null while their profile is hidden, and unless `partnerStatus` is `active`.
    pub partner: Option<UserSummary>,
    pub partner_status: PartnerStatus,
    pub last_message: Option<Message>,
    /// The time of the last message, or of the thread's creation.
    pub last_message_at: DateTime<Utc>,
    pub last_sequence: i32,
    pub read_sequence: i32,
    pub partner_read_sequence: i32,
    /// The partner's visible messages after `readSequence`, counted up to 300.
    pub unread_count: i32,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PartnerStatus {
    Active,
    Suspended,
    Deleted,
}

/// The SQL function `describe_message` returns it.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub thread_id: Uuid,
    /// Counts from 1 in each thread, without gaps.
    pub sequence: i32,
    /// Null for a system message.
    pub sender_id: Option<Uuid>,
    pub client_message_id: Option<String>,
    pub text: Option<String>,
    /// Its URLs need the access token of a participant.
    pub image: Option<Image>,
    pub system_event: Option<SystemEvent>,
    /// What the recipient is warned about.
    pub safety_notice: Option<SafetyNotice>,
    /// Hidden by moderation, or sent by a suspended user. Only its sender receives its content.
    pub is_hidden: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewThread {
    pub listing_id: Uuid,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ThreadFilter {
    pub listing_id: Option<Uuid>,
    /// The caller's side of the threads.
    #[param(inline)]
    pub role: Option<ThreadRole>,
}

#[derive(PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ThreadRole {
    Buyer,
    Seller,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct MessageFilter {
    /// Lists the messages after this sequence, oldest first.
    #[param(inline)]
    pub after_sequence: Option<Sequence>,
}

#[derive(Serialize, ToSchema)]
pub struct UnreadMessageCount {
    pub count: i64,
}

/// The payload of `thread:join`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct JoinRequest {
    pub thread_id: Uuid,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct JoinReply {
    pub last_sequence: i32,
}

/// The payload of `message:send`. It needs `text`, `imageUrl` or both.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewMessage {
    pub thread_id: Uuid,
    /// A repeat by the same sender in the same thread returns the first message.
    pub client_message_id: Text<1, 64>,
    pub text: Option<Text<0, 1000>>,
    /// An upload of the sender with the purpose `chat`.
    pub image_url: Option<String>,
}

/// The payload of `message:read`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ReadRequest {
    pub thread_id: Uuid,
    pub sequence: Sequence,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ReadReply {
    pub read_sequence: i32,
}

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::users::models::UserSummary;
use crate::validation::{Integer, Text};

type Rating = Integer<1, 5>;

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "trade_role", rename_all = "snake_case")]
pub enum TradeRole {
    Buyer,
    Seller,
}

/// Whether a party can review a trade. The SQL function `get_review_state` returns it.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ReviewState {
    Pending,
    Submitted,
    Expired,
    Voided,
}

/// A user with their trading record. The SQL function `describe_trust_profile` returns it.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrustProfile {
    #[serde(flatten)]
    pub summary: UserSummary,
    /// The mean of the received ratings, to one decimal. Null under three ratings.
    pub trust_score: Option<f64>,
    pub rating_count: i32,
    pub trade_count: i32,
    /// The number of distinct members in those trades.
    pub trade_partner_count: i32,
    pub created_at: DateTime<Utc>,
}

/// The SQL function `describe_review` returns it.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Review {
    pub id: Uuid,
    /// Null, like `listingTitle`, when a third party reads a seller's review of a buyer.
    pub listing_id: Option<Uuid>,
    pub listing_title: Option<String>,
    /// Null, like `author`, when the viewer cannot view the author.
    pub from_user_id: Option<Uuid>,
    pub to_user_id: Uuid,
    pub author: Option<UserSummary>,
    pub author_role: TradeRole,
    pub rating: i32,
    pub comment: Option<String>,
    pub reply: Option<ReviewReply>,
    /// Hidden by moderation. Only the author sees such a review; its rating still counts.
    pub is_hidden: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewReply {
    pub id: Uuid,
    pub body: String,
    /// Hidden by moderation. Only the reviewed member sees such a reply.
    pub is_hidden: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewPage {
    pub items: Vec<Review>,
    pub next_cursor: Option<String>,
    pub user: TrustProfile,
    /// The number of ratings from 1 to 5, regardless of filters.
    pub rating_counts: Vec<i64>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ReviewFilter {
    #[param(inline)]
    pub author_role: Option<TradeRole>,
    #[param(inline)]
    pub max_rating: Option<Rating>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewReview {
    pub listing_id: Uuid,
    pub rating: Rating,
    pub comment: Option<Text<0, 500>>,
}

#[derive(Deserialize, ToSchema)]
pub struct NewReviewReply {
    pub body: Text<1, 500>,
}

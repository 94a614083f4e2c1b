use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::listings::{ListingCondition, ListingPrice};
use crate::media::Image;
use crate::reviews::{Review, ReviewState, TradeRole};
use crate::users::models::UserSummary;

/// A trade as one of its parties sees it. The SQL function `describe_trade` returns it.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Trade {
    pub id: Uuid,
    pub listing_id: Uuid,
    /// False when the listing is deleted or invisible.
    pub is_listing_available: bool,
    /// Null across a block.
    pub thread_id: Option<Uuid>,
    pub buyer_id: Uuid,
    pub seller_id: Uuid,
    /// The viewer's role.
    pub role: TradeRole,
    /// The other party. Null when the viewer cannot view them.
    pub partner: Option<UserSummary>,
    pub title: String,
    /// Null once the seller's account is deleted.
    pub photo: Option<Image>,
    pub size: String,
    pub condition: ListingCondition,
    pub price_krw: i32,
    pub completed_at: DateTime<Utc>,
    pub review_deadline: DateTime<Utc>,
    /// The state of the viewer's own review.
    pub review_state: ReviewState,
    pub written_review: Option<Review>,
    pub received_review: Option<Review>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct TradeFilter {
    /// `buyer` selects purchases and `seller` selects sales.
    #[param(inline)]
    pub role: Option<TradeRole>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TradeCompletion {
    pub buyer_id: Uuid,
    /// The agreed price. Defaults to the listing's price.
    pub price_krw: Option<ListingPrice>,
}

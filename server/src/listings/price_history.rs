use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::models::ListingCondition;

/// The completed trades of a collab. The SQL function `describe_price_history` returns it.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PriceHistory {
    pub retail_price_krw: Option<i32>,
    /// Counts every trade, also those that precede `points`.
    pub trade_count: i64,
    /// The median of `points`. Null when there are none.
    pub median_price_krw: Option<i32>,
    /// The 30 latest trades, oldest first.
    pub points: Vec<PricePoint>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PricePoint {
    pub price_krw: i32,
    pub size: String,
    pub condition: ListingCondition,
    pub completed_at: DateTime<Utc>,
}

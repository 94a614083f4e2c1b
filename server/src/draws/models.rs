use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::media::Image;

/// With the ticket list, everything that recomputing a draw needs.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DrawProof {
    pub draw_seed: String,
    pub seed_commitment: String,
    pub ticket_list_hash: String,
    pub winner_count: i32,
    pub ticket_count: i32,
    /// The length of the response of `GET /events/{id}/tickets`.
    pub ticket_list_bytes: usize,
    /// The original winners in rank order. Forfeits never change this list.
    pub winning_ticket_ids: Vec<String>,
    /// The tickets that received a forfeited prize, in rank order.
    pub promoted_ticket_ids: Vec<String>,
    /// The tickets whose entrants were suspended or deleted at the draw or at a promotion.
    pub excluded_ticket_ids: Vec<String>,
}

/// `userId`, `nickname` and `avatar` are null for a user whom the viewer cannot see.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Winner {
    pub user_id: Option<Uuid>,
    pub nickname: Option<String>,
    pub avatar: Option<Image>,
    pub rank: i32,
    /// The claim was declined or has expired.
    pub is_forfeited: bool,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct WinnerFilter {
    /// Selects the promoted winners instead of those of the draw.
    #[serde(default)]
    pub is_promotion: bool,
}

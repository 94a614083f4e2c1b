//! The pure functions of the draw. Every hash is SHA-256 over lowercase hexadecimal text.

use sha2::{Digest, Sha256};
use uuid::Uuid;
use uuid::fmt::Simple;

/// The length of one line of a ticket list, with its newline.
pub const TICKET_LINE_BYTES: usize = Simple::LENGTH + 1;

/// Ordered by score.
#[derive(PartialEq, Eq, PartialOrd, Ord)]
pub struct ScoredTicket {
    pub score: [u8; 32],
    pub ticket_id: Uuid,
}

pub fn generate_seed() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}

/// All 16 bytes are random: `Uuid` is only their container.
pub fn generate_ticket_id() -> Uuid {
    Uuid::from_bytes(rand::random())
}

pub fn commit_to_seed(seed: &str) -> String {
    hex::encode(Sha256::digest(seed))
}

/// Writes one ticket ID a line, without a final newline.
pub fn join_ticket_ids(ticket_ids: &[Uuid]) -> String {
    let mut text = String::with_capacity(ticket_ids.len() * TICKET_LINE_BYTES);
    for ticket_id in ticket_ids {
        text.push_str(ticket_id.simple().encode_lower(&mut Uuid::encode_buffer()));
        text.push('\n');
    }
    text.pop();
    text
}

pub fn hash_ticket_list(mut ticket_ids: Vec<Uuid>) -> String {
    ticket_ids.sort_unstable();
    hex::encode(Sha256::digest(join_ticket_ids(&ticket_ids)))
}

/// Returns the tickets in rank order. The SQL function `get_ticket_rank` computes the same score.
pub fn rank_tickets(seed: &str, ticket_list_hash: &str, ticket_ids: &[Uuid]) -> Vec<ScoredTicket> {
    let prefix = Sha256::new()
        .chain_update(seed)
        .chain_update(ticket_list_hash);
    let score_ticket = |&ticket_id: &Uuid| {
        let hasher = prefix.clone().chain_update(ticket_id.simple().to_string());
        ScoredTicket {
            score: hasher.finalize().into(),
            ticket_id,
        }
    };
    let mut ranking: Vec<_> = ticket_ids.iter().map(score_ticket).collect();
    ranking.sort_unstable();
    ranking
}

#[cfg(test)]
mod tests {
    use serde::Deserialize;

    use super::*;

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct Vector {
        draw_seed: String,
        seed_commitment: String,
        ticket_list_hash: String,
        ticket_ids: Vec<Uuid>,
        ranked_ticket_ids: Vec<Uuid>,
        ticket_scores: Vec<String>,
    }

    fn load_vector() -> Vector {
        serde_json::from_str(include_str!("../../tests/draw-vector.json")).unwrap()
    }

    #[test]
    fn reproduces_the_commitment_of_the_shared_vector() {
        let vector = load_vector();

        assert_eq!(commit_to_seed(&vector.draw_seed), vector.seed_commitment);
    }

    #[test]
    fn reproduces_the_list_hash_of_the_shared_vector_from_unsorted_tickets() {
        let vector = load_vector();

        assert_eq!(
            hash_ticket_list(vector.ranked_ticket_ids),
            vector.ticket_list_hash
        );
    }

    #[test]
    fn reproduces_the_ranking_of_the_shared_vector() {
        let vector = load_vector();

        let (ticket_ids, scores): (Vec<_>, Vec<_>) = rank_tickets(
            &vector.draw_seed,
            &vector.ticket_list_hash,
            &vector.ticket_ids,
        )
        .iter()
        .map(|ticket| (ticket.ticket_id, hex::encode(ticket.score)))
        .unzip();

        assert_eq!(ticket_ids, vector.ranked_ticket_ids);
        assert_eq!(scores, vector.ticket_scores);
    }

    /// A chi-squared test over the 24 orders of 4 tickets, with the seeds 0 to 23,999.
    #[test]
    fn ranks_tickets_in_every_order_equally_often() {
        const EXPECTED_COUNT: f64 = 1000.0;
        /// The 99.9th percentile at 23 degrees of freedom.
        const CRITICAL_VALUE: f64 = 49.73;
        let ticket_ids = [1, 2, 3, u128::MAX].map(Uuid::from_u128);
        let list_hash = hash_ticket_list(ticket_ids.to_vec());
        let mut counts = std::collections::HashMap::<Vec<Uuid>, f64>::new();

        for seed in 0..24_000 {
            let ranking = rank_tickets(&format!("{seed:064x}"), &list_hash, &ticket_ids);
            let order = ranking.iter().map(|ticket| ticket.ticket_id).collect();
            *counts.entry(order).or_default() += 1.0;
        }

        let chi_squared: f64 = counts
            .values()
            .map(|count| (count - EXPECTED_COUNT).powi(2) / EXPECTED_COUNT)
            .sum();
        assert_eq!(counts.len(), 24);
        assert!(chi_squared < CRITICAL_VALUE, "chi_squared is {chi_squared}");
    }
}

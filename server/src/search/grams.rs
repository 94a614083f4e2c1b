//! Chooses the n-grams that a search looks up in a GIN index.
//!
//! GIN reads the whole posting list of each n-gram, so a common one costs more than it saves unless
//! it excludes rows. Any subset of a query's n-grams finds every match, so the choice affects only
//! speed. The caller confirms each candidate with the SQL function `contains_query`.

use std::collections::BTreeSet;

use sqlx::PgConnection;

/// An n-gram in at most this share of the sample has a short posting list.
const RARE_GRAM_PERCENT: usize = 2;

/// A table whose rows are too many to look up every n-gram.
#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum SearchTable {
    Listings,
    Posts,
    Users,
}

pub struct GramSelection {
    /// Rarest first.
    pub grams: Vec<String>,
    /// The number of sampled rows that have all of `grams`.
    pub match_count: usize,
}

/// Returns the n-grams of `search` to look up in `table`, judged by 500 of its rows.
pub async fn find_selective_grams(
    connection: &mut PgConnection,
    table: SearchTable,
    search: &str,
) -> sqlx::Result<GramSelection> {
    // User IDs are random, so the lowest ones are a uniform sample.
    let row = sqlx::query!(
        r#"SELECT split_query_words($2) AS "words!",
               CASE $1
                   WHEN 'listings' THEN ARRAY(SELECT search_text FROM listings ORDER BY created_at DESC LIMIT 500)
                   WHEN 'posts' THEN ARRAY(SELECT search_text FROM posts ORDER BY created_at DESC LIMIT 500)
                   WHEN 'users' THEN ARRAY(SELECT search_text FROM users ORDER BY id LIMIT 500)
               END AS "sample!""#,
        table as SearchTable,
        search,
    )
    .fetch_one(connection)
    .await?;
    Ok(select_grams(&row.words, &row.sample))
}

/// Keeps each n-gram that is rare in `sample` or excludes a text that the rarer ones all match.
fn select_grams(words: &[String], sample: &[String]) -> GramSelection {
    let distinct_grams: BTreeSet<_> = words.iter().flat_map(|word| split_grams(word)).collect();
    let mut counted_grams: Vec<_> = distinct_grams
        .into_iter()
        .map(|gram| {
            (
                sample.iter().filter(|text| text.contains(&gram)).count(),
                gram,
            )
        })
        .collect();
    counted_grams.sort();

    let mut candidates: Vec<_> = sample.iter().collect();
    let mut selected_grams = Vec::new();
    for (text_count, gram) in counted_grams {
        let previous_count = candidates.len();
        candidates.retain(|text| text.contains(&gram));
        let is_rare = text_count * 100 <= sample.len() * RARE_GRAM_PERCENT;
        if is_rare || candidates.len() < previous_count {
            selected_grams.push(gram);
        }
    }
    GramSelection {
        grams: selected_grams,
        match_count: candidates.len(),
    }
}

/// Returns every pair of adjacent characters, or the word itself if it has one character.
fn split_grams(word: &str) -> Vec<String> {
    let characters: Vec<_> = word.chars().collect();
    let gram_length = characters.len().clamp(1, 2);
    characters
        .windows(gram_length)
        .map(String::from_iter)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::{GramSelection, select_grams};

    fn select_from_sample(query: &str, sample: &str) -> GramSelection {
        let split_words = |text: &str| text.split(' ').map(String::from).collect::<Vec<_>>();
        select_grams(&split_words(query), &split_words(sample))
    }

    #[test]
    fn omits_common_grams_that_exclude_no_further_text() {
        let selection = select_from_sample("cran", "crane brand grand");

        assert_eq!(selection.grams, ["cr"]);
    }

    #[test]
    fn keeps_a_common_gram_that_excludes_a_candidate() {
        let selection = select_from_sample("cran", "crane crab plan fan");

        assert_eq!(selection.grams, ["cr", "an"]);
    }

    #[test]
    fn keeps_every_gram_that_the_sample_lacks() {
        let selection = select_from_sample("친필본 청", "crane");

        assert_eq!(selection.grams, ["청", "친필", "필본"]);
    }

    #[test]
    fn counts_the_sampled_texts_that_have_every_gram() {
        let selection = select_from_sample("cran", "crane crank crab fan");

        assert_eq!(selection.match_count, 2);
    }
}

//! What a Hangul character that is still being composed can become with more keystrokes.
//!
//! Unicode orders syllables by initial consonant, then vowel, then final consonant, so the
//! syllables that share a beginning are one range.

const FIRST_SYLLABLE: char = '가';
const LAST_SYLLABLE: char = '힣';
const INITIALS: &str = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ";

/// The keystrokes of each vowel, in Unicode order.
const VOWELS: [&str; 21] = [
    "ㅏ", "ㅐ", "ㅑ", "ㅒ", "ㅓ", "ㅔ", "ㅕ", "ㅖ", "ㅗ", "ㅗㅏ", "ㅗㅐ", "ㅗㅣ", "ㅛ", "ㅜ",
    "ㅜㅓ", "ㅜㅔ", "ㅜㅣ", "ㅠ", "ㅡ", "ㅡㅣ", "ㅣ",
];

/// The keystrokes of each final consonant, in Unicode order.
const FINALS: [&str; 28] = [
    "", "ㄱ", "ㄲ", "ㄱㅅ", "ㄴ", "ㄴㅈ", "ㄴㅎ", "ㄷ", "ㄹ", "ㄹㄱ", "ㄹㅁ", "ㄹㅂ", "ㄹㅅ",
    "ㄹㅌ", "ㄹㅍ", "ㄹㅎ", "ㅁ", "ㅂ", "ㅂㅅ", "ㅅ", "ㅆ", "ㅇ", "ㅈ", "ㅊ", "ㅋ", "ㅌ", "ㅍ",
    "ㅎ",
];

/// A query that ends in Hangul.
pub struct ComposingQuery<'a> {
    /// The text before the last run of Hangul.
    pub prefix: &'a str,
    /// A regular expression for the completions of that run. It holds no user text but Hangul.
    pub pattern: String,
}

/// Returns `None` unless `query` ends in a syllable or an initial consonant.
pub fn parse_composing_query(query: &str) -> Option<ComposingQuery<'_>> {
    let (last_index, last_character) = query.char_indices().next_back()?;
    let ending = if is_syllable(last_character) {
        build_syllable_pattern(last_character)?
    } else {
        build_initial_range(last_character)?
    };
    let prefix = query[..last_index].trim_end_matches(is_syllable);
    let stem = &query[prefix.len()..last_index];
    Some(ComposingQuery {
        prefix,
        pattern: format!("{stem}{ending}"),
    })
}

fn is_syllable(character: char) -> bool {
    (FIRST_SYLLABLE..=LAST_SYLLABLE).contains(&character)
}

/// `ㄴ` becomes any of `나` to `닣`.
fn build_initial_range(consonant: char) -> Option<String> {
    let syllable_count = VOWELS.len() * FINALS.len();
    let initial_index = INITIALS.chars().position(|initial| initial == consonant)?;
    format_range(initial_index * syllable_count, syllable_count)
}

/// `느` can gain a vowel or a final consonant. `한` can gain a second final consonant, or lose its
/// `ㄴ` to the next syllable.
fn build_syllable_pattern(syllable: char) -> Option<String> {
    let index = syllable as usize - FIRST_SYLLABLE as usize;
    let final_index = index % FINALS.len();
    let mut final_keys = FINALS[final_index].chars();
    let Some(last_key) = final_keys.next_back() else {
        let vowel_index = index / FINALS.len() % VOWELS.len();
        return format_range(
            index,
            count_extensions(&VOWELS[vowel_index..])? * FINALS.len(),
        );
    };
    let remaining_index = FINALS
        .iter()
        .position(|keys| *keys == final_keys.as_str())?;
    let extended = format_range(index, count_extensions(&FINALS[final_index..])?)?;
    let shortened = get_syllable(index - final_index + remaining_index)?;
    let next_syllable = build_initial_range(last_key)?;
    Some(format!("(?:{extended}|{shortened}{next_syllable})"))
}

/// Counts `letters` up to the last one whose keystrokes begin with those of the first.
fn count_extensions(letters: &[&str]) -> Option<usize> {
    let typed_keys = letters.first()?;
    let last_index = letters
        .iter()
        .rposition(|keys| keys.starts_with(typed_keys))?;
    Some(last_index + 1)
}

fn format_range(first_index: usize, syllable_count: usize) -> Option<String> {
    let first = get_syllable(first_index)?;
    let last = get_syllable(first_index + syllable_count - 1)?;
    Some(format!("[{first}-{last}]"))
}

fn get_syllable(index: usize) -> Option<char> {
    (FIRST_SYLLABLE..=LAST_SYLLABLE).nth(index)
}

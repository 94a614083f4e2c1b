//! Korean particles, whose form depends on how the preceding word ends.

const FIRST_SYLLABLE: u32 = '가' as u32;
const FINAL_CONSONANT_COUNT: u32 = 28;
const RIEUL_INDEX: u32 = 8;

/// The last sound of a word as it is pronounced in Korean.
#[derive(Clone, Copy)]
enum WordEnding {
    Vowel,
    /// ㄹ, the only final consonant that takes `로` instead of `으로`.
    Rieul,
    Consonant,
    /// The spelling does not determine it: "Jacket" is 재킷, but "Coat" is 코트.
    Unknown,
}

/// Returns the form of a particle that follows `text`, or both forms when that is unknown.
pub(super) fn select_particle(text: &str, after_consonant: &str, after_vowel: &str) -> String {
    match (classify_ending(text), after_consonant) {
        (WordEnding::Vowel, _) | (WordEnding::Rieul, "으로") => after_vowel.to_owned(),
        (WordEnding::Rieul | WordEnding::Consonant, _) => after_consonant.to_owned(),
        (WordEnding::Unknown, "으로") => "(으)로".to_owned(),
        (WordEnding::Unknown, _) => format!("{after_consonant}({after_vowel})"),
    }
}

fn classify_ending(text: &str) -> WordEnding {
    let word = text
        .trim_end_matches(|character: char| !character.is_alphanumeric())
        .to_lowercase();
    let has_suffix = |suffixes: &[&str]| suffixes.iter().any(|suffix| word.ends_with(suffix));
    match word.chars().next_back() {
        Some(syllable @ '가'..='힣') => {
            match (u32::from(syllable) - FIRST_SYLLABLE) % FINAL_CONSONANT_COUNT {
                0 => WordEnding::Vowel,
                RIEUL_INDEX => WordEnding::Rieul,
                _ => WordEnding::Consonant,
            }
        }
        _ if has_suffix(&["1", "7", "8", "l", "le"]) => WordEnding::Rieul,
        _ if has_suffix(&["0", "3", "6", "m", "me", "n", "ne", "ng", "ck"]) => {
            WordEnding::Consonant
        }
        Some('b' | 'c' | 'd' | 'g' | 'k' | 'p' | 'q' | 't') => WordEnding::Unknown,
        Some(character) if character.is_ascii_alphanumeric() => WordEnding::Vowel,
        _ => WordEnding::Unknown,
    }
}

#[cfg(test)]
mod tests {
    use super::select_particle;

    fn select_subject_particle(text: &str) -> String {
        select_particle(text, "이", "가")
    }

    #[test]
    fn follows_the_final_consonant_of_hangul() {
        assert_eq!(
            ["러너", "재킷", "하늘"].map(select_subject_particle),
            ["가", "이", "이"]
        );
    }

    #[test]
    fn rieul_takes_the_short_directional_particle() {
        let particles =
            ["러너", "재킷", "하늘", "Coat"].map(|text| select_particle(text, "으로", "로"));

        assert_eq!(particles, ["로", "으로", "로", "(으)로"]);
    }

    #[test]
    fn follows_the_korean_reading_of_digits() {
        assert_eq!(
            ["265", "990", "Air 1"].map(select_subject_particle),
            ["가", "이", "이"]
        );
    }

    #[test]
    fn follows_the_korean_reading_of_english_words() {
        let particles = ["Runner", "HIGH", "Moon", "Bottle"].map(select_subject_particle);

        assert_eq!(particles, ["가", "가", "이", "이"]);
    }

    #[test]
    fn ignores_trailing_punctuation_and_emoji() {
        assert_eq!(
            ["‘재킷’", "러너 🔥"].map(select_subject_particle),
            ["이", "가"]
        );
    }

    #[test]
    fn writes_both_forms_when_the_reading_is_unknown() {
        assert_eq!(
            ["Coat", "", "東京"].map(select_subject_particle),
            ["이(가)"; 3]
        );
    }
}

//! Numeric fields, accepted as people type them and stored in one format.

use std::sync::LazyLock;

use regex::Regex;
use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use super::errors::{PHONE_INVALID, PICKUP_CODE_INVALID, POSTAL_CODE_INVALID};
use crate::validation::{InvalidValue, Text};

const PICKUP_CODE_LENGTH: usize = 12;
const POSTAL_CODE_LENGTH: usize = 5;

/// Captures the area or carrier code without its trunk prefix, the exchange and the line number.
static PHONE_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?:820?|0)(2|50\d|[13-8]\d)(\d{3,4})(\d{4})$").expect("the pattern is valid")
});

type PhoneText = Text<1, 20>;
type PostalCodeText = Text<0, 10>;
type PickupCodeText = Text<1, 30>;

/// A Korean phone number.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "PhoneText")]
#[schema(as = Inline::PhoneNumber)]
pub struct PhoneNumber(pub PhoneText);

impl TryFrom<PhoneText> for PhoneNumber {
    type Error = InvalidValue;

    /// The hyphens also make a spreadsheet read the number as text and keep its leading zero.
    fn try_from(text: PhoneText) -> Result<Self, InvalidValue> {
        let digits = extract_digits(&text).ok_or(PHONE_INVALID)?;
        let captures = PHONE_PATTERN.captures(&digits).ok_or(PHONE_INVALID)?;
        let (_, [area_code, exchange, line_number]) = captures.extract();
        // Every 010 number has 11 digits, so a shorter one is a typing error.
        if area_code == "10" && exchange.len() < 4 {
            return Err(PHONE_INVALID.into());
        }
        PhoneText::try_from(format!("0{area_code}-{exchange}-{line_number}")).map(Self)
    }
}

/// Five digits, or empty.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "PostalCodeText")]
#[schema(as = Inline::PostalCode)]
pub struct PostalCode(pub PostalCodeText);

impl TryFrom<PostalCodeText> for PostalCode {
    type Error = InvalidValue;

    fn try_from(text: PostalCodeText) -> Result<Self, InvalidValue> {
        let digits = extract_digits(&text)
            .filter(|digits| text.is_empty() || digits.len() == POSTAL_CODE_LENGTH)
            .ok_or(POSTAL_CODE_INVALID)?;
        digits.try_into().map(Self)
    }
}

/// Twelve digits, with any spaces or hyphens.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "PickupCodeText")]
#[schema(as = Inline::PickupCode)]
pub struct PickupCode(pub PickupCodeText);

impl TryFrom<PickupCodeText> for PickupCode {
    type Error = InvalidValue;

    fn try_from(text: PickupCodeText) -> Result<Self, InvalidValue> {
        let digits = extract_digits(&text)
            .filter(|digits| digits.len() == PICKUP_CODE_LENGTH)
            .ok_or(PICKUP_CODE_INVALID)?;
        format_pickup_code(&digits).try_into().map(Self)
    }
}

/// A code has only digits, which read aloud and type the same with a Korean or a Latin keyboard.
pub fn generate_pickup_code() -> String {
    let digits: String = (0..PICKUP_CODE_LENGTH)
        .map(|_| rand::random_range('0'..='9'))
        .collect();
    format_pickup_code(&digits)
}

fn format_pickup_code(digits: &str) -> String {
    [&digits[..4], &digits[4..8], &digits[8..]].join("-")
}

/// Drops spaces and punctuation and folds full-width digits. Returns `None` if a letter remains.
fn extract_digits(text: &str) -> Option<String> {
    text.nfkc()
        .filter(|character| character.is_alphanumeric())
        .map(|character| character.is_ascii_digit().then_some(character))
        .collect()
}

#[cfg(test)]
mod tests {
    use serde_json::{from_value, json};

    use super::*;

    fn parse_phone(input: &str) -> Option<String> {
        let phone: PhoneNumber = from_value(json!(input)).ok()?;
        Some(phone.0.into_string())
    }

    #[test]
    fn accepts_a_mobile_number_in_common_formats() {
        let inputs = [
            "01012345678",
            "010 1234 5678",
            "010.1234.5678",
            "+82 10-1234-5678",
            "+82 (0)10 1234 5678",
            "０１０－１２３４－５６７８",
        ];
        for input in inputs {
            assert_eq!(parse_phone(input).unwrap(), "010-1234-5678", "{input}");
        }
    }

    #[test]
    fn groups_a_number_by_its_area_code() {
        assert_eq!(parse_phone("021234567").unwrap(), "02-123-4567");
        assert_eq!(parse_phone("0311234567").unwrap(), "031-123-4567");
        assert_eq!(parse_phone("050712345678").unwrap(), "0507-1234-5678");
    }

    #[test]
    fn refuses_an_incomplete_or_foreign_number() {
        for input in [
            "010-1234-567",
            "1234-5678",
            "+1 415 555 0100",
            "010-1234-567a",
        ] {
            assert_eq!(parse_phone(input), None, "{input}");
        }
    }

    #[test]
    fn accepts_a_pickup_code_with_any_separators() {
        for input in ["012345678901", " 0123 4567 8901 ", "0123–4567–8901"] {
            let code: PickupCode = from_value(json!(input)).unwrap();
            assert_eq!(code.0.as_str(), "0123-4567-8901", "{input}");
        }
    }
}

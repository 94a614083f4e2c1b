use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};

use super::*;
use crate::language::Language;

#[derive(Debug, Deserialize)]
struct Field<T> {
    value: T,
}

/// Returns the parsed value or its English error message.
fn parse_field<T: DeserializeOwned>(value: impl Into<Value>) -> Result<T, String> {
    parse_value::<Field<T>>(json!({ "value": value.into() }))
        .map(|field| field.value)
        .map_err(|error| error.to_body(Language::En).field_errors["value"].clone())
}

#[test]
fn text_is_trimmed_and_composed() {
    let text: Text<1, 1> = parse_field("\u{FEFF} \u{1102}\u{1161}\n").unwrap();
    assert_eq!(text.as_str(), "나");
}

#[test]
fn text_counts_grapheme_clusters() {
    assert!(parse_field::<Text<1, 500>>("🇰🇷".repeat(500)).is_ok());
    let message = parse_field::<Text<1, 500>>("🇰🇷".repeat(501)).unwrap_err();
    assert_eq!(message, "Enter at most 500 characters.");
}

#[test]
fn text_limits_the_bytes_of_one_grapheme_cluster() {
    let cluster = format!("x{}", "\u{0301}".repeat(200));
    assert_eq!(
        parse_field::<Text<1, 10>>(cluster).unwrap_err(),
        "Enter at most 10 characters."
    );
}

#[test]
fn blank_text_is_missing() {
    assert_eq!(
        parse_field::<Text<2, 20>>("  ").unwrap_err(),
        "This field is required."
    );
}

#[test]
fn short_text_names_the_minimum() {
    assert_eq!(
        parse_field::<Text<2, 20>>("a").unwrap_err(),
        "Enter at least 2 characters."
    );
}

#[test]
fn text_refuses_nul() {
    let message = parse_field::<Text<1, 20>>("a\0b").unwrap_err();
    assert_eq!(message, "This text has a character that can't be saved.");
}

#[test]
fn integer_accepts_its_bounds() {
    assert_eq!(parse_field::<Integer<1, 5>>(1).unwrap().get(), 1);
    assert_eq!(parse_field::<Integer<1, 5>>(5).unwrap().get(), 5);
}

#[test]
fn integer_out_of_range_names_the_range() {
    for value in [999, 100_000_001, i64::MAX] {
        let message = parse_field::<Integer<1000, 100_000_000>>(value).unwrap_err();
        assert_eq!(message, "Enter a whole number from 1,000 to 100,000,000.");
    }
}

#[test]
fn list_limits_its_length() {
    assert_eq!(
        parse_field::<List<i32, 2, 3>>([1]).unwrap_err(),
        "Add at least 2."
    );
    assert_eq!(
        parse_field::<List<i32, 2, 3>>([1, 2, 3])
            .unwrap()
            .as_slice(),
        [1, 2, 3]
    );
    assert_eq!(
        parse_field::<List<i32, 2, 3>>([1, 2, 3, 4]).unwrap_err(),
        "Add at most 3."
    );
}

#[test]
fn https_url_is_normalized() {
    let url: HttpsUrl = parse_field(" HTTPS://Shop.Example.com/a b ").unwrap();
    assert_eq!(url.as_str(), "https://shop.example.com/a%20b");
}

#[test]
fn https_url_refuses_other_schemes_and_credentials() {
    for url in [
        "http://example.com",
        "javascript:void(0)",
        "https://shop@example.com",
        "shop",
    ] {
        let message = parse_field::<HttpsUrl>(url).unwrap_err();
        assert_eq!(message, "Enter a link that starts with https://.");
    }
}

#[test]
fn timestamp_converts_to_utc_microseconds() {
    let time: Timestamp = parse_field("2027-03-02T18:00:00.123456789+09:00").unwrap();
    assert_eq!(time.get().to_rfc3339(), "2027-03-02T09:00:00.123456+00:00");
}

#[test]
fn timestamp_refuses_extreme_years() {
    for time in [
        "0000-01-01T00:00:00Z",
        "9999-12-31T23:59:59Z",
        "+262142-01-01T00:00:00Z",
    ] {
        assert_eq!(
            parse_field::<Timestamp>(time).unwrap_err(),
            "Enter a valid date and time."
        );
    }
}

#[test]
fn patch_tells_absent_from_null() {
    #[derive(Deserialize)]
    struct Changes {
        #[serde(default)]
        price: Patch<i32>,
    }
    let parse_price = |body| parse_value::<Changes>(body).unwrap().price;

    assert_eq!(parse_price(json!({})), Patch::Absent);
    assert_eq!(parse_price(json!({ "price": null })), Patch::Null);
    assert_eq!(parse_price(json!({ "price": 7 })), Patch::Value(7));
}

#[test]
fn patch_without_a_serde_default_is_required() {
    let error = parse_body::<Field<Patch<i32>>>(b"").unwrap_err();
    assert_eq!(error.message.get(Language::En), "This field is required.");
}

#[test]
fn every_invalid_field_is_reported_by_its_path() {
    type Form = std::collections::BTreeMap<String, Vec<Field<Text<1, 3>>>>;
    let body = json!({
        "blocks": [{ "value": "a" }, { "value": "abcd" }],
        "captions": [{ "value": "a" }],
        "photoUrls": 7,
        "sizes": [{}],
    });

    let error = parse_value::<Form>(body).unwrap_err().to_body(Language::En);

    let expected = json!({
        "blocks.1.value": "Enter at most 3 characters.",
        "photoUrls": "This value isn't valid.",
        "sizes.0.value": "This field is required.",
    });
    assert_eq!(json!(error.field_errors), expected);
}

#[test]
fn an_empty_query_parameter_is_absent() {
    assert_eq!(
        parse_query::<Field<Option<i32>>>("value=").unwrap().value,
        None
    );
}

#[test]
fn a_query_parameter_of_the_wrong_type_is_malformed() {
    let error = parse_query::<Field<Integer<1, 5>>>("value=abc").unwrap_err();
    assert_eq!(error.code, "malformed_request");
}

#[test]
fn a_query_parameter_out_of_range_fails_validation() {
    let error = parse_query::<Field<Integer<1, 5>>>("value=6").unwrap_err();
    assert_eq!(error.code, "validation_failed");
}

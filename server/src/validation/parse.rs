//! Deserializes requests, and turns serde's errors into localized field errors.

use std::fmt;

use serde::de::DeserializeOwned;
use serde_json::{Map, Value};
use serde_path_to_error::Segment;

use super::errors::REQUIRED;
use crate::error::{ApiError, ApiResult, MALFORMED_REQUEST, VALIDATION_FAILED};
use crate::language::LocalizedText;

/// The error of a `#[serde(try_from)]` conversion. Serde keeps only an error's text, so this one
/// displays as JSON, from which [`parse_value`] restores the message in every language.
#[derive(Debug)]
pub struct InvalidValue(LocalizedText);

impl From<ApiError> for InvalidValue {
    fn from(error: ApiError) -> Self {
        Self(error.message)
    }
}

impl From<InvalidValue> for ApiError {
    fn from(InvalidValue(message): InvalidValue) -> Self {
        let mut error = VALIDATION_FAILED;
        error.message = message;
        error
    }
}

impl fmt::Display for InvalidValue {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&serde_json::to_string(&self.0).map_err(|_| fmt::Error)?)
    }
}

/// Parses a JSON request body. An empty body counts as `{}`.
pub fn parse_body<T: DeserializeOwned>(body: &[u8]) -> ApiResult<T> {
    if body.is_empty() {
        return parse_value(Map::new().into());
    }
    parse_value(serde_json::from_slice(body).map_err(|_| MALFORMED_REQUEST)?)
}

/// Parses a JSON object. The error lists the invalid fields and carries the first one's message.
pub fn parse_value<T: DeserializeOwned>(value: Value) -> ApiResult<T> {
    let Value::Object(mut object) = value else {
        return Err(MALFORMED_REQUEST);
    };
    let (mut path, message) = match serde_path_to_error::deserialize(&object) {
        Ok(parsed) => return Ok(parsed),
        Err(error) => describe_error(&error),
    };
    let mut refusal = ApiError::from(InvalidValue(message)).with_field(&path);

    // Serde stops at the first invalid field. Removing that field exposes the next one.
    while object.remove(get_root_field(&path)).is_some()
        && let Err(error) = serde_path_to_error::deserialize::<_, T>(&object)
        && let (next_path, message) = describe_error(&error)
        && object.contains_key(get_root_field(&next_path))
    {
        refusal = refusal.with_field_errors([(next_path.clone(), message)]);
        path = next_path;
    }
    Err(refusal)
}

/// Parses a query string. A parameter with an empty value counts as absent.
pub fn parse_query<T: DeserializeOwned>(query: &str) -> ApiResult<T> {
    let pairs = url::form_urlencoded::parse(query.as_bytes());
    let query = url::form_urlencoded::Serializer::new(String::new())
        .extend_pairs(pairs.filter(|(_, value)| !value.is_empty()))
        .finish();
    let pairs = url::form_urlencoded::parse(query.as_bytes());
    serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs)).map_err(|error| {
        let (path, message) = describe_error(&error);
        match restore_message(&error.inner().to_string()) {
            Some(message) => ApiError::from(InvalidValue(message)).with_field(path),
            None => MALFORMED_REQUEST.with_field_errors([(path, message)]),
        }
    })
}

/// Returns the dotted path of the invalid field and its message.
fn describe_error(
    error: &serde_path_to_error::Error<impl fmt::Display>,
) -> (String, LocalizedText) {
    let mut segments: Vec<String> = error.path().iter().map(format_segment).collect();
    let reason = error.inner().to_string();
    let message = if let Some(field) = reason.strip_prefix("missing field ") {
        segments.push(field.trim_matches('`').to_owned());
        REQUIRED.message
    } else {
        restore_message(&reason).unwrap_or(VALIDATION_FAILED.message)
    };
    (segments.join("."), message)
}

fn restore_message(reason: &str) -> Option<LocalizedText> {
    serde_json::from_str(reason).ok()
}

fn format_segment(segment: &Segment) -> String {
    match segment {
        Segment::Seq { index } => index.to_string(),
        other => other.to_string(),
    }
}

fn get_root_field(path: &str) -> &str {
    path.split_once('.').map_or(path, |(field, _)| field)
}

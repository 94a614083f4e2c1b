use std::borrow::Cow;
use std::ops::Deref;

use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use unicode_segmentation::UnicodeSegmentation;
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};
use utoipa::{PartialSchema, ToSchema};

use super::InvalidValue;
use super::errors::{REQUIRED, TEXT_HAS_NUL, TEXT_TOO_LONG, TEXT_TOO_SHORT};
use crate::openapi::build_inline_name;

/// A grapheme cluster has no maximum size, so a text is also limited to `MAX` times this.
const BYTES_PER_GRAPHEME: usize = 32;

/// Trimmed text in NFC, of `MIN` to `MAX` grapheme clusters.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(try_from = "String")]
pub struct Text<const MIN: usize, const MAX: usize>(String);

impl<const MIN: usize, const MAX: usize> Text<MIN, MAX> {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// Returns `None` for empty text, for a column that stores it as null.
    pub fn as_non_empty(&self) -> Option<&str> {
        Some(self.as_str()).filter(|text| !text.is_empty())
    }

    pub fn into_string(self) -> String {
        self.0
    }
}

impl<const MIN: usize, const MAX: usize> TryFrom<String> for Text<MIN, MAX> {
    type Error = InvalidValue;

    fn try_from(input: String) -> Result<Self, InvalidValue> {
        if input.contains('\0') {
            return Err(TEXT_HAS_NUL.into());
        }
        let text: String = input.trim_matches(is_trimmed).nfc().collect();
        let length = text.graphemes(true).take(MAX + 1).count();
        if length > MAX || text.len() > MAX * BYTES_PER_GRAPHEME {
            Err(TEXT_TOO_LONG.with_parameter("max", MAX).into())
        } else if length >= MIN {
            Ok(Self(text))
        } else if length == 0 {
            Err(REQUIRED.into())
        } else {
            Err(TEXT_TOO_SHORT.with_parameter("min", MIN).into())
        }
    }
}

/// Includes the byte order mark, which JavaScript's `trim` removes in the app's forms.
fn is_trimmed(character: char) -> bool {
    character.is_whitespace() || character == '\u{FEFF}'
}

impl<const MAX: usize> Default for Text<0, MAX> {
    fn default() -> Self {
        Self(String::new())
    }
}

impl<const MIN: usize, const MAX: usize> Deref for Text<MIN, MAX> {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

impl<const MIN: usize, const MAX: usize> PartialSchema for Text<MIN, MAX> {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(Type::String)
            .min_length(Some(MIN))
            .max_length(Some(MAX))
            .into()
    }
}

impl<const MIN: usize, const MAX: usize> ToSchema for Text<MIN, MAX> {
    fn name() -> Cow<'static, str> {
        build_inline_name(&format!("Text.{MIN}.{MAX}"))
    }
}

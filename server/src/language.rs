//! The languages of user-facing text.

use std::borrow::Cow;
use std::convert::Infallible;
use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::http::header::{ACCEPT_LANGUAGE, AcceptLanguage};
use actix_web::{FromRequest, HttpRequest};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A supported language.
#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum Language {
    #[default]
    En,
    Ko,
}

impl Language {
    /// Returns the supported language that an `Accept-Language` value ranks highest.
    pub fn from_header(value: &str) -> Self {
        let preferences = value.split(',').filter_map(|item| item.trim().parse().ok());
        AcceptLanguage(preferences.collect())
            .ranked()
            .iter()
            .find_map(|preference| match preference.item()?.primary_language() {
                "en" => Some(Self::En),
                "ko" => Some(Self::Ko),
                _ => None,
            })
            .unwrap_or_default()
    }

    pub fn as_str(self) -> &'static str {
        self.select("en", "ko")
    }

    pub fn select<T>(self, english: T, korean: T) -> T {
        match self {
            Self::En => english,
            Self::Ko => korean,
        }
    }
}

impl From<&HttpRequest> for Language {
    fn from(request: &HttpRequest) -> Self {
        let header = request.headers().get(ACCEPT_LANGUAGE);
        header
            .and_then(|value| value.to_str().ok())
            .map(Self::from_header)
            .unwrap_or_default()
    }
}

impl FromRequest for Language {
    type Error = Infallible;
    type Future = Ready<Result<Self, Infallible>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Ok(request.into()))
    }
}

/// One text in every supported language.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct LocalizedText {
    english: Cow<'static, str>,
    korean: Cow<'static, str>,
}

impl LocalizedText {
    pub const fn new(english: &'static str, korean: &'static str) -> Self {
        Self {
            english: Cow::Borrowed(english),
            korean: Cow::Borrowed(korean),
        }
    }

    /// Replaces `{name}` with `value` in every language.
    pub fn with_parameter(&self, name: &str, value: &str) -> Self {
        let placeholder = format!("{{{name}}}");
        Self {
            english: self.english.replace(&placeholder, value).into(),
            korean: self.korean.replace(&placeholder, value).into(),
        }
    }

    pub fn get(&self, language: Language) -> &str {
        language.select(&self.english, &self.korean)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn ignores_the_region_and_case() {
        assert_eq!(Language::from_header("KO-kr"), Language::Ko);
    }

    #[test]
    fn selects_the_supported_language_of_highest_quality() {
        assert_eq!(
            Language::from_header("ja, en;q=0.5, ko;q=0.8"),
            Language::Ko
        );
    }

    #[test]
    fn defaults_to_english() {
        for header in ["", "*", "fr-FR", ";;;"] {
            assert_eq!(Language::from_header(header), Language::En, "{header}");
        }
    }
}

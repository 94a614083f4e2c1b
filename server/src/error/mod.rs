//! The one error type of HTTP handlers and socket events.

mod common;
mod database;

use std::collections::BTreeMap;
use std::fmt;
use std::sync::Arc;
use std::time::Duration;

use actix_web::http::header::{RETRY_AFTER, WWW_AUTHENTICATE};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use crate::language::{Language, LocalizedText};

pub use actix_web::http::StatusCode;
pub use common::*;
pub use database::MapConstraint;

pub type ApiResult<T> = Result<T, ApiError>;

/// A refusal or a failure. Features declare theirs as constants.
#[derive(Clone, Debug)]
pub struct ApiError {
    pub status: StatusCode,
    pub code: &'static str,
    pub message: LocalizedText,
    /// Boxed to keep `ApiResult` small.
    details: Option<Box<Details>>,
}

#[derive(Clone, Debug, Default)]
struct Details {
    field_errors: BTreeMap<String, LocalizedText>,
    retry_after: Option<Duration>,
    cause: Option<Arc<anyhow::Error>>,
}

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    /// A stable snake_case identifier.
    pub code: &'static str,
    /// Text for the user, in the language of `Accept-Language`.
    pub message: String,
    /// A message for each invalid field, by its path (`title`, `blocks.2.text`).
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    pub field_errors: BTreeMap<String, String>,
}

impl ApiError {
    /// The messages may hold `{name}` placeholders for [`Self::with_parameter`].
    pub const fn new(
        status: StatusCode,
        code: &'static str,
        english: &'static str,
        korean: &'static str,
    ) -> Self {
        Self {
            status,
            code,
            message: LocalizedText::new(english, korean),
            details: None,
        }
    }

    /// Replaces `{name}` in the message with `value`.
    pub fn with_parameter(mut self, name: &str, value: impl fmt::Display) -> Self {
        self.message = self.message.with_parameter(name, &value.to_string());
        self
    }

    /// Repeats the message in `fieldErrors` under the camelCase `path`.
    pub fn with_field(self, path: impl Into<String>) -> Self {
        let message = self.message.clone();
        self.with_field_errors([(path.into(), message)])
    }

    pub fn with_field_errors(
        mut self,
        errors: impl IntoIterator<Item = (String, LocalizedText)>,
    ) -> Self {
        let details = self.details.get_or_insert_default();
        details.field_errors.extend(errors);
        self
    }

    /// Sets the `Retry-After` header.
    pub fn with_retry_after(mut self, delay: Duration) -> Self {
        self.details.get_or_insert_default().retry_after = Some(delay);
        self
    }

    /// Attaches a cause, which is logged and never sent to the client.
    pub fn with_cause(mut self, cause: impl Into<anyhow::Error>) -> Self {
        self.details.get_or_insert_default().cause = Some(Arc::new(cause.into()));
        self
    }

    pub fn to_body(&self, language: Language) -> ErrorBody {
        let field_errors = self
            .details
            .iter()
            .flat_map(|details| &details.field_errors);
        ErrorBody {
            code: self.code,
            message: self.message.get(language).to_owned(),
            field_errors: field_errors
                .map(|(path, message)| (path.clone(), message.get(language).to_owned()))
                .collect(),
        }
    }

    pub fn to_response(&self, language: Language) -> HttpResponse {
        let mut response = HttpResponse::build(self.status);
        if let Some(delay) = self
            .details
            .as_ref()
            .and_then(|details| details.retry_after)
        {
            let seconds = delay.as_millis().div_ceil(1000).max(1);
            response.insert_header((RETRY_AFTER, seconds.to_string()));
        }
        if self.status == StatusCode::UNAUTHORIZED {
            response.insert_header((WWW_AUTHENTICATE, "Bearer"));
        }
        response.json(self.to_body(language))
    }

    fn get_cause(&self) -> Option<&anyhow::Error> {
        self.details.as_ref()?.cause.as_deref()
    }
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self.get_cause() {
            Some(cause) => write!(formatter, "{}: {cause:#}", self.code),
            None => formatter.write_str(self.code),
        }
    }
}

impl std::error::Error for ApiError {}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.status
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        let kind = error
            .downcast_ref()
            .map_or(INTERNAL_ERROR, database::classify_error);
        kind.with_cause(error)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        database::classify_error(&error).with_cause(error)
    }
}

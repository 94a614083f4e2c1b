//! Maps database errors to API errors.

use std::time::Duration;

use super::{ApiError, ApiResult, INTERNAL_ERROR, SERVICE_UNAVAILABLE, VALIDATION_FAILED};

/// SQLSTATE prefixes: connection exception, missing database, insufficient resources, operator
/// intervention, and a database that accepts no connections.
const UNAVAILABLE_STATES: [&str; 5] = ["08", "3D", "53", "57", "55000"];
/// SQLSTATE codes: NUL in text, NUL in JSON, and a timestamp out of range.
const UNSTORABLE_VALUE_STATES: [&str; 3] = ["22021", "22P05", "22008"];
const RETRY_DELAY: Duration = Duration::from_secs(2);

pub(super) fn classify_error(error: &sqlx::Error) -> ApiError {
    use sqlx::Error::{Io, PoolClosed, PoolTimedOut, Tls};

    if matches!(error, PoolTimedOut | PoolClosed | Io(_) | Tls(_))
        || has_state(error, &UNAVAILABLE_STATES)
    {
        SERVICE_UNAVAILABLE.with_retry_after(RETRY_DELAY)
    } else if has_state(error, &UNSTORABLE_VALUE_STATES) {
        VALIDATION_FAILED
    } else {
        INTERNAL_ERROR
    }
}

fn has_state(error: &sqlx::Error, prefixes: &[&str]) -> bool {
    let state = error.as_database_error().and_then(|error| error.code());
    state.is_some_and(|state| prefixes.iter().any(|prefix| state.starts_with(prefix)))
}

pub trait MapConstraint<T> {
    /// Returns `replacement` when the statement violated `constraint`. Calls can be chained.
    fn map_constraint(self, constraint: &str, replacement: ApiError) -> ApiResult<T>;

    /// For each `(constraint, field, error)`, reports a violation as `error` on that request field.
    fn map_field_constraints(self, errors: &[(&str, &str, ApiError)]) -> ApiResult<T>;
}

impl<T, E: Into<ApiError>> MapConstraint<T> for Result<T, E> {
    fn map_constraint(self, constraint: &str, replacement: ApiError) -> ApiResult<T> {
        match self.map_err(Into::into) {
            Err(error) if get_constraint(&error) == Some(constraint) => Err(replacement),
            result => result,
        }
    }

    fn map_field_constraints(self, errors: &[(&str, &str, ApiError)]) -> ApiResult<T> {
        let mut result = self.map_err(Into::into);
        for (constraint, field, error) in errors {
            result = result.map_constraint(constraint, error.clone().with_field(*field));
        }
        result
    }
}

fn get_constraint(error: &ApiError) -> Option<&str> {
    let cause: &sqlx::Error = error.get_cause()?.downcast_ref()?;
    cause.as_database_error()?.constraint()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_pool_timeout_is_503() {
        assert_eq!(ApiError::from(sqlx::Error::PoolTimedOut).status, 503);
    }

    #[test]
    fn a_pool_timeout_with_context_is_503() {
        let error = anyhow::Error::from(sqlx::Error::PoolTimedOut).context("cannot enqueue");
        assert_eq!(ApiError::from(error).status, 503);
    }
}

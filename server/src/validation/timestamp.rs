use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, SubsecRound, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::InvalidValue;
use super::errors::TIMESTAMP_INVALID;

/// Years that PostgreSQL, RFC 3339 and JavaScript all represent, in any time zone.
const YEARS: RangeInclusive<i32> = 1900..=9000;
/// PostgreSQL stores microseconds.
const SUBSECOND_DIGITS: u16 = 6;

/// An RFC 3339 time.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(as = Inline::Timestamp)]
pub struct Timestamp(DateTime<Utc>);

impl Timestamp {
    pub fn get(self) -> DateTime<Utc> {
        self.0
    }
}

impl TryFrom<String> for Timestamp {
    type Error = InvalidValue;

    fn try_from(text: String) -> Result<Self, InvalidValue> {
        match DateTime::parse_from_rfc3339(&text) {
            Ok(time) if YEARS.contains(&time.year()) => {
                Ok(Self(time.to_utc().trunc_subsecs(SUBSECOND_DIGITS)))
            }
            _ => Err(TIMESTAMP_INVALID.into()),
        }
    }
}

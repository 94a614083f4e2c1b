//! The D-day label, which counts calendar days in Korea time.

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Asia::Seoul;
use serde::{Deserialize, Serialize};

/// Deserializes from the `Countdown` that `summarize_event` returns, and serializes as the label.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(from = "Countdown")]
pub struct DDay(String);

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Countdown {
    now: DateTime<Utc>,
    closes_at: DateTime<Utc>,
}

impl From<Countdown> for DDay {
    fn from(Countdown { now, closes_at }: Countdown) -> Self {
        if now >= closes_at {
            return Self("Ended".to_owned());
        }
        match (get_korea_date(closes_at) - get_korea_date(now)).num_days() {
            0 => Self("D-Day".to_owned()),
            day_count => Self(format!("D-{day_count}")),
        }
    }
}

fn get_korea_date(time: DateTime<Utc>) -> NaiveDate {
    time.with_timezone(&Seoul).date_naive()
}

#[cfg(test)]
mod tests {
    use super::*;

    /// The event ends on 2027-03-02 at 18:00 KST.
    fn format_label(now: &str) -> String {
        let countdown = Countdown {
            now: now.parse().unwrap(),
            closes_at: "2027-03-02T09:00:00Z".parse().unwrap(),
        };
        DDay::from(countdown).0
    }

    #[test]
    fn changes_at_midnight_in_korea() {
        assert_eq!(format_label("2027-03-01T14:59:59Z"), "D-1");
        assert_eq!(format_label("2027-03-01T15:00:00Z"), "D-Day");
    }

    #[test]
    fn counts_calendar_days_across_months() {
        assert_eq!(format_label("2027-02-27T14:00:00Z"), "D-3");
    }

    #[test]
    fn reads_ended_from_the_closing_time_on() {
        assert_eq!(format_label("2027-03-02T08:59:59Z"), "D-Day");
        assert_eq!(format_label("2027-03-02T09:00:00Z"), "Ended");
    }
}

//! The text of a notification: templates, their parameters and rendering.

use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use chrono_tz::Asia::Seoul;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::NotificationKind;
use super::particles::select_particle;
use crate::language::{Language, LocalizedText};
use crate::validation::format_thousands;

const NO_BREAK_SPACE: &str = "\u{a0}";

/// The wording of a notification, declared as a constant by the feature that sends it.
///
/// In a pattern, `**` encloses emphasized text, `{name}` is a parameter, `{actor}` is the actor's
/// current nickname, and `{이/가}` is a Korean particle with its form after a consonant first.
#[derive(Debug)]
pub struct Template {
    /// Unique among templates. It is part of the deduplication key.
    pub name: &'static str,
    pub kind: NotificationKind,
    pub english: &'static str,
    pub korean: &'static str,
}

#[derive(Debug, Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub(super) enum Parameter {
    Text(String),
    PriceKrw(i32),
    Time(DateTime<Utc>),
}

/// A template's patterns with their parameters, as they are stored.
#[derive(Debug, Clone, Serialize, Deserialize)]
pub(super) struct Message {
    pattern: LocalizedText,
    pub parameters: BTreeMap<String, Parameter>,
    #[serde(default, skip_serializing_if = "std::ops::Not::not")]
    pub cancels_reminders: bool,
}

/// A run of the body in one style.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BodySegment {
    pub text: String,
    pub is_emphasized: bool,
}

pub(super) struct Body {
    pub text: String,
    pub segments: Vec<BodySegment>,
}

impl Message {
    pub fn new(template: &Template) -> Self {
        Self {
            pattern: LocalizedText::new(template.english, template.korean),
            parameters: BTreeMap::new(),
            cancels_reminders: false,
        }
    }

    /// Parameter values are inserted verbatim: only the pattern is parsed.
    pub fn render(&self, language: Language, actor_nickname: Option<&str>) -> Body {
        let pattern = self.pattern.get(language);
        let mut text = String::new();
        let mut segments = Vec::new();
        for (segment_index, segment_pattern) in pattern.split("**").enumerate() {
            let segment_start = text.len();
            for (token_index, token) in segment_pattern.split(['{', '}']).enumerate() {
                let value = match token.split_once('/') {
                    _ if token_index % 2 == 0 => token.to_owned(),
                    Some((after_consonant, after_vowel)) => {
                        select_particle(&text, after_consonant, after_vowel)
                    }
                    None => self.format_placeholder(token, language, actor_nickname),
                };
                text.push_str(&value);
            }
            let is_emphasized = segment_index % 2 == 1;
            segments.push(BodySegment {
                text: text[segment_start..].to_owned(),
                is_emphasized,
            });
        }
        segments.retain(|segment| !segment.text.is_empty());
        Body { text, segments }
    }

    /// A placeholder without a value stays in the text, where the sender's tests expose it.
    fn format_placeholder(
        &self,
        name: &str,
        language: Language,
        actor_nickname: Option<&str>,
    ) -> String {
        match (self.parameters.get(name), actor_nickname) {
            (Some(parameter), _) => parameter.format(language),
            (None, Some(nickname)) if name == "actor" => nickname.to_owned(),
            (None, None) if name == "actor" => language
                .select("Unavailable member", "볼 수 없는 회원")
                .to_owned(),
            (None, _) => format!("{{{name}}}"),
        }
    }
}

impl Parameter {
    fn format(&self, language: Language) -> String {
        match (self, language) {
            (Self::Text(text), _) => text.clone(),
            (Self::PriceKrw(price), Language::En) => format!("₩{}", format_thousands(*price)),
            (Self::PriceKrw(price), Language::Ko) => format!("{}원", format_thousands(*price)),
            (Self::Time(time), _) => {
                format_korea_time(*time, language).replace(' ', NO_BREAK_SPACE)
            }
        }
    }
}

/// Formats `time` for a sentence, as in "Jan 15, 11:00 KST".
pub fn format_korea_time(time: DateTime<Utc>, language: Language) -> String {
    let format = language.select("%b %-d, %H:%M KST", "%-m월 %-d일 %H:%M(KST)");
    time.with_timezone(&Seoul).format(format).to_string()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn render(pattern: &'static str, language: Language, value: Parameter) -> Body {
        let parameters = BTreeMap::from([("value".to_owned(), value)]);
        let message = Message {
            pattern: LocalizedText::new(pattern, pattern),
            parameters,
            cancels_reminders: false,
        };
        message.render(language, Some("mingle"))
    }

    fn list_segments(body: &Body) -> Vec<(&str, bool)> {
        body.segments
            .iter()
            .map(|segment| (segment.text.as_str(), segment.is_emphasized))
            .collect()
    }

    #[test]
    fn splits_the_body_at_emphasis() {
        let body = render(
            "**{actor}** listed {value}",
            Language::En,
            Parameter::Text("Ink".into()),
        );

        assert_eq!(
            list_segments(&body),
            [("mingle", true), (" listed Ink", false)]
        );
    }

    #[test]
    fn does_not_interpret_pattern_syntax_in_a_parameter() {
        let value = Parameter::Text("**{actor}** {이/가}".into());

        let body = render("Said {value}", Language::En, value);

        assert_eq!(list_segments(&body), [("Said **{actor}** {이/가}", false)]);
    }

    #[test]
    fn selects_the_particle_after_an_emphasized_parameter() {
        let body = render(
            "**{value}**{이/가} 공개됐어요",
            Language::Ko,
            Parameter::Text("단청 캡".into()),
        );

        assert_eq!(body.text, "단청 캡이 공개됐어요");
    }

    #[test]
    fn formats_a_price_for_each_language() {
        let prices = [Language::En, Language::Ko]
            .map(|language| render("{value}", language, Parameter::PriceKrw(1_005_000)).text);

        assert_eq!(prices, ["₩1,005,000", "1,005,000원"]);
    }

    #[test]
    fn formats_a_time_in_korea_time() {
        let time = "2027-01-14T15:30:00Z".parse().unwrap();

        let times = [Language::En, Language::Ko].map(|language| format_korea_time(time, language));

        assert_eq!(times, ["Jan 15, 00:30 KST", "1월 15일 00:30(KST)"]);
    }

    #[test]
    fn prevents_a_line_break_inside_a_time() {
        let time = "2027-01-14T15:30:00Z".parse().unwrap();

        let body = render("Claim by {value}", Language::En, Parameter::Time(time));

        assert_eq!(body.text, "Claim by Jan\u{a0}15,\u{a0}00:30\u{a0}KST");
    }
}

use chrono::{DateTime, Utc};
use serde::Serialize;
use unicode_segmentation::UnicodeSegmentation;
use uuid::Uuid;

use super::message::{Message, Parameter};
use super::{NotificationKind, Template};
use crate::visibility::TargetType;

const MAX_TEXT_GRAPHEMES: usize = 120;
/// Keeps a body with three texts within the 4 KB that APNs and FCM accept.
const MAX_TEXT_BYTES: usize = 1000;

/// A notification to send. A user receives at most one for each combination of template, target,
/// actor, source and key. The exception is the kind `Chat`: it replaces the previous one with the
/// same target and actor.
#[derive(Clone, Debug, Serialize)]
#[must_use]
pub struct NewNotification {
    pub(super) template_name: &'static str,
    kind: NotificationKind,
    message: Message,
    target_type: TargetType,
    pub(super) target_id: Uuid,
    source_type: Option<TargetType>,
    source_id: Option<Uuid>,
    actor_id: Option<Uuid>,
    logo_id: Option<Uuid>,
    thumbnail_id: Option<Uuid>,
    key_suffix: String,
}

impl NewNotification {
    /// The notification opens its target, and is visible only while the target is.
    pub fn new(template: &Template, target_type: TargetType, target_id: Uuid) -> Self {
        Self {
            template_name: template.name,
            kind: template.kind,
            message: Message::new(template),
            target_type,
            target_id,
            source_type: None,
            source_id: None,
            actor_id: None,
            logo_id: None,
            thumbnail_id: None,
            key_suffix: String::new(),
        }
    }

    /// Sets the member who caused the notification. Neither they nor anyone who cannot view them
    /// receives it, except that a hidden member's `Chat` and `Trade` arrive without their name.
    pub fn with_actor(self, user_id: Uuid) -> Self {
        Self {
            actor_id: Some(user_id),
            ..self
        }
    }

    /// Sets a second record that must be visible, such as the comment on a target post.
    pub fn with_source(self, source_type: TargetType, source_id: Uuid) -> Self {
        Self {
            source_type: Some(source_type),
            source_id: Some(source_id),
            ..self
        }
    }

    pub fn with_logo(self, image_id: Option<Uuid>) -> Self {
        Self {
            logo_id: image_id,
            ..self
        }
    }

    pub fn with_thumbnail(self, image_id: Option<Uuid>) -> Self {
        Self {
            thumbnail_id: image_id,
            ..self
        }
    }

    /// Extends the deduplication key, so that the template can notify about its target again.
    pub fn with_key(self, key: impl ToString) -> Self {
        Self {
            key_suffix: key.to_string(),
            ..self
        }
    }

    /// Adds a background push, on which a closed app cancels its reminders about the target.
    pub fn with_reminder_cancellation(mut self) -> Self {
        self.message.cancels_reminders = true;
        self
    }

    /// Sets the parameter `name` to `text`, shortened to one line.
    pub fn with_text(self, name: &str, text: impl AsRef<str>) -> Self {
        self.with_parameter(name, Parameter::Text(shorten_text(text.as_ref())))
    }

    pub fn with_price(self, name: &str, price_krw: i32) -> Self {
        self.with_parameter(name, Parameter::PriceKrw(price_krw))
    }

    pub fn with_time(self, name: &str, time: DateTime<Utc>) -> Self {
        self.with_parameter(name, Parameter::Time(time))
    }

    fn with_parameter(mut self, name: &str, parameter: Parameter) -> Self {
        self.message.parameters.insert(name.to_owned(), parameter);
        self
    }

    pub(super) fn build_deduplication_key(&self) -> String {
        let Self {
            template_name,
            target_id,
            key_suffix,
            ..
        } = self;
        let [actor_id, source_id] =
            [self.actor_id, self.source_id].map(|id| id.map(String::from).unwrap_or_default());
        match self.kind {
            NotificationKind::Chat => format!("chat:{target_id}:{actor_id}"),
            _ => format!("{template_name}:{target_id}:{actor_id}:{source_id}:{key_suffix}"),
        }
    }
}

fn shorten_text(text: &str) -> String {
    let line = text.split_whitespace().collect::<Vec<_>>().join(" ");
    let first_excess_grapheme =
        line.grapheme_indices(true)
            .enumerate()
            .find(|(index, (offset, grapheme))| {
                *index == MAX_TEXT_GRAPHEMES || offset + grapheme.len() > MAX_TEXT_BYTES
            });
    match first_excess_grapheme {
        Some((_, (offset, _))) => format!("{}…", line[..offset].trim_end()),
        None => line,
    }
}

#[cfg(test)]
mod tests {
    use super::shorten_text;

    #[test]
    fn joins_the_lines_of_a_text() {
        assert_eq!(
            shorten_text("That coat\n\nwith  those"),
            "That coat with those"
        );
    }

    #[test]
    fn keeps_120_characters() {
        assert_eq!(shorten_text(&"🇰🇷".repeat(120)), "🇰🇷".repeat(120));
    }

    #[test]
    fn truncates_a_longer_text_between_characters() {
        assert_eq!(shorten_text(&"🇰🇷".repeat(121)), "🇰🇷".repeat(120) + "…");
    }
}

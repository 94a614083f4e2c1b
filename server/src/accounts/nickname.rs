use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;
use uuid::Uuid;

use super::errors::{NICKNAME_HAS_INVALID_CHARACTER, NICKNAME_RESERVED, NICKNAME_TAKEN};
use super::queries;
use crate::error::ApiResult;
use crate::validation::{InvalidValue, Text};

const SEPARATORS: [char; 2] = ['_', '.'];

/// Reserved as a whole nickname only, because they occur in ordinary words (`badminton`).
const STAFF_NAMES: [&str; 10] = [
    "admin",
    "administrator",
    "editor",
    "moderator",
    "official",
    "staff",
    "support",
    "system",
    "공식",
    "에디터",
];

/// Reserved anywhere in a nickname.
const STAFF_SUBSTRINGS: [&str; 6] = [
    "twofold",
    "투폴드",
    "고객센터",
    "관리자",
    "운영자",
    "운영진",
];

type NicknameText = Text<2, 20>;

/// Hangul syllables, ASCII letters, digits, `_` and `.`, in NFKC.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(as = Inline::Nickname)]
pub struct Nickname(NicknameText);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NicknameAvailability {
    Available,
    Taken,
    Reserved,
}

impl Nickname {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// The form that is compared with reserved names: lowercase, without separators.
    pub(super) fn to_comparison_key(&self) -> String {
        self.0.to_ascii_lowercase().replace(SEPARATORS, "")
    }

    fn is_staff_name(&self) -> bool {
        let key = self.to_comparison_key();
        STAFF_NAMES.contains(&key.as_str())
            || STAFF_SUBSTRINGS
                .iter()
                .any(|substring| key.contains(substring))
    }

    /// A user's current nickname stays available to them, even after a brand takes that name.
    pub async fn get_availability(
        &self,
        executor: impl PgExecutor<'_>,
        user_id: Uuid,
    ) -> sqlx::Result<NicknameAvailability> {
        let usage = queries::get_nickname_usage(executor, self).await?;
        Ok(match usage.owner_id {
            Some(owner_id) if owner_id != user_id => NicknameAvailability::Taken,
            None if usage.is_brand_name || self.is_staff_name() => NicknameAvailability::Reserved,
            _ => NicknameAvailability::Available,
        })
    }

    pub async fn require_available(
        &self,
        connection: &mut PgConnection,
        user_id: Uuid,
    ) -> ApiResult<()> {
        match self.get_availability(connection, user_id).await? {
            NicknameAvailability::Available => Ok(()),
            NicknameAvailability::Taken => Err(NICKNAME_TAKEN.with_field("nickname")),
            NicknameAvailability::Reserved => Err(NICKNAME_RESERVED.with_field("nickname")),
        }
    }
}

impl TryFrom<String> for Nickname {
    type Error = InvalidValue;

    fn try_from(input: String) -> Result<Self, InvalidValue> {
        let text: String = input.trim().nfkc().collect();
        if text.chars().all(is_allowed_character) {
            text.try_into().map(Self)
        } else {
            Err(NICKNAME_HAS_INVALID_CHARACTER.into())
        }
    }
}

fn is_allowed_character(character: char) -> bool {
    character.is_ascii_alphanumeric()
        || SEPARATORS.contains(&character)
        || ('가'..='힣').contains(&character)
}

use std::str::FromStr;

use lettre::Address;
use serde::Deserialize;
use utoipa::ToSchema;

use super::errors::EMAIL_INVALID;
use crate::validation::{InvalidValue, Text};

type EmailText = Text<1, 254>;

/// A trimmed, lowercase email address.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(as = Inline::Email)]
pub struct Email(EmailText);

impl Email {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for Email {
    type Error = InvalidValue;

    fn try_from(input: String) -> Result<Self, InvalidValue> {
        let text = EmailText::try_from(input.to_ascii_lowercase())?;
        if text.is_ascii() && text.parse().is_ok_and(is_public_mailbox) {
            Ok(Self(text))
        } else {
            Err(EMAIL_INVALID.into())
        }
    }
}

impl FromStr for Email {
    type Err = &'static str;

    fn from_str(input: &str) -> Result<Self, Self::Err> {
        Self::try_from(input.to_owned()).map_err(|_| "expected an email address")
    }
}

/// Excludes forms that RFC 5321 also allows: quoted local parts, IP addresses and dotless hosts.
fn is_public_mailbox(address: Address) -> bool {
    let has_top_level_domain = address
        .domain()
        .rsplit_once('.')
        .is_some_and(|(_, label)| label.starts_with(char::is_alphabetic));
    has_top_level_domain && !address.to_string().contains(['"', '['])
}

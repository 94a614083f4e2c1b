use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use crate::accounts::email::Email;
use crate::auth::errors::CODE_MALFORMED;
use crate::validation::InvalidValue;

const CODE_LENGTH: usize = 6;

/// Six digits. Whitespace is ignored.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(as = Inline::Code)]
pub struct Code(String);

impl Code {
    pub fn generate() -> Self {
        Self(
            (0..CODE_LENGTH)
                .map(|_| rand::random_range('0'..='9'))
                .collect(),
        )
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for Code {
    type Error = InvalidValue;

    fn try_from(input: String) -> Result<Self, InvalidValue> {
        let digits: String = input
            .nfkc()
            .filter(|character| !character.is_whitespace())
            .collect();
        if digits.len() == CODE_LENGTH && digits.bytes().all(|byte| byte.is_ascii_digit()) {
            Ok(Self(digits))
        } else {
            Err(CODE_MALFORMED.into())
        }
    }
}

#[derive(Deserialize, ToSchema)]
pub struct CodeRequest {
    pub email: Email,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CodeDelivery {
    pub expires_in_seconds: u64,
    pub resend_after_seconds: u16,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CodeVerification {
    pub email: Email,
    pub code: Code,
    /// From a 202 of `POST /auth/social`: links that social identity to the account.
    pub link_token: Option<String>,
}

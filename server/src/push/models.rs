use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, StatusCode};

const MAX_TOKEN_BYTES: usize = 1024;

const INVALID_PUSH_TOKEN: ApiError = ApiError::new(
    StatusCode::UNPROCESSABLE_ENTITY,
    "invalid_push_token",
    "A push token is up to 1,024 printable ASCII characters.",
    "푸시 토큰은 1,024자 이하의 ASCII 문자여야 해요.",
);

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "push_platform", rename_all = "lowercase")]
pub enum PushPlatform {
    Ios,
    Android,
}

#[derive(Deserialize, ToSchema)]
pub struct PushTokenRegistration {
    /// Defaults to `ios` for a hexadecimal token, as APNs issues, and to `android` otherwise.
    pub platform: Option<PushPlatform>,
}

pub(super) struct PushToken {
    pub value: String,
    pub platform: PushPlatform,
}

impl PushToken {
    pub fn parse(value: String, platform: Option<PushPlatform>) -> ApiResult<Self> {
        if value.len() > MAX_TOKEN_BYTES || !value.bytes().all(|byte| byte.is_ascii_graphic()) {
            return Err(INVALID_PUSH_TOKEN);
        }
        let is_hexadecimal = value.bytes().all(|byte| byte.is_ascii_hexdigit());
        let default_platform = if is_hexadecimal {
            PushPlatform::Ios
        } else {
            PushPlatform::Android
        };
        Ok(Self {
            value,
            platform: platform.unwrap_or(default_platform),
        })
    }
}

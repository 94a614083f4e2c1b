use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::errors::{AGE_NOT_CONFIRMED, TERMS_NOT_ACCEPTED};
use super::nickname::{Nickname, NicknameAvailability};
use crate::brands::BrandSummary;
use crate::error::ApiResult;
use crate::language::Language;
use crate::media::{Image, ImageField};
use crate::session::{Role, UserStatus};
use crate::validation::{Patch, Text};

pub const AVATAR: ImageField = ImageField::public("avatar", "avatarUrl");

/// A user, as they see themselves.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub id: Uuid,
    /// Null when a social provider supplied no verified address.
    pub email: Option<String>,
    /// Null until registration.
    pub nickname: Option<String>,
    #[schema(value_type = Option<Image>)]
    pub avatar: Option<Json<Image>>,
    pub bio: Option<String>,
    /// The language of the user's mail and remote push notifications.
    pub language: Language,
    pub roles: Vec<Role>,
    pub brand_id: Option<Uuid>,
    /// The brand that the user manages.
    #[schema(value_type = Option<BrandSummary>)]
    pub brand: Option<Json<BrandSummary>>,
    pub is_registered: bool,
    pub status: UserStatus,
    pub suspension_reason: Option<String>,
    /// Null with fewer than 3 ratings.
    pub trust_score: Option<f64>,
    pub trade_count: i32,
    pub follower_count: i32,
    pub following_count: i32,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Registration {
    pub nickname: Nickname,
    pub avatar_url: Option<String>,
    /// Consent to the terms and the privacy policy. It must be true.
    pub terms_accepted: bool,
    /// Confirmation that the user is 14 or older. It must be true.
    pub age_confirmed: bool,
}

impl Registration {
    pub fn require_consent(&self) -> ApiResult<()> {
        if !self.age_confirmed {
            return Err(AGE_NOT_CONFIRMED.with_field("ageConfirmed"));
        }
        if !self.terms_accepted {
            return Err(TERMS_NOT_ACCEPTED.with_field("termsAccepted"));
        }
        Ok(())
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountUpdate {
    pub nickname: Option<Nickname>,
    #[serde(default)]
    pub bio: Patch<Text<0, 150>>,
    #[serde(default)]
    pub avatar_url: Patch<String>,
    pub language: Option<Language>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct NicknameQuery {
    #[param(inline)]
    pub nickname: Nickname,
}

#[derive(Serialize, ToSchema)]
pub struct NicknameCheck {
    pub availability: NicknameAvailability,
}

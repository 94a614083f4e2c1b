use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum SocialProvider {
    Kakao,
    Google,
    Apple,
}

impl SocialProvider {
    pub(super) const ALL: [Self; 3] = [Self::Kakao, Self::Google, Self::Apple];

    pub(super) fn as_str(self) -> &'static str {
        match self {
            Self::Kakao => "kakao",
            Self::Google => "google",
            Self::Apple => "apple",
        }
    }

    /// Returns `OIDC_<PROVIDER>_<setting>`.
    pub(super) fn build_variable_name(self, setting: &str) -> String {
        format!("OIDC_{}_{setting}", self.as_str().to_uppercase())
    }

    pub(super) fn get_default_issuer(self) -> &'static str {
        match self {
            Self::Kakao => "https://kauth.kakao.com",
            Self::Google => "https://accounts.google.com",
            Self::Apple => "https://appleid.apple.com",
        }
    }

    pub(super) fn get_authorization_parameters(self) -> &'static [(&'static str, &'static str)] {
        match self {
            Self::Kakao => &[("scope", "openid account_email")],
            Self::Google => &[("scope", "openid email"), ("prompt", "select_account")],
            // Apple grants the email scope only with form_post.
            Self::Apple => &[("scope", "openid email"), ("response_mode", "form_post")],
        }
    }
}

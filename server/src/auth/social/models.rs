use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::SocialProvider;
use crate::validation::Text;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct ProviderPath {
    pub provider: SocialProvider,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct StartQuery {
    /// The S256 challenge of the app's PKCE verifier.
    #[param(inline)]
    pub code_challenge: Text<43, 43>,
    /// Receives `code`, or an `error` of `cancelled` or `provider_error`. It must have the scheme
    /// `twofold` or match `OIDC_REDIRECT_URIS`.
    #[param(inline)]
    pub redirect_uri: Text<1, 500>,
}

/// The provider's authorization response.
#[derive(Deserialize, IntoParams, ToSchema)]
#[into_params(parameter_in = Query)]
pub struct SocialCallback {
    #[serde(default)]
    pub state: String,
    pub code: Option<String>,
    pub error: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SocialCodeExchange {
    pub code: String,
    pub code_verifier: String,
}

/// An account already has the identity's email. Request a code for `email`, then pass `linkToken`
/// to `POST /auth/verify`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PendingLink {
    pub email: String,
    pub link_token: String,
}

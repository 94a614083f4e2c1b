//! Responses to the browser in which the user signs in.

use actix_web::HttpResponse;
use actix_web::http::header::LOCATION;
use anyhow::{Context, anyhow};
use askama::Template;
use sqlx::PgPool;
use url::Url;

use super::client::{Grant, OpenIdClient};
use super::models::SocialCallback;
use super::{SocialProvider, apple_tokens, queries};
use crate::error::{ApiResult, StatusCode};
use crate::http::render_page;
use crate::language::Language;

/// The `error` values with which providers report that the user declined.
const CANCELLATION_ERRORS: [&str; 2] = ["access_denied", "user_cancelled_authorize"];

#[derive(Template)]
#[template(path = "auth/sign_in_expired.html")]
struct SignInExpiredPage {
    language: Language,
}

/// Redirects to the app with a single-use code or an error. An unknown `callback.state` has no
/// redirect URI, so it gets a page.
pub async fn complete_authorization(
    pool: &PgPool,
    client: &OpenIdClient,
    callback: SocialCallback,
    language: Language,
) -> ApiResult<HttpResponse> {
    let provider = client.provider;
    let authorization = queries::redeem_authorization(pool, provider, &callback.state).await?;
    let Some(authorization) = authorization else {
        return render_page(StatusCode::BAD_REQUEST, &SignInExpiredPage { language });
    };
    let app_uri = Url::parse(&authorization.redirect_uri).context("redirect_uri is not a URL")?;

    let grant = match (callback.code, callback.error.unwrap_or_default()) {
        (Some(code), _) => client.fetch_grant(&code, &authorization.nonce).await,
        (None, error) if CANCELLATION_ERRORS.contains(&error.as_str()) => {
            return Ok(redirect_to_app(app_uri, "error", "cancelled"));
        }
        (None, error) => Err(anyhow!("the callback has no code; error: {error:.100}")),
    };
    match grant {
        Ok(Grant {
            identity,
            refresh_token,
        }) => {
            if let (SocialProvider::Apple, Some(refresh_token)) = (provider, refresh_token) {
                apple_tokens::store_token(pool, &identity, &refresh_token).await?;
            }
            let code =
                queries::create_social_code(pool, &authorization.code_challenge, &identity).await?;
            Ok(redirect_to_app(app_uri, "code", &code))
        }
        Err(error) => Ok(report_provider_error(app_uri, provider, &error)),
    }
}

/// Logs `error` for the operator and tells the app only that the provider failed.
pub fn report_provider_error(
    app_uri: Url,
    provider: SocialProvider,
    error: &anyhow::Error,
) -> HttpResponse {
    tracing::warn!(
        provider = provider.as_str(),
        "social sign-in failed: {error:#}"
    );
    redirect_to_app(app_uri, "error", "provider_error")
}

pub fn build_redirect(url: &Url) -> HttpResponse {
    HttpResponse::SeeOther()
        .insert_header((LOCATION, url.as_str()))
        .finish()
}

fn redirect_to_app(mut app_uri: Url, parameter: &str, value: &str) -> HttpResponse {
    app_uri.query_pairs_mut().append_pair(parameter, value);
    build_redirect(&app_uri)
}

use actix_web::web::{Data, Form, Path};
use actix_web::{HttpResponse, get, post};
use anyhow::Context;

use super::callback::{build_redirect, complete_authorization, report_provider_error};
use super::models::{PendingLink, ProviderPath, SocialCallback, SocialCodeExchange, StartQuery};
use super::{SocialSettings, queries};
use crate::auth::errors::SOCIAL_CODE_INVALID;
use crate::auth::identities::{create_link_token, find_or_create_social_user};
use crate::auth::sessions::{SignIn, create_session};
use crate::error::{ApiResult, ErrorBody};
use crate::http::{ClientIp, Json, Query};
use crate::language::Language;
use crate::state::AppState;

/// Redirects the browser to the provider's sign-in page.
#[utoipa::path(security(()), params(ProviderPath, StartQuery), responses((status = SEE_OTHER)))]
#[get("/auth/social/{provider}/start")]
pub async fn start_social_sign_in(
    state: Data<AppState>,
    settings: Data<SocialSettings>,
    ClientIp(client_ip): ClientIp,
    path: Path<ProviderPath>,
    Query(query): Query<StartQuery>,
) -> ApiResult<HttpResponse> {
    let client = settings.get_client(path.provider)?;
    let app_uri = settings.parse_redirect_uri(&query.redirect_uri)?;
    settings.start_limiter.check(&client_ip)?;
    let secrets =
        queries::create_authorization(&state.pool, path.provider, &query.code_challenge, &app_uri)
            .await?;
    match client
        .build_authorization_url(&secrets.state, &secrets.nonce)
        .await
    {
        Ok(authorization_url) => Ok(build_redirect(&authorization_url)),
        Err(error) => Ok(report_provider_error(app_uri, path.provider, &error)),
    }
}

/// Receives the provider's response in the query string, and redirects the browser to the app.
#[utoipa::path(
    security(()),
    params(ProviderPath, SocialCallback),
    responses(
        (status = SEE_OTHER),
        (status = BAD_REQUEST, content((String = "text/html"), (ErrorBody = "application/json"))),
    ),
)]
#[get("/auth/social/{provider}/callback")]
pub async fn receive_social_redirect(
    state: Data<AppState>,
    settings: Data<SocialSettings>,
    path: Path<ProviderPath>,
    language: Language,
    Query(callback): Query<SocialCallback>,
) -> ApiResult<HttpResponse> {
    let client = settings.get_client(path.provider)?;
    complete_authorization(&state.pool, client, callback, language).await
}

/// Receives Apple's `form_post` response, and redirects the browser to the app.
#[utoipa::path(
    security(()),
    params(ProviderPath),
    responses(
        (status = SEE_OTHER),
        (status = BAD_REQUEST, content((String = "text/html"), (ErrorBody = "application/json"))),
    ),
)]
#[post("/auth/social/{provider}/callback")]
pub async fn receive_social_form_post(
    state: Data<AppState>,
    settings: Data<SocialSettings>,
    path: Path<ProviderPath>,
    language: Language,
    Form(callback): Form<SocialCallback>,
) -> ApiResult<HttpResponse> {
    let client = settings.get_client(path.provider)?;
    complete_authorization(&state.pool, client, callback, language).await
}

/// Exchanges the single-use code of a social sign-in for a session.
#[utoipa::path(
    security(()),
    responses((status = OK, body = SignIn), (status = ACCEPTED, body = PendingLink)),
)]
#[post("/auth/social")]
pub async fn exchange_social_code(
    state: Data<AppState>,
    language: Language,
    Json(request): Json<SocialCodeExchange>,
) -> ApiResult<HttpResponse> {
    let identity = queries::redeem_social_code(&state.pool, &request.code, &request.code_verifier)
        .await?
        .ok_or(SOCIAL_CODE_INVALID)?;
    let mut transaction = state.pool.begin().await?;
    let secret = &state.config.session_secret;
    let user_id = find_or_create_social_user(&mut transaction, secret, &identity, language).await?;
    let response = match user_id {
        Some(user_id) => {
            let sign_in = create_session(&mut transaction, &state.sessions, user_id).await?;
            HttpResponse::Ok().json(sign_in)
        }
        None => HttpResponse::Accepted().json(PendingLink {
            link_token: create_link_token(&mut transaction, &identity).await?,
            email: identity
                .email
                .context("the conflicting identity has no email")?,
        }),
    };
    transaction.commit().await?;
    Ok(response)
}

use actix_web::post;
use actix_web::web::Data;

use super::models::{CodeDelivery, CodeRequest, CodeVerification};
use super::{CodePurpose, SignInCodes, queries};
use crate::auth::identities;
use crate::auth::sessions::{SignIn, create_session};
use crate::error::ApiResult;
use crate::http::{ClientIp, Json};
use crate::language::Language;
use crate::state::AppState;

/// Emails a one-time code. The response is the same for known and unknown addresses.
#[utoipa::path(security(()), responses((status = OK, body = CodeDelivery)))]
#[post("/auth/code")]
pub async fn request_code(
    state: Data<AppState>,
    codes: Data<SignInCodes>,
    ClientIp(client_ip): ClientIp,
    language: Language,
    Json(request): Json<CodeRequest>,
) -> ApiResult<Json<CodeDelivery>> {
    let delivery = codes
        .send_code(
            &state,
            &request.email,
            CodePurpose::SignIn,
            client_ip,
            language,
        )
        .await?;
    Ok(Json(delivery))
}

/// Exchanges a one-time code for a session, and creates the user at their first sign-in.
#[utoipa::path(security(()), responses((status = OK, body = SignIn)))]
#[post("/auth/verify")]
pub async fn verify_code(
    state: Data<AppState>,
    codes: Data<SignInCodes>,
    language: Language,
    Json(verification): Json<CodeVerification>,
) -> ApiResult<Json<SignIn>> {
    let email = &verification.email;
    let code_id = codes
        .check_code(&state.pool, email, verification.code)
        .await?;
    let mut transaction = state.pool.begin().await?;
    queries::mark_code_used(&mut transaction, code_id).await?;
    let user_id = identities::find_or_create_email_user(
        &mut transaction,
        &state.config.session_secret,
        email,
        language,
    )
    .await?;
    if let Some(link_token) = &verification.link_token {
        identities::redeem_link_token(&mut transaction, link_token, user_id).await?;
    }
    let sign_in = create_session(&mut transaction, &state.sessions, user_id).await?;
    transaction.commit().await?;
    Ok(Json(sign_in))
}

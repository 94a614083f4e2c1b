use actix_web::web::{Data, Form};
use actix_web::{HttpResponse, delete, get, post};

use super::identity::delete_user;
use super::page::{DeletionForm, PageStep};
use crate::auth::SignInCodes;
use crate::error::ApiResult;
use crate::http::{ClientIp, NoContent, Query};
use crate::language::Language;
use crate::legal::LanguageQuery;
use crate::session::Session;
use crate::state::AppState;

/// Deletes the caller's account, also during a suspension.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/me")]
pub async fn delete_account(session: Session, state: Data<AppState>) -> ApiResult<NoContent> {
    delete_user(&state, state.pool.begin().await?, session.user_id).await?;
    Ok(NoContent)
}

/// Shows the web page on which an account is deleted with an email code.
#[utoipa::path(
    security(()),
    params(LanguageQuery),
    responses((status = OK, body = String, content_type = "text/html")),
)]
#[get("/account-deletion")]
pub async fn get_deletion_page(
    header_language: Language,
    Query(query): Query<LanguageQuery>,
) -> ApiResult<HttpResponse> {
    let language = query.language.unwrap_or(header_language);
    DeletionForm::default().render_outcome(&Ok(PageStep::EnterEmail), language)
}

/// Emails a code, or deletes the account when the form has the code. Returns the next page.
#[utoipa::path(
    security(()),
    params(LanguageQuery),
    responses((status = OK, body = String, content_type = "text/html")),
)]
#[post("/account-deletion")]
pub async fn submit_deletion_form(
    state: Data<AppState>,
    codes: Data<SignInCodes>,
    ClientIp(client_ip): ClientIp,
    header_language: Language,
    Query(query): Query<LanguageQuery>,
    Form(form): Form<DeletionForm>,
) -> ApiResult<HttpResponse> {
    let language = query.language.unwrap_or(header_language);
    let outcome = form.submit_step(&state, &codes, client_ip, language).await;
    form.render_outcome(&outcome, language)
}

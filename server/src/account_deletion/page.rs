//! The web page on which a user without the app deletes their account with an email code.

use std::net::IpAddr;

use actix_web::HttpResponse;
use askama::Template;
use serde::Deserialize;
use utoipa::ToSchema;

use super::identity::{delete_user, find_user_id};
use crate::accounts::email::Email;
use crate::auth::{CodePurpose, SignInCodes, mark_code_used};
use crate::error::{ApiResult, StatusCode};
use crate::http::render_page;
use crate::language::Language;
use crate::state::AppState;

/// The fields are plain strings, so that the page can show an invalid value again.
#[derive(Default, Deserialize, ToSchema)]
pub struct DeletionForm {
    email: String,
    /// Absent to request a code.
    code: Option<String>,
}

#[derive(Clone, Copy)]
pub enum PageStep {
    EnterEmail,
    EnterCode,
    Deleted,
    NoAccount,
}

#[derive(Template)]
#[template(path = "account_deletion/deletion.html")]
struct DeletionPage<'a> {
    language: Language,
    step: PageStep,
    email: &'a str,
    error: Option<&'a str>,
}

impl DeletionForm {
    /// Sends a code, or checks one and deletes the account. Returns the next step. Only a correct
    /// code discloses whether the address has an account.
    pub async fn submit_step(
        &self,
        state: &AppState,
        codes: &SignInCodes,
        client_ip: IpAddr,
        language: Language,
    ) -> ApiResult<PageStep> {
        let email = Email::try_from(self.email.clone())?;
        let Some(code) = &self.code else {
            codes
                .send_code(
                    state,
                    &email,
                    CodePurpose::AccountDeletion,
                    client_ip,
                    language,
                )
                .await?;
            return Ok(PageStep::EnterCode);
        };
        let code_id = codes
            .check_code(&state.pool, &email, code.clone().try_into()?)
            .await?;
        let mut transaction = state.pool.begin().await?;
        mark_code_used(&mut transaction, code_id).await?;
        let Some(user_id) = find_user_id(&mut transaction, email.as_str()).await? else {
            transaction.commit().await?;
            return Ok(PageStep::NoAccount);
        };
        delete_user(state, transaction, user_id).await?;
        Ok(PageStep::Deleted)
    }

    /// Renders the step of `outcome`, or this form's own step with the error.
    pub fn render_outcome(
        &self,
        outcome: &ApiResult<PageStep>,
        language: Language,
    ) -> ApiResult<HttpResponse> {
        let step = match (outcome, &self.code) {
            (Ok(step), _) => *step,
            (Err(_), Some(_)) => PageStep::EnterCode,
            (Err(_), None) => PageStep::EnterEmail,
        };
        let error = outcome.as_ref().err();
        if let Some(error) = error.filter(|error| error.status.is_server_error()) {
            tracing::error!(%error, "the account deletion form failed");
        }
        let page = DeletionPage {
            language,
            step,
            email: &self.email,
            error: error.map(|error| error.message.get(language)),
        };
        render_page(error.map_or(StatusCode::OK, |error| error.status), &page)
    }
}

//! Actix polls a handler's extractors concurrently, in parameter order. The middleware reads the
//! session beforehand, so these extractors are ready at once: as the first parameter, they refuse
//! a request before its path, query or body is parsed.

use std::future::{Ready, ready};

use actix_web::body::BoxBody;
use actix_web::dev::{Payload, ServiceRequest, ServiceResponse};
use actix_web::http::header::AUTHORIZATION;
use actix_web::middleware::Next;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use uuid::Uuid;

use super::errors::{ROLE_REQUIRED, UNAUTHENTICATED};
use super::{Admin, BrandManager, Editor, Member, Moderator, Role, Session};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Stores the request's session, or the reason to refuse it. A public route reads neither.
pub async fn authenticate_request(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    let session = load_session(&state, request.request()).await;
    request.extensions_mut().insert(session);
    next.call(request).await
}

async fn load_session(state: &AppState, request: &HttpRequest) -> ApiResult<Session> {
    let token = get_bearer_token(request).ok_or(UNAUTHENTICATED)?;
    let session = state.sessions.authenticate(token).await?;
    if !request.method().is_safe() {
        state.write_limiter.check(&session.user_id)?;
    }
    Ok(session)
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let header = request.headers().get(AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = header.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then(|| token.trim())
}

fn extract_session(request: &HttpRequest) -> ApiResult<Session> {
    let session = request.extensions().get::<ApiResult<Session>>().cloned();
    session.ok_or(UNAUTHENTICATED)?
}

fn extract_member(request: &HttpRequest) -> ApiResult<Member> {
    extract_session(request)?.into_member()
}

fn extract_brand_manager(request: &HttpRequest) -> ApiResult<BrandManager> {
    let member = extract_member(request)?;
    Ok(BrandManager {
        id: member.id,
        brand_id: member.brand_id.ok_or(ROLE_REQUIRED)?,
    })
}

fn extract_staff_id(request: &HttpRequest, role: Role) -> ApiResult<Uuid> {
    let member = extract_member(request)?;
    member.require_role(role)?;
    Ok(member.id)
}

fn extract_editor(request: &HttpRequest) -> ApiResult<Editor> {
    extract_staff_id(request, Role::Editor).map(|id| Editor { id })
}

fn extract_moderator(request: &HttpRequest) -> ApiResult<Moderator> {
    extract_staff_id(request, Role::Moderator).map(|id| Moderator { id })
}

fn extract_admin(request: &HttpRequest) -> ApiResult<Admin> {
    extract_staff_id(request, Role::Admin).map(|id| Admin { id })
}

macro_rules! implement_extractor {
    ($caller:ty, $extract:ident) => {
        impl FromRequest for $caller {
            type Error = ApiError;
            type Future = Ready<ApiResult<Self>>;

            fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
                ready($extract(request))
            }
        }
    };
}

implement_extractor!(Session, extract_session);
implement_extractor!(Member, extract_member);
implement_extractor!(BrandManager, extract_brand_manager);
implement_extractor!(Editor, extract_editor);
implement_extractor!(Moderator, extract_moderator);
implement_extractor!(Admin, extract_admin);

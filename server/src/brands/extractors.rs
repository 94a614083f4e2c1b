use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::session::{Member, Role};

/// An admin, or a manager of the brand that the path's `{id}` names.
pub struct BrandEditor {
    pub id: Uuid,
}

impl FromRequest for BrandEditor {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(extract_brand_editor(request))
    }
}

fn extract_brand_editor(request: &HttpRequest) -> ApiResult<BrandEditor> {
    let member = Member::extract(request).into_inner()?;
    let brand_id = request.match_info().query("id").parse();
    if !brand_id.is_ok_and(|id| member.brand_id == Some(id)) {
        member.require_role(Role::Admin)?;
    }
    Ok(BrandEditor { id: member.id })
}

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::errors::MANAGER_NEEDS_BRAND;
use crate::brands::BrandSummary;
use crate::error::ApiResult;
use crate::media::Image;
use crate::session::Role;
use crate::validation::List;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserWithRoles {
    pub id: Uuid,
    pub nickname: String,
    #[schema(value_type = Option<Image>)]
    pub avatar: Option<Json<Image>>,
    pub roles: Vec<Role>,
    #[schema(value_type = Option<BrandSummary>)]
    pub brand: Option<Json<BrandSummary>>,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoleAssignment {
    /// Replaces all roles of the user.
    pub roles: List<Role, 0, 4>,
    /// Required with `brand_manager`, and ignored without it.
    brand_id: Option<Uuid>,
}

impl RoleAssignment {
    pub fn get_managed_brand_id(&self) -> ApiResult<Option<Uuid>> {
        match (self.roles.contains(&Role::BrandManager), self.brand_id) {
            (true, None) => Err(MANAGER_NEEDS_BRAND.with_field("brandId")),
            (true, brand_id) => Ok(brand_id),
            (false, _) => Ok(None),
        }
    }
}

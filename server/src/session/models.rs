use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::errors::{ACCOUNT_SUSPENDED, REGISTRATION_REQUIRED, ROLE_REQUIRED};
use crate::error::ApiResult;

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    clap::ValueEnum,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_role", rename_all = "snake_case")]
#[value(rename_all = "snake_case")]
pub enum Role {
    BrandManager,
    Editor,
    Moderator,
    Admin,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_status", rename_all = "snake_case")]
pub enum UserStatus {
    Active,
    Suspended,
}

/// Any signed-in user, unregistered and suspended ones included.
#[derive(Clone, Debug)]
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
    pub roles: Vec<Role>,
    pub brand_id: Option<Uuid>,
    pub status: UserStatus,
    pub is_registered: bool,
    pub token_expires_at: DateTime<Utc>,
}

/// A registered, active user.
#[derive(Clone, Debug)]
pub struct Member {
    pub id: Uuid,
    pub session_id: Uuid,
    pub roles: Vec<Role>,
    /// The brand that the member manages; `None` without the `brand_manager` role.
    pub brand_id: Option<Uuid>,
}

#[derive(Clone, Copy, Debug)]
pub struct BrandManager {
    pub id: Uuid,
    pub brand_id: Uuid,
}

#[derive(Clone, Copy, Debug)]
pub struct Editor {
    pub id: Uuid,
}

#[derive(Clone, Copy, Debug)]
pub struct Moderator {
    pub id: Uuid,
}

/// The `admin` role implies no other role.
#[derive(Clone, Copy, Debug)]
pub struct Admin {
    pub id: Uuid,
}

impl Session {
    /// Refuses a suspended user.
    pub fn require_active(&self) -> ApiResult<()> {
        match self.status {
            UserStatus::Active => Ok(()),
            UserStatus::Suspended => Err(ACCOUNT_SUSPENDED),
        }
    }

    /// Refuses a suspended or unregistered user.
    pub fn into_member(self) -> ApiResult<Member> {
        self.require_active()?;
        if !self.is_registered {
            return Err(REGISTRATION_REQUIRED);
        }
        let is_manager = self.roles.contains(&Role::BrandManager);
        Ok(Member {
            id: self.user_id,
            session_id: self.id,
            roles: self.roles,
            brand_id: self.brand_id.filter(|_| is_manager),
        })
    }
}

impl Member {
    pub fn has_role(&self, role: Role) -> bool {
        self.roles.contains(&role)
    }

    pub fn require_role(&self, role: Role) -> ApiResult<()> {
        self.has_role(role).then_some(()).ok_or(ROLE_REQUIRED)
    }
}

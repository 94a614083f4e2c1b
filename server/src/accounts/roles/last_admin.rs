//! Keeps at least one active admin.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::accounts::errors::LAST_ADMIN;
use crate::database::acquire_advisory_lock;
use crate::error::ApiResult;

/// Without this lock, two concurrent removals would each count the other user as an admin.
pub async fn lock_roles(connection: &mut PgConnection) -> sqlx::Result<()> {
    acquire_advisory_lock(connection, "user_roles").await
}

/// Returns `LAST_ADMIN` when `user_id` is the only active admin. Call [`lock_roles`] first.
pub async fn require_other_admin(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let admin_ids = sqlx::query_scalar!(
        "SELECT id FROM users
         WHERE roles <> '{}' AND 'admin' = ANY (roles) AND status = 'active'
             AND registered_at IS NOT NULL AND deleted_at IS NULL
         LIMIT 2",
    )
    .fetch_all(connection)
    .await?;
    (admin_ids != [user_id]).then_some(()).ok_or(LAST_ADMIN)
}

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::RoleGrant;
use super::models::{RoleAssignment, UserWithRoles};
use crate::accounts::errors::MANAGER_NEEDS_BRAND;
use crate::error::{ApiResult, MapConstraint, NOT_FOUND};
use crate::pagination::Cursor;
use crate::search;

pub async fn list_users(
    pool: &PgPool,
    viewer_id: Uuid,
    search_query: Option<&str>,
    cursor: Cursor,
) -> sqlx::Result<Vec<UserWithRoles>> {
    let mut transaction = search::begin_search(pool).await?;
    sqlx::query_as!(
        UserWithRoles,
        r#"SELECT id, nickname AS "nickname!", describe_image(avatar_image_id) AS "avatar: _",
                  roles AS "roles: _", describe_brand(brand_id) AS "brand: _", created_at
           FROM users
           WHERE matches_search(search_text, search_grams, $2) AND (created_at, id) < ($3, $4)
               -- The status check spares a run of suspended accounts one function call each.
               AND status = 'active' AND can_view_user($1, id)
           ORDER BY created_at DESC, id DESC LIMIT 21"#,
        viewer_id,
        search_query,
        cursor.key,
        cursor.id,
    )
    .fetch_all(&mut *transaction)
    .await
}

/// Includes suspended, hidden and blocked staff, whose roles an admin must be able to revoke.
pub async fn list_staff(pool: &PgPool, cursor: Cursor) -> sqlx::Result<Vec<UserWithRoles>> {
    sqlx::query_as!(
        UserWithRoles,
        r#"SELECT id, nickname AS "nickname!", describe_image(avatar_image_id) AS "avatar: _",
                  roles AS "roles: _", describe_brand(brand_id) AS "brand: _", created_at
           FROM users
           WHERE roles <> '{}' AND registered_at IS NOT NULL AND deleted_at IS NULL
               AND (created_at, id) < ($1, $2)
           ORDER BY created_at DESC, id DESC LIMIT 21"#,
        cursor.key,
        cursor.id,
    )
    .fetch_all(pool)
    .await
}

pub async fn set_roles(
    connection: &mut PgConnection,
    user_id: Uuid,
    assignment: &RoleAssignment,
) -> ApiResult<UserWithRoles> {
    sqlx::query_as!(
        UserWithRoles,
        r#"UPDATE users
           SET roles = ARRAY(SELECT DISTINCT unnest($2::user_role[]) ORDER BY 1), brand_id = $3
           WHERE id = $1 AND registered_at IS NOT NULL AND deleted_at IS NULL
           RETURNING id, nickname AS "nickname!", describe_image(avatar_image_id) AS "avatar: _",
                     roles AS "roles: _", describe_brand(brand_id) AS "brand: _", created_at"#,
        user_id,
        assignment.roles.as_slice() as _,
        assignment.get_managed_brand_id()?,
    )
    .fetch_optional(connection)
    .await
    .map_constraint(
        "users_brand_id_fkey",
        MANAGER_NEEDS_BRAND.with_field("brandId"),
    )?
    .ok_or(NOT_FOUND)
}

/// Returns false when no user has `grant.email`.
pub async fn add_role(connection: &mut PgConnection, grant: &RoleGrant) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE users
         SET roles = ARRAY(SELECT DISTINCT unnest(roles || $2::user_role) ORDER BY 1),
             brand_id = coalesce($3, brand_id)
         WHERE email = $1",
        grant.email.as_str(),
        grant.role as _,
        grant.brand_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

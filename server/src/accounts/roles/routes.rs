use actix_web::web::{Data, Path};
use actix_web::{get, put};
use uuid::Uuid;

use super::last_admin::{lock_roles, require_other_admin};
use super::models::{RoleAssignment, UserWithRoles};
use super::queries;
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::pagination::{Page, PageQuery};
use crate::search::SearchQuery;
use crate::session::{Admin, Role};
use crate::state::AppState;

/// Searches users by nickname, newest first.
#[utoipa::path(
    params(SearchQuery, PageQuery),
    responses((status = OK, body = Page<UserWithRoles>)),
)]
#[get("/admin/users")]
pub async fn list_users(
    admin: Admin,
    state: Data<AppState>,
    Query(search): Query<SearchQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<UserWithRoles>>> {
    let cursor = page.decode_descending()?;
    let users = queries::list_users(&state.pool, admin.id, search.as_deref(), cursor).await?;
    Ok(Json(Page::from_rows(users, |user| {
        (user.created_at, user.id)
    })))
}

/// Lists the users who have a role, newest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<UserWithRoles>)))]
#[get("/admin/staff")]
pub async fn list_staff(
    _admin: Admin,
    state: Data<AppState>,
    page: PageQuery,
) -> ApiResult<Json<Page<UserWithRoles>>> {
    let users = queries::list_staff(&state.pool, page.decode_descending()?).await?;
    Ok(Json(Page::from_rows(users, |user| {
        (user.created_at, user.id)
    })))
}

/// Replaces a user's roles. A change that would leave no active admin is refused.
#[utoipa::path(responses((status = OK, body = UserWithRoles)))]
#[put("/users/{id}/roles")]
pub async fn set_user_roles(
    _admin: Admin,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(assignment): Json<RoleAssignment>,
) -> ApiResult<Json<UserWithRoles>> {
    let mut transaction = state.pool.begin().await?;
    lock_roles(&mut transaction).await?;
    if !assignment.roles.contains(&Role::Admin) {
        require_other_admin(&mut transaction, *id).await?;
    }
    let user = queries::set_roles(&mut transaction, *id, &assignment).await?;
    transaction.commit().await?;
    Ok(Json(user))
}

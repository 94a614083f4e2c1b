use actix_web::web::{Data, Path};
use actix_web::{delete, get, patch, post, put};
use uuid::Uuid;

use super::models::{Category, CategoryChanges, CategoryOrder, NewCategory};
use super::queries;
use crate::error::ApiResult;
use crate::http::{Created, Json, NoContent};
use crate::idempotency::IdempotencyKey;
use crate::pagination::Page;
use crate::session::{Admin, Member};
use crate::state::AppState;

/// Lists every category in display order, in one page.
#[utoipa::path(responses((status = OK, body = Page<Category>)))]
#[get("/categories")]
pub async fn list_categories(
    _member: Member,
    state: Data<AppState>,
) -> ApiResult<Json<Page<Category>>> {
    Ok(Json(queries::list_categories(&state.pool).await?))
}

/// Appends a category. For admins.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = Category)))]
#[post("/categories")]
pub async fn create_category(
    admin: Admin,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(category): Json<NewCategory>,
) -> ApiResult<Created<Category>> {
    let id = key
        .create_once(&state.pool, admin.id, async |connection, id| {
            queries::insert_category(connection, id, &category).await
        })
        .await?;
    Ok(Created(queries::get_category(&state.pool, id).await?))
}

/// Sets the display order of the categories. For admins.
#[utoipa::path(responses((status = OK, body = Page<Category>)))]
#[put("/categories/order")]
pub async fn reorder_categories(
    _admin: Admin,
    state: Data<AppState>,
    Json(order): Json<CategoryOrder>,
) -> ApiResult<Json<Page<Category>>> {
    queries::reorder_categories(&state.pool, &order.category_ids).await?;
    Ok(Json(queries::list_categories(&state.pool).await?))
}

/// Edits a category's names or sizes. For admins.
#[utoipa::path(responses((status = OK, body = Category)))]
#[patch("/categories/{id}")]
pub async fn update_category(
    _admin: Admin,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(changes): Json<CategoryChanges>,
) -> ApiResult<Json<Category>> {
    queries::update_category(&state.pool, *id, &changes)
        .await
        .map(Json)
}

/// Deletes a category that nothing refers to. For admins.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/categories/{id}")]
pub async fn delete_category(
    _admin: Admin,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    queries::delete_category(&state.pool, *id).await?;
    Ok(NoContent)
}

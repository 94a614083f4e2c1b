use actix_web::web::{Data, Path};
use actix_web::{get, patch, post};
use uuid::Uuid;

use super::extractors::BrandEditor;
use super::models::{Brand, BrandCard, BrandChanges, BrandFilter, BrandPreview, NewBrand};
use super::{editing, queries};
use crate::error::ApiResult;
use crate::http::{Created, Json, Query};
use crate::idempotency::IdempotencyKey;
use crate::pagination::{Page, PageQuery};
use crate::search::SearchQuery;
use crate::session::{Admin, Member};
use crate::state::AppState;
use crate::visibility::{TargetType, require_visible};

/// Lists or searches brands and creators, most followed first.
#[utoipa::path(
    params(BrandFilter, SearchQuery, PageQuery),
    responses((status = OK, body = Page<BrandPreview>)),
)]
#[get("/brands")]
pub async fn list_brands(
    member: Member,
    state: Data<AppState>,
    Query(filter): Query<BrandFilter>,
    Query(search): Query<SearchQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<BrandPreview>>> {
    let brands = queries::list_brands(
        &state.pool,
        member.id,
        filter.kind,
        search.as_deref(),
        &page,
    )
    .await?;
    Ok(Json(brands))
}

/// Creates a brand or creator. For admins.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = Brand)))]
#[post("/brands")]
pub async fn create_brand(
    admin: Admin,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(brand): Json<NewBrand>,
) -> ApiResult<Created<Brand>> {
    let id = key
        .create_once(&state.pool, admin.id, async |connection, id| {
            editing::insert_brand(connection, admin.id, id, &brand).await
        })
        .await?;
    let brand = queries::get_brand(&state.pool, admin.id, id).await?;
    Ok(Created(brand))
}

/// Returns a brand's profile.
#[utoipa::path(responses((status = OK, body = Brand)))]
#[get("/brands/{id}")]
pub async fn get_brand(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Brand>> {
    Ok(Json(queries::get_brand(&state.pool, member.id, *id).await?))
}

/// Edits a brand's profile. For admins and that brand's managers.
#[utoipa::path(responses((status = OK, body = Brand)))]
#[patch("/brands/{id}")]
pub async fn update_brand(
    editor: BrandEditor,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(changes): Json<BrandChanges>,
) -> ApiResult<Json<Brand>> {
    let mut transaction = state.pool.begin().await?;
    editing::update_brand(&mut transaction, editor.id, *id, &changes).await?;
    transaction.commit().await?;
    Ok(Json(queries::get_brand(&state.pool, editor.id, *id).await?))
}

/// Lists the brands and creators that a user follows, most recently followed first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<BrandCard>)))]
#[get("/users/{id}/followed-brands")]
pub async fn list_followed_brands(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<BrandCard>>> {
    require_visible(&state.pool, member.id, TargetType::User, *id).await?;
    let brands = queries::list_followed_brands(&state.pool, member.id, *id, &page).await?;
    Ok(Json(brands))
}

use actix_web::web::{Data, Path};
use actix_web::{delete, get, patch, post};
use uuid::Uuid;

use super::models::{
    CollabChanges, CollabPublication, ManagedCollab, ManagedCollabFilter, NewCollab,
};
use super::{editing, publishing, queries};
use crate::collabs::models::Collab;
use crate::collabs::queries::get_collab;
use crate::error::ApiResult;
use crate::http::{Created, Json, NoContent, Query};
use crate::idempotency::IdempotencyKey;
use crate::pagination::{Page, PageQuery};
use crate::session::BrandManager;
use crate::state::AppState;

/// Lists the collabs of the manager's brand in every status, most recently created first.
#[utoipa::path(
    params(ManagedCollabFilter, PageQuery),
    responses((status = OK, body = Page<ManagedCollab>)),
)]
#[get("/studio/collabs")]
pub async fn list_managed_collabs(
    manager: BrandManager,
    state: Data<AppState>,
    Query(filter): Query<ManagedCollabFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<ManagedCollab>>> {
    queries::list_managed_collabs(&state.pool, manager.brand_id, filter.status, &page)
        .await
        .map(Json)
}

/// Creates a draft that the manager's brand owns, and notifies the other partners' managers.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = Collab)))]
#[post("/collabs")]
pub async fn create_collab(
    manager: BrandManager,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(collab): Json<NewCollab>,
) -> ApiResult<Created<Collab>> {
    let id = key
        .create_once(&state.pool, manager.id, async |connection, id| {
            editing::insert_draft(connection, manager, id, &collab).await
        })
        .await?;
    Ok(Created(get_collab(&state.pool, manager.id, id).await?))
}

/// Edits a collab. For the managers of the brand that owns it.
#[utoipa::path(responses((status = OK, body = Collab)))]
#[patch("/collabs/{id}")]
pub async fn update_collab(
    manager: BrandManager,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(changes): Json<CollabChanges>,
) -> ApiResult<Json<Collab>> {
    let mut transaction = state.pool.begin().await?;
    editing::update_collab(&mut transaction, manager, *id, &changes).await?;
    transaction.commit().await?;
    Ok(Json(get_collab(&state.pool, manager.id, *id).await?))
}

/// Deletes a draft. For the managers of the brand that owns it.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/collabs/{id}")]
pub async fn delete_collab(
    manager: BrandManager,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    editing::delete_draft(&mut transaction, manager, *id).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Publishes a collab now or at `publishAt`. Only its first publication notifies followers.
#[utoipa::path(responses((status = OK, body = Collab)))]
#[post("/collabs/{id}/publish")]
pub async fn publish_collab(
    manager: BrandManager,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(publication): Json<CollabPublication>,
) -> ApiResult<Json<Collab>> {
    let publish_at = publication.publish_at.map(|time| time.get());
    let mut transaction = state.pool.begin().await?;
    publishing::publish_collab(&mut transaction, manager, *id, publish_at).await?;
    transaction.commit().await?;
    Ok(Json(get_collab(&state.pool, manager.id, *id).await?))
}

/// Hides a collab from members, or cancels its schedule, and stops its notifications.
#[utoipa::path(responses((status = OK, body = Collab)))]
#[post("/collabs/{id}/unpublish")]
pub async fn unpublish_collab(
    manager: BrandManager,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Collab>> {
    let mut transaction = state.pool.begin().await?;
    publishing::unpublish_collab(&mut transaction, manager, *id).await?;
    transaction.commit().await?;
    Ok(Json(get_collab(&state.pool, manager.id, *id).await?))
}

/// Removes the manager's brand, permanently, from a collab that another brand owns.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[post("/collabs/{id}/detach")]
pub async fn detach_collab_partner(
    manager: BrandManager,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    publishing::detach_partner(&mut transaction, manager, *id).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

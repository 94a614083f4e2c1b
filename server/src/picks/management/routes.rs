use actix_web::web::{Data, Path};
use actix_web::{delete, get, patch, post, put};
use uuid::Uuid;

use super::models::{ManagedPicksSection, NewPicksSection, PicksSectionChanges, PicksSectionOrder};
use super::{editing, queries};
use crate::error::ApiResult;
use crate::http::{Created, Json, NoContent};
use crate::idempotency::IdempotencyKey;
use crate::pagination::Page;
use crate::session::Editor;
use crate::state::AppState;

/// Lists every section in display order, as one page.
#[utoipa::path(responses((status = OK, body = Page<ManagedPicksSection>)))]
#[get("/studio/picks/sections")]
pub async fn list_managed_picks_sections(
    _editor: Editor,
    state: Data<AppState>,
) -> ApiResult<Json<Page<ManagedPicksSection>>> {
    let sections = queries::list_sections(&state.pool, None).await?;
    Ok(Json(Page::from_all(sections)))
}

/// Returns a section with every item and its status.
#[utoipa::path(responses((status = OK, body = ManagedPicksSection)))]
#[get("/studio/picks/sections/{id}")]
pub async fn get_managed_picks_section(
    _editor: Editor,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<ManagedPicksSection>> {
    queries::get_section(&state.pool, *id).await.map(Json)
}

/// Creates a section: a banner section at the top of Picks, any other at the bottom.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = ManagedPicksSection)))]
#[post("/picks/sections")]
pub async fn create_picks_section(
    editor: Editor,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(section): Json<NewPicksSection>,
) -> ApiResult<Created<ManagedPicksSection>> {
    let id = key
        .create_once(&state.pool, editor.id, async |connection, id| {
            editing::insert_section(connection, editor, id, &section).await
        })
        .await?;
    Ok(Created(queries::get_section(&state.pool, id).await?))
}

/// Sets the order of the sections.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[put("/picks/sections/order")]
pub async fn reorder_picks_sections(
    _editor: Editor,
    state: Data<AppState>,
    Json(order): Json<PicksSectionOrder>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    editing::reorder_sections(&mut transaction, &order.section_ids).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Edits a section. `items` replaces all of its items.
#[utoipa::path(responses((status = OK, body = ManagedPicksSection)))]
#[patch("/picks/sections/{id}")]
pub async fn update_picks_section(
    editor: Editor,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(changes): Json<PicksSectionChanges>,
) -> ApiResult<Json<ManagedPicksSection>> {
    let mut transaction = state.pool.begin().await?;
    editing::update_section(&mut transaction, editor, *id, &changes).await?;
    let section = queries::get_section(&mut *transaction, *id).await?;
    transaction.commit().await?;
    Ok(Json(section))
}

/// Deletes a section and its items.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/picks/sections/{id}")]
pub async fn delete_picks_section(
    _editor: Editor,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    editing::delete_section(&mut transaction, *id).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

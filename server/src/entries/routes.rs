use actix_web::web::{Data, Path};
use actix_web::{delete, get, post};
use uuid::Uuid;

use super::models::{Entry, EntryWithEvent, NewEntry};
use super::queries;
use super::writer::{EntryRequest, EntryWriter};
use crate::error::ApiResult;
use crate::http::{CreatedOrExisting, Json, NoContent};
use crate::pagination::{Page, PageQuery};
use crate::session::Member;
use crate::state::AppState;
use crate::validation::Text;

/// Enters an open event. A repeat returns the same entry with 200, even after the close.
#[utoipa::path(responses((status = CREATED, body = Entry), (status = OK, body = Entry)))]
#[post("/events/{id}/entries")]
pub async fn create_entry(
    member: Member,
    writer: Data<EntryWriter>,
    id: Path<Uuid>,
    Json(new_entry): Json<NewEntry>,
) -> ApiResult<CreatedOrExisting<Entry>> {
    let request = EntryRequest {
        event_id: *id,
        user_id: member.id,
        size: new_entry.size.map(Text::into_string),
    };
    let written = writer.write_entry(request).await?;
    Ok(CreatedOrExisting {
        body: written.entry,
        is_new: written.is_new,
    })
}

/// Withdraws the caller's entry while the event is open.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/events/{id}/entries")]
pub async fn withdraw_entry(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    queries::delete_entry(&state.pool, member.id, *id).await?;
    Ok(NoContent)
}

/// Lists the caller's entries: wins that need action first, then the newest.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<EntryWithEvent>)))]
#[get("/me/entries")]
pub async fn list_my_entries(
    member: Member,
    state: Data<AppState>,
    page: PageQuery,
) -> ApiResult<Json<Page<EntryWithEvent>>> {
    let entries = queries::list_entries(&state.pool, member.id, &page).await?;
    Ok(Json(entries))
}

use actix_web::web::{Data, Path};
use actix_web::{delete, get, patch, post, put};
use uuid::Uuid;

use super::filter::{ListingFilter, SortQuery, StatusQuery};
use super::models::{
    ListablePrize, Listing, ListingCard, ListingChanges, ListingCount, ListingStatusChange,
    NewListing, OwnListingPage,
};
use super::{browsing, editing, prizes, queries, saves, sellers, status};
use crate::error::ApiResult;
use crate::http::{Created, Json, NoContent, Query};
use crate::idempotency::IdempotencyKey;
use crate::pagination::{Page, PageQuery};
use crate::search::SearchQuery;
use crate::session::Member;
use crate::state::AppState;
use crate::visibility::{TargetType, require_visible};

/// Lists or searches listings. The keyword, the filters and the sort all combine.
#[utoipa::path(
    params(SearchQuery, ListingFilter, SortQuery, PageQuery),
    responses((status = OK, body = Page<ListingCard>)),
)]
#[get("/listings")]
pub async fn list_listings(
    member: Member,
    state: Data<AppState>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<ListingFilter>,
    Query(order): Query<SortQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<ListingCard>>> {
    let (search, sort) = (search.as_deref(), order.sort.unwrap_or_default());
    browsing::search_listings(&state.pool, member.id, &filter, search, sort, &page)
        .await
        .map(Json)
}

/// Counts the listings that match, up to 100.
#[utoipa::path(params(SearchQuery, ListingFilter), responses((status = OK, body = ListingCount)))]
#[get("/listings/count")]
pub async fn count_listings(
    member: Member,
    state: Data<AppState>,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<ListingFilter>,
) -> ApiResult<Json<ListingCount>> {
    browsing::count_listings(&state.pool, member.id, &filter, search.as_deref())
        .await
        .map(Json)
}

/// Creates an active listing, and notifies the members whose alerts it matches.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = Listing)))]
#[post("/listings")]
pub async fn create_listing(
    member: Member,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(listing): Json<NewListing>,
) -> ApiResult<Created<Listing>> {
    let id = key
        .create_once(&state.pool, member.id, async |connection, id| {
            editing::insert_listing(connection, member.id, id, &listing).await
        })
        .await?;
    queries::get_listing(&state.pool, member.id, id)
        .await
        .map(Created)
}

/// Returns a listing.
#[utoipa::path(responses((status = OK, body = Listing)))]
#[get("/listings/{id}")]
pub async fn get_listing(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Listing>> {
    queries::get_listing(&state.pool, member.id, *id)
        .await
        .map(Json)
}

/// Edits an active listing of the caller. A lower price notifies the members who saved it.
#[utoipa::path(responses((status = OK, body = Listing)))]
#[patch("/listings/{id}")]
pub async fn update_listing(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(changes): Json<ListingChanges>,
) -> ApiResult<Json<Listing>> {
    let mut transaction = state.pool.begin().await?;
    editing::update_listing(&mut transaction, member.id, *id, &changes).await?;
    transaction.commit().await?;
    queries::get_listing(&state.pool, member.id, *id)
        .await
        .map(Json)
}

/// Deletes a listing of the caller, in any status. Its threads, trade and reviews stay.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/listings/{id}")]
pub async fn delete_listing(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    status::delete_listing(&mut transaction, member.id, *id).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Sets the status of a listing of the caller. `sold` is final and means sold elsewhere.
#[utoipa::path(responses((status = OK, body = Listing)))]
#[put("/listings/{id}/status")]
pub async fn set_listing_status(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(change): Json<ListingStatusChange>,
) -> ApiResult<Json<Listing>> {
    let mut transaction = state.pool.begin().await?;
    status::set_status(&mut transaction, member.id, *id, &change).await?;
    transaction.commit().await?;
    queries::get_listing(&state.pool, member.id, *id)
        .await
        .map(Json)
}

/// Lists the caller's listings that match `q`, newest first, with their number in each status.
#[utoipa::path(
    params(StatusQuery, SearchQuery, PageQuery),
    responses((status = OK, body = OwnListingPage)),
)]
#[get("/me/listings")]
pub async fn list_my_listings(
    member: Member,
    state: Data<AppState>,
    Query(filter): Query<StatusQuery>,
    Query(search): Query<SearchQuery>,
    page: PageQuery,
) -> ApiResult<Json<OwnListingPage>> {
    let cursor = page.decode_descending()?;
    sellers::list_own_listings(
        &state.pool,
        member.id,
        filter.status,
        search.as_deref(),
        cursor,
    )
    .await
    .map(Json)
}

/// Lists a user's listings, newest first.
#[utoipa::path(params(StatusQuery, PageQuery), responses((status = OK, body = Page<ListingCard>)))]
#[get("/users/{id}/listings")]
pub async fn list_user_listings(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    Query(filter): Query<StatusQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<ListingCard>>> {
    let cursor = page.decode_descending()?;
    require_visible(&state.pool, member.id, TargetType::User, *id).await?;
    sellers::list_seller_listings(&state.pool, member.id, *id, filter.status, None, cursor)
        .await
        .map(Json)
}

/// Saves another member's listing, so that a price drop notifies the caller.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[put("/listings/{id}/save")]
pub async fn save_listing(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    saves::insert_save(&state.pool, member.id, *id).await?;
    Ok(NoContent)
}

/// Removes a listing from the caller's saved listings.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/listings/{id}/save")]
pub async fn unsave_listing(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    saves::delete_save(&state.pool, member.id, *id).await?;
    Ok(NoContent)
}

/// Lists the caller's saved listings, most recently saved first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<ListingCard>)))]
#[get("/me/saved-listings")]
pub async fn list_saved_listings(
    member: Member,
    state: Data<AppState>,
    page: PageQuery,
) -> ApiResult<Json<Page<ListingCard>>> {
    saves::list_saved_listings(&state.pool, member.id, page.decode_descending()?)
        .await
        .map(Json)
}

/// Lists the prizes that the caller can mark as "Won on Twofold", most recently received first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<ListablePrize>)))]
#[get("/me/listable-prizes")]
pub async fn list_listable_prizes(
    member: Member,
    state: Data<AppState>,
    page: PageQuery,
) -> ApiResult<Json<Page<ListablePrize>>> {
    prizes::list_listable_prizes(&state.pool, member.id, page.decode_descending()?)
        .await
        .map(Json)
}

use actix_web::get;
use actix_web::web::Data;

use super::completion::search_with_completion;
use super::posts::find_posts;
use super::users::find_users;
use crate::brands::{BrandPreview, list_brands};
use crate::collabs::{CollabCard, CollabFilter, list_collab_cards};
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::listings::{self, ListingCard, ListingFilter, ListingSort};
use crate::pagination::{Page, PageQuery};
use crate::posts::PostCard;
use crate::search::SearchQuery;
use crate::session::Member;
use crate::state::AppState;
use crate::users::models::UserCard;
use crate::visibility::TargetType;

/// Searches collabs by title, category and partner, newest first.
#[utoipa::path(params(SearchQuery, PageQuery), responses((status = OK, body = Page<CollabCard>)))]
#[get("/search/collabs")]
pub async fn search_collabs(
    member: Member,
    state: Data<AppState>,
    Query(search): Query<SearchQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<CollabCard>>> {
    let pool = &state.pool;
    search_with_completion(
        pool,
        member.id,
        TargetType::Collab,
        &search,
        async |query| {
            list_collab_cards(pool, member.id, &CollabFilter::default(), query, &page).await
        },
    )
    .await
}

/// Searches brands and creators by name and alias, most followed first.
#[utoipa::path(params(SearchQuery, PageQuery), responses((status = OK, body = Page<BrandPreview>)))]
#[get("/search/brands")]
pub async fn search_brands(
    member: Member,
    state: Data<AppState>,
    Query(search): Query<SearchQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<BrandPreview>>> {
    let pool = &state.pool;
    search_with_completion(pool, member.id, TargetType::Brand, &search, async |query| {
        list_brands(pool, member.id, None, query, &page).await
    })
    .await
}

/// Searches posts by caption and tagged collab, newest first.
#[utoipa::path(params(SearchQuery, PageQuery), responses((status = OK, body = Page<PostCard>)))]
#[get("/search/posts")]
pub async fn search_posts(
    member: Member,
    state: Data<AppState>,
    Query(search): Query<SearchQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<PostCard>>> {
    let pool = &state.pool;
    search_with_completion(pool, member.id, TargetType::Post, &search, async |query| {
        find_posts(pool, member.id, query, &page).await
    })
    .await
}

/// Searches listings by title, category and collab, newest first.
#[utoipa::path(params(SearchQuery, PageQuery), responses((status = OK, body = Page<ListingCard>)))]
#[get("/search/listings")]
pub async fn search_listings(
    member: Member,
    state: Data<AppState>,
    Query(search): Query<SearchQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<ListingCard>>> {
    let pool = &state.pool;
    search_with_completion(
        pool,
        member.id,
        TargetType::Listing,
        &search,
        async |query| {
            let filter = ListingFilter::default();
            listings::search_listings(pool, member.id, &filter, query, ListingSort::Newest, &page)
                .await
        },
    )
    .await
}

/// Searches members by nickname, closest match first.
#[utoipa::path(params(SearchQuery, PageQuery), responses((status = OK, body = Page<UserCard>)))]
#[get("/search/users")]
pub async fn search_users(
    member: Member,
    state: Data<AppState>,
    Query(search): Query<SearchQuery>,
    page: PageQuery,
) -> ApiResult<Json<Page<UserCard>>> {
    let pool = &state.pool;
    search_with_completion(pool, member.id, TargetType::User, &search, async |query| {
        find_users(pool, member.id, query, &page).await
    })
    .await
}

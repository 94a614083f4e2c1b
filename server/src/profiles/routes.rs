use actix_web::get;
use actix_web::web::{Data, Path};
use uuid::Uuid;

use super::models::{LikeFilter, LikedItem, Profile, SuggestedUser};
use super::queries::{self, FollowList};
use super::{liked, suggestions};
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::pagination::{Page, PageQuery};
use crate::session::Member;
use crate::state::AppState;
use crate::users::models::UserCard;

/// Returns a member's profile.
#[utoipa::path(responses((status = OK, body = Profile)))]
#[get("/users/{id}")]
pub async fn get_profile(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Profile>> {
    let profile = queries::get_profile(&state.pool, member.id, *id).await?;
    Ok(Json(profile))
}

/// Lists a member's followers, latest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<UserCard>)))]
#[get("/users/{id}/followers")]
pub async fn list_followers(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<UserCard>>> {
    let cursor = page.decode_descending()?;
    let users =
        queries::list_follow_cards(&state.pool, member.id, *id, FollowList::Followers, cursor)
            .await?;
    Ok(Json(users))
}

/// Lists the members whom a member follows, latest first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<UserCard>)))]
#[get("/users/{id}/following")]
pub async fn list_followed_users(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    page: PageQuery,
) -> ApiResult<Json<Page<UserCard>>> {
    let cursor = page.decode_descending()?;
    let users =
        queries::list_follow_cards(&state.pool, member.id, *id, FollowList::Following, cursor)
            .await?;
    Ok(Json(users))
}

/// Lists the collabs, posts and articles that the caller likes, latest like first.
#[utoipa::path(params(LikeFilter, PageQuery), responses((status = OK, body = Page<LikedItem>)))]
#[get("/me/likes")]
pub async fn list_my_likes(
    member: Member,
    state: Data<AppState>,
    Query(filter): Query<LikeFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<LikedItem>>> {
    let cursor = page.decode_descending()?;
    let items = liked::list_liked_items(&state.pool, member.id, filter.target_type, cursor).await?;
    Ok(Json(items))
}

/// Suggests members whom the caller does not follow, most similar first.
#[utoipa::path(params(PageQuery), responses((status = OK, body = Page<SuggestedUser>)))]
#[get("/me/suggested-users")]
pub async fn list_suggested_users(
    member: Member,
    state: Data<AppState>,
    page: PageQuery,
) -> ApiResult<Json<Page<SuggestedUser>>> {
    let cursor = page.decode_descending()?;
    let users = suggestions::list_suggested_users(&state.pool, member.id, cursor).await?;
    Ok(Json(users))
}

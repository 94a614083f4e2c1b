use actix_web::web::{Data, Path};
use actix_web::{get, post};
use uuid::Uuid;

use super::models::{NewReview, NewReviewReply, Review, ReviewFilter, ReviewPage};
use super::{queries, writing};
use crate::error::ApiResult;
use crate::http::{Created, Json, Query};
use crate::idempotency::IdempotencyKey;
use crate::pagination::PageQuery;
use crate::session::Member;
use crate::state::AppState;

/// Reviews the other party of a trade, once and within 14 days.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = Review)))]
#[post("/reviews")]
pub async fn create_review(
    member: Member,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(review): Json<NewReview>,
) -> ApiResult<Created<Review>> {
    let id = key
        .create_once(&state.pool, member.id, async |transaction, id| {
            writing::insert_review(transaction, id, member.id, &review).await
        })
        .await?;
    queries::get_review(&state.pool, member.id, id)
        .await
        .map(Created)
}

/// Adds the one public reply to a review about the caller.
#[utoipa::path(responses((status = OK, body = Review)))]
#[post("/reviews/{id}/reply")]
pub async fn reply_to_review(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(reply): Json<NewReviewReply>,
) -> ApiResult<Json<Review>> {
    let mut transaction = state.pool.begin().await?;
    writing::insert_reply(&mut transaction, member.id, *id, &reply.body).await?;
    transaction.commit().await?;
    queries::get_review(&state.pool, member.id, *id)
        .await
        .map(Json)
}

/// Lists the reviews about a user, newest first, with their trust profile and rating distribution.
#[utoipa::path(params(ReviewFilter, PageQuery), responses((status = OK, body = ReviewPage)))]
#[get("/users/{id}/reviews")]
pub async fn list_user_reviews(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
    Query(filter): Query<ReviewFilter>,
    page: PageQuery,
) -> ApiResult<Json<ReviewPage>> {
    let cursor = page.decode_descending()?;
    queries::get_review_page(&state.pool, member.id, *id, &filter, cursor)
        .await
        .map(Json)
}

//! Inserts reviews and replies. Neither can be changed afterwards.

use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::{
    ALREADY_REPLIED, ALREADY_REVIEWED, NOT_REVIEW_RECIPIENT, REVIEW_WINDOW_CLOSED, TRADE_VOIDED,
};
use super::models::{NewReview, ReviewState, TradeRole};
use crate::error::{ApiResult, MapConstraint, NOT_FOUND};
use crate::notifications::{NewNotification, NotificationKind, Template, notify};
use crate::validation::Text;
use crate::visibility::TargetType;

const REVIEW_RECEIVED: Template = Template {
    name: "review_received",
    kind: NotificationKind::Trade,
    english: "**{actor}** reviewed your trade for **{title}**",
    korean: "**{actor}**님이 **{title}** 거래 후기를 남겼어요",
};

const REPLY_RECEIVED: Template = Template {
    name: "review_reply_received",
    kind: NotificationKind::Trade,
    english: "**{actor}** replied to your review",
    korean: "**{actor}**님이 내 후기에 답글을 남겼어요",
};

struct ReviewableTrade {
    id: Uuid,
    title: String,
    author_role: TradeRole,
    partner_id: Uuid,
}

pub async fn insert_review(
    connection: &mut PgConnection,
    id: Uuid,
    author_id: Uuid,
    review: &NewReview,
) -> ApiResult<()> {
    let trade = lock_reviewable_trade(connection, author_id, review.listing_id).await?;
    sqlx::query!(
        "INSERT INTO reviews (id, trade_id, from_user_id, to_user_id, author_role, rating, comment)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        id,
        trade.id,
        author_id,
        trade.partner_id,
        trade.author_role as TradeRole,
        review.rating.get(),
        review.comment.as_ref().and_then(Text::as_non_empty),
    )
    .execute(&mut *connection)
    .await
    .map_constraint("reviews_author_unique", ALREADY_REVIEWED)?;
    let notification = NewNotification::new(&REVIEW_RECEIVED, TargetType::Trade, trade.id)
        .with_actor(author_id)
        .with_text("title", trade.title);
    Ok(notify(connection, &notification, &[trade.partner_id]).await?)
}

/// The lock makes a concurrent `void_trade` wait, so that it also deletes the new review.
async fn lock_reviewable_trade(
    connection: &mut PgConnection,
    author_id: Uuid,
    listing_id: Uuid,
) -> ApiResult<ReviewableTrade> {
    let trade = sqlx::query!(
        r#"SELECT id, title, buyer_id, seller_id,
               get_review_state($1, trades) AS "review_state!: ReviewState"
           FROM trades
           WHERE listing_id = $2 AND can_view_trade($1, id)
           FOR SHARE"#,
        author_id,
        listing_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(NOT_FOUND)?;
    let (author_role, partner_id) = if author_id == trade.buyer_id {
        (TradeRole::Buyer, trade.seller_id)
    } else {
        (TradeRole::Seller, trade.buyer_id)
    };
    match trade.review_state {
        ReviewState::Submitted => Err(ALREADY_REVIEWED),
        ReviewState::Expired => Err(REVIEW_WINDOW_CLOSED),
        ReviewState::Voided => Err(TRADE_VOIDED),
        ReviewState::Pending => Ok(ReviewableTrade {
            id: trade.id,
            title: trade.title,
            author_role,
            partner_id,
        }),
    }
}

/// Stores the recipient's only reply. Repeating the same `body` has no effect.
pub async fn insert_reply(
    connection: &mut PgConnection,
    user_id: Uuid,
    review_id: Uuid,
    body: &str,
) -> ApiResult<()> {
    let review = sqlx::query!(
        "SELECT trade_id, from_user_id, to_user_id FROM reviews
         WHERE id = $2 AND can_view_review_row($1, reviews)
         FOR NO KEY UPDATE",
        user_id,
        review_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(NOT_FOUND)?;
    if review.to_user_id != user_id {
        return Err(NOT_REVIEW_RECIPIENT);
    }
    // A separate statement sees a reply whose transaction the lock waited for.
    let stored_body = sqlx::query_scalar!(
        "SELECT body FROM review_replies WHERE review_id = $1",
        review_id
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(stored_body) = stored_body {
        return (stored_body == body).then_some(()).ok_or(ALREADY_REPLIED);
    }
    sqlx::query!(
        "INSERT INTO review_replies (review_id, body) VALUES ($1, $2)",
        review_id,
        body,
    )
    .execute(&mut *connection)
    .await?;
    let notification = NewNotification::new(&REPLY_RECEIVED, TargetType::Trade, review.trade_id)
        .with_actor(user_id)
        // The reply of a hidden member is invisible.
        .with_source(TargetType::User, user_id);
    Ok(notify(connection, &notification, &[review.from_user_id]).await?)
}

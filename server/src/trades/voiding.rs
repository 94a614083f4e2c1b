use sqlx::PgConnection;
use uuid::Uuid;

use super::announcements::{TRADE_VOIDED, build_notification};
use crate::notifications::{notify, withdraw_notifications};

/// Reverts a trade's counts and ratings, removes it from the price history and notifies both
/// parties. Its listing stays sold. Returns false for a trade that is missing or already voided.
pub async fn void_trade(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<bool> {
    let voided_trade = sqlx::query!(
        "UPDATE trades SET voided_at = now() WHERE id = $1 AND voided_at IS NULL
         RETURNING buyer_id, seller_id, title, image_id",
        id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(trade) = voided_trade else {
        return Ok(false);
    };
    // A separate statement sees a review whose transaction the update waited for.
    sqlx::query!("DELETE FROM reviews WHERE trade_id = $1", id)
        .execute(&mut *connection)
        .await?;
    withdraw_notifications(connection, id).await?;
    let notification = build_notification(&TRADE_VOIDED, id, &trade.title, trade.image_id);
    notify(
        connection,
        &notification,
        &[trade.buyer_id, trade.seller_id],
    )
    .await?;
    Ok(true)
}

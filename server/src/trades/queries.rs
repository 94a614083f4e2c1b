use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::Trade;
use crate::error::{ApiResult, NOT_FOUND};
use crate::listings::PriceHistory;
use crate::pagination::{Cursor, Page};
use crate::reviews::TradeRole;

pub async fn get_trade(pool: &PgPool, viewer_id: Uuid, id: Uuid) -> ApiResult<Trade> {
    let Json(trade) = sqlx::query_scalar!(
        r#"SELECT describe_trade($1, trades) AS "trade!: Json<Trade>"
           FROM trades WHERE id = $2 AND can_view_trade($1, id)"#,
        viewer_id,
        id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)?;
    Ok(trade)
}

/// Merges one index scan per role. An `OR` of the two columns would sort every trade of the user.
pub async fn list_trades(
    pool: &PgPool,
    user_id: Uuid,
    role: Option<TradeRole>,
    cursor: Cursor,
) -> ApiResult<Page<Trade>> {
    let trades = sqlx::query_scalar!(
        r#"SELECT describe_trade($1, trade) AS "trade!: Json<Trade>"
           FROM (
               (SELECT completed_at, id, trades AS trade FROM trades
                WHERE buyer_id = $1 AND (completed_at, id) < ($2, $3)
                    AND $4::trade_role IS DISTINCT FROM 'seller'
                ORDER BY 1 DESC, 2 DESC LIMIT 21)
               UNION ALL
               (SELECT completed_at, id, trades FROM trades
                WHERE seller_id = $1 AND (completed_at, id) < ($2, $3)
                    AND $4 IS DISTINCT FROM 'buyer'
                ORDER BY 1 DESC, 2 DESC LIMIT 21)
               ORDER BY 1 DESC, 2 DESC LIMIT 21
           ) AS page
           ORDER BY completed_at DESC, id DESC"#,
        user_id,
        cursor.key,
        cursor.id,
        role as Option<TradeRole>,
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_rows(trades, |trade| (trade.completed_at, trade.id)).map(|Json(trade)| trade))
}

pub async fn get_price_history(
    pool: &PgPool,
    viewer_id: Uuid,
    collab_id: Uuid,
) -> ApiResult<PriceHistory> {
    let Json(history) = sqlx::query_scalar!(
        r#"SELECT describe_price_history($1, $2) AS "history: Json<PriceHistory>""#,
        viewer_id,
        collab_id,
    )
    .fetch_one(pool)
    .await?
    .ok_or(NOT_FOUND)?;
    Ok(history)
}

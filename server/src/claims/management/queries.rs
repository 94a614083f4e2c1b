use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::ManagedClaim;
use crate::claims::errors::PICKUP_CODE_UNKNOWN;
use crate::claims::fields::PickupCode;
use crate::claims::models::ClaimStatus;
use crate::error::{ApiResult, NOT_FOUND};
use crate::events::{FulfillmentMethod, require_owned_event};
use crate::pagination::{PAGE_SIZE, Page, PageQuery};
use crate::session::BrandManager;

pub struct LockedClaim {
    pub id: Uuid,
    pub event_id: Uuid,
    pub user_id: Option<Uuid>,
    pub status: ClaimStatus,
    pub is_overdue: bool,
    pub fulfillment_method: FulfillmentMethod,
}

/// Locks a claim of the manager's brand, after its event.
pub async fn lock_managed_claim(
    connection: &mut PgConnection,
    manager: BrandManager,
    id: Uuid,
) -> ApiResult<LockedClaim> {
    sqlx::query_as!(
        LockedClaim,
        r#"WITH event AS (
               SELECT id, fulfillment_method FROM events
               WHERE id = (SELECT event_id FROM claims WHERE id = $1) AND brand_id = $2
               FOR UPDATE
           )
           SELECT claims.id, event_id, user_id, get_claim_status(claims) AS "status!: _",
               is_claim_overdue(claims) AS "is_overdue!",
               fulfillment_method AS "fulfillment_method: _"
           FROM event JOIN claims ON event_id = event.id
           WHERE claims.id = $1
           FOR NO KEY UPDATE OF claims"#,
        id,
        manager.brand_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn get_claim_id_by_code(
    pool: &PgPool,
    manager: BrandManager,
    code: &PickupCode,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT claims.id FROM claims JOIN events ON events.id = event_id
         WHERE pickup_code = $1 AND brand_id = $2",
        code.0.as_str(),
        manager.brand_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(|| PICKUP_CODE_UNKNOWN.with_field("code"))
}

pub async fn get_managed_claim(
    pool: &PgPool,
    manager: BrandManager,
    id: Uuid,
) -> sqlx::Result<ManagedClaim> {
    sqlx::query_as!(
        ManagedClaim,
        r#"SELECT describe_claim(claims) AS "summary!: _", title AS event_title,
               describe_visible_user($1, user_id) AS "winner: _"
           FROM claims JOIN events ON events.id = event_id
           WHERE claims.id = $2"#,
        manager.id,
        id,
    )
    .fetch_one(pool)
    .await
}

/// A range of an event's claims by rank. The default selects all of them.
#[derive(Default)]
pub struct ClaimSelection {
    status: Option<ClaimStatus>,
    after_rank: i32,
    limit: Option<i64>,
}

pub async fn select_claims(
    pool: &PgPool,
    manager: BrandManager,
    event_id: Uuid,
    selection: ClaimSelection,
) -> ApiResult<Vec<ManagedClaim>> {
    require_owned_event(pool, manager, event_id).await?;
    let claims = sqlx::query_as!(
        ManagedClaim,
        r#"SELECT describe_claim(claims) AS "summary!: _", title AS event_title,
               describe_visible_user($1, user_id) AS "winner: _"
           FROM claims JOIN events ON events.id = event_id
           WHERE event_id = $2 AND rank > $3
               AND ($4::claim_status IS NULL OR get_claim_status(claims) = $4)
           ORDER BY rank LIMIT $5"#,
        manager.id,
        event_id,
        selection.after_rank,
        selection.status as Option<ClaimStatus>,
        selection.limit,
    );
    Ok(claims.fetch_all(pool).await?)
}

pub async fn list_claims(
    pool: &PgPool,
    manager: BrandManager,
    event_id: Uuid,
    status: Option<ClaimStatus>,
    page: &PageQuery,
) -> ApiResult<Page<ManagedClaim>> {
    let selection = ClaimSelection {
        status,
        after_rank: page.decode_ascending()?.key,
        limit: Some(PAGE_SIZE as i64 + 1),
    };
    let claims = select_claims(pool, manager, event_id, selection).await?;
    Ok(Page::from_rows(claims, |claim| {
        (claim.summary.rank, claim.summary.id)
    }))
}

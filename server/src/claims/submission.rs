//! A winner's claim of a prize.

use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::errors::{CLAIM_CLOSED, CLAIM_FULFILLED, CONSENT_REQUIRED};
use super::fields::generate_pickup_code;
use super::models::{Claim, ClaimRequest, ClaimStatus, DeliveryDetails};
use crate::error::{ApiResult, NOT_FOUND};
use crate::events::FulfillmentMethod;
use crate::validation::{REQUIRED, Text};

pub struct OwnClaim {
    pub id: Uuid,
    pub status: ClaimStatus,
    fulfillment_method: FulfillmentMethod,
}

pub async fn lock_own_claim(
    connection: &mut PgConnection,
    user_id: Uuid,
    event_id: Uuid,
) -> ApiResult<OwnClaim> {
    sqlx::query_as!(
        OwnClaim,
        r#"SELECT claims.id, get_claim_status(claims) AS "status!: _",
               fulfillment_method AS "fulfillment_method: _"
           FROM claims JOIN events ON events.id = event_id
           WHERE user_id = $1 AND event_id = $2
           FOR NO KEY UPDATE OF claims"#,
        user_id,
        event_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn get_own_claim(pool: &PgPool, user_id: Uuid, event_id: Uuid) -> ApiResult<Claim> {
    let claim = sqlx::query_scalar!(
        r#"SELECT describe_own_claim($1, $2) AS "claim: Json<Claim>""#,
        user_id,
        event_id,
    )
    .fetch_one(pool)
    .await?;
    Ok(claim.ok_or(NOT_FOUND)?.0)
}

/// Claims the prize. A repeat replaces the delivery details, and keeps the code and the deadline.
pub async fn claim_prize(
    pool: &PgPool,
    user_id: Uuid,
    event_id: Uuid,
    request: ClaimRequest,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let claim = lock_own_claim(&mut transaction, user_id, event_id).await?;
    match claim.status {
        ClaimStatus::Pending | ClaimStatus::Claimed => {}
        ClaimStatus::Fulfilled => return Err(CLAIM_FULFILLED),
        ClaimStatus::Declined | ClaimStatus::Expired => return Err(CLAIM_CLOSED),
    }
    let (delivery, pickup_code) = match claim.fulfillment_method {
        FulfillmentMethod::Delivery => (Some(Json(parse_delivery(request)?)), None),
        FulfillmentMethod::Pickup => (None, Some(generate_pickup_code())),
    };
    sqlx::query!(
        "UPDATE claims SET status = 'claimed', claimed_at = coalesce(claimed_at, now()),
             delivery = $2, pickup_code = coalesce(pickup_code, $3),
             fulfill_by = CASE WHEN fulfillment_method = 'pickup' OR prize_kind = 'purchase'
                 THEN coalesce(fulfill_by, now() + fulfillment_period_days * interval '24 hours') END
         FROM events
         WHERE claims.id = $1 AND events.id = event_id",
        claim.id,
        delivery as Option<Json<DeliveryDetails>>,
        pickup_code,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

fn parse_delivery(request: ClaimRequest) -> ApiResult<DeliveryDetails> {
    let delivery = DeliveryDetails {
        recipient_name: require_text(request.recipient_name, "recipientName")?,
        phone: require_text(request.phone.map(|phone| phone.0), "phone")?,
        postal_code: discard_empty(request.postal_code.map(|code| code.0)),
        address: require_text(request.address, "address")?,
        address_detail: discard_empty(request.address_detail),
    };
    if !request.consent_accepted {
        return Err(CONSENT_REQUIRED.with_field("consentAccepted"));
    }
    Ok(delivery)
}

fn require_text<const MAX: usize>(text: Option<Text<1, MAX>>, field: &str) -> ApiResult<String> {
    text.map(Text::into_string)
        .ok_or_else(|| REQUIRED.with_field(field))
}

fn discard_empty<const MAX: usize>(text: Option<Text<0, MAX>>) -> Option<String> {
    text.map(Text::into_string).filter(|text| !text.is_empty())
}

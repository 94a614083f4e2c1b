//! A member's copy of their own data. See docs/privacy.md.

use actix_web::get;
use actix_web::web::Data;
use serde::Serialize;
use serde_json::value::RawValue;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::http::Json;
use crate::session::Member;
use crate::state::AppState;

/// `exportedAt`, `account`, and one array for each kind of record.
#[derive(Serialize, ToSchema)]
#[schema(value_type = Object)]
struct PersonalData(Box<RawValue>);

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(export_personal_data);
}

/// Returns the caller's account and everything that they wrote or did.
#[utoipa::path(responses((status = OK, body = PersonalData)))]
#[get("/me/export")]
async fn export_personal_data(
    member: Member,
    state: Data<AppState>,
) -> ApiResult<Json<PersonalData>> {
    // This read is not paginated, so it counts against the write limit.
    state.write_limiter.check(&member.id)?;
    Ok(Json(get_personal_data(&state.pool, member.id).await?))
}

async fn get_personal_data(pool: &PgPool, user_id: Uuid) -> sqlx::Result<PersonalData> {
    let data = sqlx::query_scalar!(
        r#"SELECT describe_personal_data($1) AS "data!: sqlx::types::Json<Box<RawValue>>""#,
        user_id,
    )
    .fetch_one(pool)
    .await?;
    Ok(PersonalData(data.0))
}

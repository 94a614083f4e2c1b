//! Creates that are safe to retry, by the `Idempotency-Key` header.

use std::future::{Ready, ready};
use std::time::Duration;

use actix_web::dev::Payload;
use actix_web::http::header::HeaderValue;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use sqlx::{PgConnection, PgPool};
use utoipa::openapi::path::{Parameter, ParameterBuilder, ParameterIn};
use utoipa::{IntoParams, PartialSchema};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, StatusCode};
use crate::jobs::JobRegistry;
use crate::state::AppState;
use crate::validation::Text;

const HEADER_NAME: &str = "Idempotency-Key";
const CLEANUP_INTERVAL: Duration = Duration::from_secs(600);

const INVALID_IDEMPOTENCY_KEY: ApiError = ApiError::new(
    StatusCode::BAD_REQUEST,
    "invalid_idempotency_key",
    "Idempotency-Key must have 1 to 255 ASCII characters.",
    "Idempotency-Key는 1~255자의 ASCII 문자여야 해요.",
);

type KeyText = Text<1, 255>;

/// The optional `Idempotency-Key` header, scoped to the request's path.
pub struct IdempotencyKey {
    key: Option<KeyText>,
    path: String,
}

/// The outcome of a create whose resource has a unique key of its own.
pub struct CreateOutcome {
    pub id: Uuid,
    /// False when the request found an existing resource and changed nothing.
    pub is_written: bool,
}

impl IdempotencyKey {
    /// Runs `insert` in a transaction with a new resource ID, and returns that ID. A repeat
    /// returns the first request's ID without running `insert`. A failure leaves the key unused.
    pub async fn create_once(
        &self,
        pool: &PgPool,
        user_id: Uuid,
        insert: impl AsyncFnOnce(&mut PgConnection, Uuid) -> ApiResult<()>,
    ) -> ApiResult<Uuid> {
        let new_id = Uuid::now_v7();
        let mut transaction = pool.begin().await?;
        let id = self.reserve_id(&mut transaction, user_id, new_id).await?;
        if id == new_id {
            insert(&mut transaction, id).await?;
        }
        transaction.commit().await?;
        Ok(id)
    }

    /// Like [`Self::create_once`], for a `create` that chooses the ID and may find an existing
    /// resource. An outcome that is not written rolls back and leaves the key unused.
    pub async fn find_or_create_once(
        &self,
        pool: &PgPool,
        user_id: Uuid,
        create: impl AsyncFnOnce(&mut PgConnection) -> ApiResult<CreateOutcome>,
    ) -> ApiResult<CreateOutcome> {
        let placeholder_id = Uuid::now_v7();
        let mut transaction = pool.begin().await?;
        let id = self
            .reserve_id(&mut transaction, user_id, placeholder_id)
            .await?;
        if id != placeholder_id {
            return Ok(CreateOutcome {
                id,
                is_written: true,
            });
        }
        let outcome = create(&mut transaction).await?;
        if outcome.is_written {
            self.replace_id(&mut transaction, user_id, outcome.id)
                .await?;
            transaction.commit().await?;
        }
        Ok(outcome)
    }

    /// Stores `new_id` under the key unless it holds an unexpired ID, and returns the stored ID.
    /// A concurrent repeat waits on the row until the first transaction ends.
    pub async fn reserve_id(
        &self,
        connection: &mut PgConnection,
        user_id: Uuid,
        new_id: Uuid,
    ) -> sqlx::Result<Uuid> {
        let Some(key) = &self.key else {
            return Ok(new_id);
        };
        sqlx::query_scalar!(
            "INSERT INTO idempotency_keys AS stored (user_id, path, key, resource_id)
             VALUES ($1, $2, $3, $4)
             ON CONFLICT (user_id, path, key) DO UPDATE SET
                 resource_id = CASE WHEN stored.expires_at > now()
                     THEN stored.resource_id ELSE excluded.resource_id END,
                 expires_at = CASE WHEN stored.expires_at > now()
                     THEN stored.expires_at ELSE excluded.expires_at END
             RETURNING resource_id",
            user_id,
            self.path,
            key.as_str(),
            new_id,
        )
        .fetch_one(connection)
        .await
    }

    async fn replace_id(
        &self,
        connection: &mut PgConnection,
        user_id: Uuid,
        id: Uuid,
    ) -> sqlx::Result<()> {
        let Some(key) = &self.key else {
            return Ok(());
        };
        sqlx::query!(
            "UPDATE idempotency_keys SET resource_id = $4 WHERE user_id = $1 AND path = $2 AND key = $3",
            user_id,
            self.path,
            key.as_str(),
            id,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

impl FromRequest for IdempotencyKey {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let key = request.headers().get(HEADER_NAME).map(parse_key);
        let path = request.path().to_owned();
        ready(key.transpose().map(|key| Self { key, path }))
    }
}

fn parse_key(header: &HeaderValue) -> ApiResult<KeyText> {
    let text = header.to_str().map_err(|_| INVALID_IDEMPOTENCY_KEY)?;
    KeyText::try_from(text.to_owned()).map_err(|_| INVALID_IDEMPOTENCY_KEY)
}

impl IntoParams for IdempotencyKey {
    fn into_params(_: impl Fn() -> Option<ParameterIn>) -> Vec<Parameter> {
        let description = "A repeat with the same key within 24 hours returns the first result.";
        let parameter = ParameterBuilder::new()
            .name(HEADER_NAME)
            .parameter_in(ParameterIn::Header)
            .description(Some(description))
            .schema(Some(KeyText::schema()));
        vec![parameter.build()]
    }
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_periodic_task(
        "delete_expired_idempotency_keys",
        CLEANUP_INTERVAL,
        delete_expired_keys,
    );
}

async fn delete_expired_keys(state: Data<AppState>) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM idempotency_keys WHERE expires_at <= now()")
        .execute(&state.background_pool)
        .await?;
    Ok(())
}

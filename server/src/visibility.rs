//! The visibility of a record of any type, as the SQL function `can_view_target` defines it.

use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiResult, NOT_FOUND};

/// A type of record that a notification, like or follow refers to.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum TargetType {
    User,
    Brand,
    Collab,
    Event,
    Post,
    Comment,
    Listing,
    Thread,
    Message,
    Trade,
    Article,
    HiddenContent,
}

pub async fn can_view_target(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    target_type: TargetType,
    target_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT can_view_target($1, $2, $3) AS "is_visible!""#,
        viewer_id,
        target_type as TargetType,
        target_id,
    )
    .fetch_one(executor)
    .await
}

/// Returns `NOT_FOUND` unless the target exists and `viewer_id` can view it.
pub async fn require_visible(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    target_type: TargetType,
    target_id: Uuid,
) -> ApiResult<()> {
    let is_visible = can_view_target(executor, viewer_id, target_type, target_id).await?;
    is_visible.then_some(()).ok_or(NOT_FOUND)
}

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::errors::{ALREADY_REGISTERED, NICKNAME_TAKEN};
use super::models::{AVATAR, Account, AccountUpdate};
use super::nickname::Nickname;
use crate::error::{ApiResult, MapConstraint};
use crate::validation::Text;
use crate::{legal, media};

pub async fn get_account(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<Account> {
    sqlx::query_as!(
        Account,
        r#"SELECT id, email, nickname, describe_image(avatar_image_id) AS "avatar: _", bio,
                  language AS "language: _", roles AS "roles: _",
                  brand_id, describe_brand(brand_id) AS "brand: _",
                  registered_at IS NOT NULL AS "is_registered!",
                  status AS "status: _", suspension_reason,
                  trust_score, trade_count, created_at,
                  (SELECT * FROM count_followers(id, id, follower_count)) AS "follower_count!",
                  count_following(id, users) AS "following_count!"
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_one(executor)
    .await
}

pub(super) struct NicknameUsage {
    pub owner_id: Option<Uuid>,
    /// True when a brand's name or alias has the same letters and digits.
    pub is_brand_name: bool,
}

pub(super) async fn get_nickname_usage(
    executor: impl PgExecutor<'_>,
    nickname: &Nickname,
) -> sqlx::Result<NicknameUsage> {
    sqlx::query_as!(
        NicknameUsage,
        r#"SELECT
               (SELECT id FROM users
                WHERE lower(nickname COLLATE "C") = lower($1::text COLLATE "C")) AS owner_id,
               EXISTS (
                   SELECT FROM brands
                   WHERE search_grams @> string_to_array($2, NULL) AND $2 = ANY (
                       string_to_array(regexp_replace(search_text, '[^0-9a-z가-힣 ]', '', 'g'), ' ')
                   )
               ) AS "is_brand_name!""#,
        nickname.as_str(),
        nickname.to_comparison_key(),
    )
    .fetch_one(executor)
    .await
}

/// A retry with the same `nickname` succeeds and keeps the time and version of the first consent.
pub(super) async fn register_user(
    connection: &mut PgConnection,
    user_id: Uuid,
    nickname: &Nickname,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE users
         SET nickname = $2,
             registered_at = coalesce(registered_at, now()),
             terms_version = coalesce(terms_version, $3)
         WHERE id = $1 AND deleted_at IS NULL AND (registered_at IS NULL OR nickname = $2)",
        user_id,
        nickname.as_str(),
        legal::TERMS_VERSION.to_string(),
    )
    .execute(connection)
    .await;
    match map_nickname_conflict(result)?.rows_affected() {
        0 => Err(ALREADY_REGISTERED),
        _ => Ok(()),
    }
}

/// Applies every field of `update` except the avatar.
pub(super) async fn update_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    update: &AccountUpdate,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE users
         SET nickname = coalesce($2, nickname),
             language = coalesce($3, language),
             bio = CASE WHEN $4 THEN $5 ELSE bio END
         WHERE id = $1 AND deleted_at IS NULL",
        user_id,
        update.nickname.as_ref().map(Nickname::as_str),
        update.language as _,
        update.bio.is_present(),
        update.bio.as_option().and_then(Text::as_non_empty),
    )
    .execute(connection)
    .await;
    map_nickname_conflict(result)?;
    Ok(())
}

pub(super) async fn set_avatar(
    connection: &mut PgConnection,
    user_id: Uuid,
    avatar_url: Option<&str>,
) -> ApiResult<()> {
    let image_id = media::replace_image(connection, AVATAR, user_id, user_id, avatar_url).await?;
    sqlx::query!(
        "UPDATE users SET avatar_image_id = $2 WHERE id = $1 AND deleted_at IS NULL",
        user_id,
        image_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Covers a nickname that another transaction took after the availability check.
fn map_nickname_conflict<T>(result: sqlx::Result<T>) -> ApiResult<T> {
    result.map_constraint(
        "users_nickname_unique",
        NICKNAME_TAKEN.with_field("nickname"),
    )
}

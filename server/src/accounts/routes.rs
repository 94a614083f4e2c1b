use actix_web::web::Data;
use actix_web::{get, patch, post};

use super::models::{Account, AccountUpdate, NicknameCheck, NicknameQuery, Registration};
use super::queries;
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::session::{Member, Session};
use crate::state::AppState;

/// Returns the caller's account, also before registration and during a suspension.
#[utoipa::path(responses((status = OK, body = Account)))]
#[get("/me")]
pub async fn get_account(session: Session, state: Data<AppState>) -> ApiResult<Json<Account>> {
    Ok(Json(
        queries::get_account(&state.pool, session.user_id).await?,
    ))
}

/// Changes the caller's nickname, bio, avatar or language.
#[utoipa::path(responses((status = OK, body = Account)))]
#[patch("/me")]
pub async fn update_account(
    member: Member,
    state: Data<AppState>,
    Json(update): Json<AccountUpdate>,
) -> ApiResult<Json<Account>> {
    let mut transaction = state.pool.begin().await?;
    if let Some(nickname) = &update.nickname {
        nickname
            .require_available(&mut transaction, member.id)
            .await?;
    }
    queries::update_profile(&mut transaction, member.id, &update).await?;
    if update.avatar_url.is_present() {
        queries::set_avatar(&mut transaction, member.id, update.avatar_url.as_deref()).await?;
    }
    transaction.commit().await?;
    Ok(Json(queries::get_account(&state.pool, member.id).await?))
}

/// Sets the first nickname and avatar, and records the age confirmation and the consent.
#[utoipa::path(responses((status = OK, body = Account)))]
#[post("/me/registration")]
pub async fn complete_registration(
    session: Session,
    state: Data<AppState>,
    Json(registration): Json<Registration>,
) -> ApiResult<Json<Account>> {
    session.require_active()?;
    registration.require_consent()?;
    let (user_id, nickname) = (session.user_id, &registration.nickname);
    let mut transaction = state.pool.begin().await?;
    nickname
        .require_available(&mut transaction, user_id)
        .await?;
    queries::register_user(&mut transaction, user_id, nickname).await?;
    queries::set_avatar(
        &mut transaction,
        user_id,
        registration.avatar_url.as_deref(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(queries::get_account(&state.pool, user_id).await?))
}

/// Tells whether the caller can take a nickname.
#[utoipa::path(params(NicknameQuery), responses((status = OK, body = NicknameCheck)))]
#[get("/nicknames/availability")]
pub async fn get_nickname_availability(
    session: Session,
    state: Data<AppState>,
    Query(query): Query<NicknameQuery>,
) -> ApiResult<Json<NicknameCheck>> {
    session.require_active()?;
    let availability = query
        .nickname
        .get_availability(&state.pool, session.user_id)
        .await?;
    Ok(Json(NicknameCheck { availability }))
}

use actix_web::web::{Data, Path};
use actix_web::{delete, put};

use super::models::{FollowTarget, FollowTargetType};
use super::queries;
use crate::error::ApiResult;
use crate::http::NoContent;
use crate::notifications::{NewNotification, NotificationKind, Template, notify};
use crate::session::Member;
use crate::state::AppState;
use crate::visibility::TargetType;

const NEW_FOLLOWER: Template = Template {
    name: "new_follower",
    kind: NotificationKind::Follow,
    english: "**{actor}** started following you",
    korean: "**{actor}**님이 회원님을 팔로우하기 시작했어요",
};

/// Follows a brand or a member. A member is notified once per follower.
#[utoipa::path(params(FollowTarget), responses((status = NO_CONTENT)))]
#[put("/follows/{type}/{id}")]
pub async fn follow_target(
    member: Member,
    state: Data<AppState>,
    target: Path<FollowTarget>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    queries::insert_follow(&mut transaction, member.id, &target).await?;
    if target.target_type == FollowTargetType::User {
        let notification =
            NewNotification::new(&NEW_FOLLOWER, TargetType::User, member.id).with_actor(member.id);
        notify(&mut transaction, &notification, &[target.id]).await?;
    }
    transaction.commit().await?;
    Ok(NoContent)
}

/// Unfollows a brand or a member, including one that is no longer visible.
#[utoipa::path(params(FollowTarget), responses((status = NO_CONTENT)))]
#[delete("/follows/{type}/{id}")]
pub async fn unfollow_target(
    member: Member,
    state: Data<AppState>,
    target: Path<FollowTarget>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    queries::delete_follow(&mut transaction, member.id, target.id).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

//! The notifications that a post's author receives.

use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::LockedPost;
use crate::notifications::{NewNotification, NotificationKind, Template, notify};
use crate::visibility::TargetType;

const POST_LIKED: Template = Template {
    name: "post_liked",
    kind: NotificationKind::Like,
    english: "**{actor}** liked your post",
    korean: "**{actor}**님이 내 게시물을 좋아해요",
};

const POST_COMMENTED: Template = Template {
    name: "post_commented",
    kind: NotificationKind::Comment,
    english: "**{actor}** commented: “{body}”",
    korean: "**{actor}**님이 댓글을 남겼어요: “{body}”",
};

pub async fn announce_like(
    connection: &mut PgConnection,
    post: &LockedPost,
    actor_id: Uuid,
) -> sqlx::Result<()> {
    let notification = build_notification(&POST_LIKED, post, actor_id);
    notify(connection, &notification, &[post.author_id]).await
}

pub async fn announce_comment(
    connection: &mut PgConnection,
    post: &LockedPost,
    actor_id: Uuid,
    comment_id: Uuid,
    body: &str,
) -> sqlx::Result<()> {
    let notification = build_notification(&POST_COMMENTED, post, actor_id)
        .with_source(TargetType::Comment, comment_id)
        .with_text("body", body);
    notify(connection, &notification, &[post.author_id]).await
}

fn build_notification(template: &Template, post: &LockedPost, actor_id: Uuid) -> NewNotification {
    NewNotification::new(template, TargetType::Post, post.id)
        .with_actor(actor_id)
        .with_thumbnail(post.image_ids.first().copied())
}

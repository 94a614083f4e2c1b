mod fan_out;
mod inbox;
mod live;
mod push_tokens;
mod relay;
mod sending;

use twofold_server::notifications::{self, NewNotification, NotificationKind, Template};
use twofold_server::visibility::TargetType;

use crate::support::*;

const fn define_template(name: &'static str, kind: NotificationKind) -> Template {
    Template {
        name,
        kind,
        english: "{text}",
        korean: "{text} 알림",
    }
}

const NEW_COLLAB: Template = define_template("test_new_collab", NotificationKind::NewCollab);
const RELEASE: Template = define_template("test_release", NotificationKind::Release);
const MESSAGE: Template = define_template("test_message", NotificationKind::Chat);
const TRADE: Template = define_template("test_trade", NotificationKind::Trade);
const LIKE: Template = Template {
    name: "test_like",
    kind: NotificationKind::Like,
    english: "**{actor}** liked your post",
    korean: "**{actor}**님이 게시물을 좋아해요",
};

/// A user's profile serves as the target, so that these tests depend on no feature.
fn build_notification(template: &Template, target: &TestUser, text: &str) -> NewNotification {
    NewNotification::new(template, TargetType::User, target.id)
        .with_text("text", text)
        .with_key(text)
}

fn build_like(actor: &TestUser, target: &TestUser) -> NewNotification {
    NewNotification::new(&LIKE, TargetType::User, target.id).with_actor(actor.id)
}

async fn send_notification(app: &TestApp, notification: &NewNotification, recipient: &TestUser) {
    let mut transaction = app.pool.begin().await.unwrap();
    notifications::notify(&mut transaction, notification, &[recipient.id])
        .await
        .unwrap();
    transaction.commit().await.unwrap();
}

async fn send_text(app: &TestApp, template: &Template, recipient: &TestUser, text: &str) {
    send_notification(
        app,
        &build_notification(template, recipient, text),
        recipient,
    )
    .await;
}

async fn count_unread_notifications(user: &TestUser) -> Value {
    user.get("/notifications/unread-count")
        .await
        .expect_status(200)["count"]
        .take()
}

async fn set_preference(user: &TestUser, kind: &str, enabled: bool) {
    let path = format!("/notification-preferences/{kind}");
    user.put(path, json!({ "enabled": enabled }))
        .await
        .expect_status(200);
}

async fn register_token(user: &TestUser, token: &str, platform: &str) {
    let path = format!("/me/push-tokens/{token}");
    user.put(path, json!({ "platform": platform }))
        .await
        .expect_status(204);
}

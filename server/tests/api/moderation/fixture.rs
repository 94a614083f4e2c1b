use crate::support::*;

pub struct Fixture {
    pub app: TestApp,
    pub owner: TestUser,
    pub member: TestUser,
    pub moderator: TestUser,
    /// A post by `owner`.
    pub post: Value,
    pub post_id: Uuid,
}

impl Fixture {
    pub async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        let owner = app.create_named_member("jun.archive").await;
        let post = owner
            .create_post_with(json!({ "caption": "Daily fit" }))
            .await;
        Self {
            member: app.create_member().await,
            moderator: app.create_moderator().await,
            post_id: post.get_id(),
            app,
            owner,
            post,
        }
    }

    pub async fn is_post_visible(&self) -> bool {
        self.member.get(format_post_path(&self.post)).await.status == 200
    }

    pub async fn report_post(&self, report_count: usize) {
        self.app
            .create_reports("post", self.post_id, report_count)
            .await;
    }

    pub async fn moderate_post(&self, action: &str) -> Value {
        self.moderator
            .take_action("post", self.post_id, action)
            .await
    }

    pub async fn moderate_owner(&self, action: &str) -> Value {
        self.moderator
            .take_action("user", self.owner.id, action)
            .await
    }

    pub async fn get_post_case(&self) -> Value {
        self.moderator.get_case(self.post_id).await
    }

    /// Opens a thread in which `member` buys from `owner`.
    pub async fn open_thread(&self) -> Value {
        let listing = self.owner.create_listing().await;
        self.member.contact_seller(&listing).await
    }
}

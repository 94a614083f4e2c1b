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

    /// Returns the type and the ID of one target of `owner` for each type that `member` can report.
    /// The user is last, because hiding a user also hides their content.
    pub async fn create_targets(&self) -> [(&'static str, Uuid); 6] {
        let listing = self.owner.create_listing().await;
        let thread = self.member.open_thread(&listing).await;
        let sold_listing = self.owner.sell_to(&self.member).await;
        let comment = self.owner.create_comment(&self.post, "Great fit").await;
        let message = self.owner.send_message(&thread, "Hello").await;
        let review = self.owner.create_review(&sold_listing, 1).await;
        [
            ("comment", comment.get_id()),
            ("message", message.get_id()),
            ("review", review.get_id()),
            ("listing", listing.get_id()),
            ("post", self.post_id),
            ("user", self.owner.id),
        ]
    }

    /// Opens a thread in which `member` buys from `owner`.
    pub async fn open_thread(&self) -> Value {
        let listing = self.owner.create_listing().await;
        self.member.contact_seller(&listing).await
    }
}

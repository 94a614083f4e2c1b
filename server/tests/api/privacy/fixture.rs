//! A subject with a record of every kind, and a viewer who has interacted with each of them.

use crate::support::*;

/// Occurs in every text below.
pub const SEARCH_TERM: &str = "zebra";
pub const NICKNAME: &str = "zebra.fits";
pub const BIO: &str = "zebra bio";
pub const CAPTION: &str = "zebra caption";
pub const COMMENT: &str = "zebra comment";
pub const LISTING_TITLE: &str = "zebra listing";
pub const MESSAGE: &str = "zebra message";
pub const REVIEW: &str = "zebra review";

pub struct Scenario {
    pub subject: TestUser,
    pub viewer: TestUser,
    pub catalog: TestCatalog,
    pub collab_id: Uuid,
    /// Won by the subject, who has received the prize.
    pub event: TestEvent,
    pub avatar_url: String,
    pub social: SocialRecords,
    pub market: MarketRecords,
    pub app: TestApp,
}

pub struct SocialRecords {
    pub post: Value,
    pub viewer_post: Value,
    /// On `viewer_post`.
    pub comment: Value,
}

pub struct MarketRecords {
    pub listing: Value,
    /// Sold to the viewer. The thread and the review belong to it.
    pub sold_listing: Value,
    pub thread: Value,
    pub message: Value,
    pub photo_message: Value,
    pub review: Value,
}

impl Scenario {
    pub async fn create() -> Self {
        let app = TestApp::spawn().await;
        let subject = app.create_named_member(NICKNAME).await;
        let viewer = app.create_member().await;
        let catalog = app.create_catalog().await;
        let collab_id = catalog.create_published_collab("Patchwork Runner").await;
        let avatar_url = subject.upload_image().await;
        subject
            .patch("/me", json!({ "bio": BIO, "avatarUrl": avatar_url }))
            .await
            .expect_status(200);
        let event = create_won_event(&app, &catalog, &subject).await;
        for user in [&subject, &viewer] {
            user.follow_target("brand", catalog.brand_id).await;
            user.like_target("collab", collab_id).await;
            user.post("/listing-alerts", json!({ "collabId": collab_id }))
                .await
                .expect_status(201);
        }
        let social = create_social_records(&subject, &viewer, collab_id).await;
        let market = create_market_records(&subject, &viewer, collab_id).await;
        app.drain_jobs().await;
        Self {
            subject,
            viewer,
            catalog,
            collab_id,
            event,
            avatar_url,
            social,
            market,
            app,
        }
    }

    /// Returns the path of the chat photo, without its file name.
    pub fn get_chat_photo_path(&self) -> String {
        format!("/media/chat/{}", self.get_chat_photo_id())
    }

    pub fn list_ids(&self) -> Vec<String> {
        let (social, market) = (&self.social, &self.market);
        let records = [
            &social.post,
            &social.viewer_post,
            &social.comment,
            &market.listing,
            &market.sold_listing,
            &market.thread,
            &market.message,
            &market.review,
        ];
        let other_ids = [
            self.subject.id,
            self.viewer.id,
            self.catalog.brand_id,
            self.collab_id,
            self.event.id,
        ];
        let ids = records.map(Value::get_id).into_iter().chain(other_ids);
        ids.map(String::from)
            .chain([
                market.sold_listing.get_string("tradeId"),
                self.get_chat_photo_id(),
            ])
            .collect()
    }

    /// Sets `hidden_at` on every record that the subject wrote, but not on the subject.
    pub async fn hide_content(&self) {
        let owner_columns = [
            ("posts", "author_id"),
            ("comments", "author_id"),
            ("listings", "seller_id"),
            ("messages", "sender_id"),
            ("reviews", "from_user_id"),
        ];
        for (table, column) in owner_columns {
            let id = self.subject.id;
            self.app
                .execute_sql(format!(
                    "UPDATE {table} SET hidden_at = now() WHERE {column} = '{id}'"
                ))
                .await;
        }
    }

    fn get_chat_photo_id(&self) -> String {
        let url = self.market.photo_message["image"].get_string("url");
        url.rsplit('/').nth(1).unwrap().to_owned()
    }
}

pub fn get_photo_url(record: &Value) -> String {
    record["photos"][0].get_string("url")
}

pub async fn spawn_app_with_members() -> (TestApp, TestUser, TestUser) {
    let app = TestApp::spawn().await;
    let (first, second) = (app.create_member().await, app.create_member().await);
    (app, first, second)
}

async fn create_won_event(app: &TestApp, catalog: &TestCatalog, winner: &TestUser) -> TestEvent {
    let event = catalog.manager.create_published_event(json!({})).await;
    event.enter(winner).await.expect_status(201);
    app.draw_event(&event).await;
    let claim = event.claim_prize(winner).await;
    event
        .post_claim_action(&claim, "fulfill", json!({}))
        .await
        .expect_status(200);
    event
}

async fn create_social_records(
    subject: &TestUser,
    viewer: &TestUser,
    collab_id: Uuid,
) -> SocialRecords {
    let post = subject
        .create_post_with(json!({ "caption": CAPTION, "taggedCollabIds": [collab_id] }))
        .await;
    let viewer_post = viewer.create_post().await;
    viewer.follow_target("user", subject.id).await;
    viewer.like_target("post", post.get_id()).await;
    subject.follow_target("user", viewer.id).await;
    subject.like_target("post", viewer_post.get_id()).await;
    let comment = subject.create_comment(&viewer_post, COMMENT).await;
    SocialRecords {
        post,
        viewer_post,
        comment,
    }
}

async fn create_market_records(
    subject: &TestUser,
    viewer: &TestUser,
    collab_id: Uuid,
) -> MarketRecords {
    let listing = subject
        .create_listing_with(json!({ "title": LISTING_TITLE, "collabId": collab_id }))
        .await;
    viewer.save_listing(&listing).await;
    let active_listing = subject.create_listing().await;
    let thread = viewer.contact_seller(&active_listing).await;
    let sold_listing = subject
        .post_completion(&active_listing, viewer)
        .await
        .expect_status(200);
    let review = json!({ "listingId": sold_listing.get_id(), "rating": 5, "comment": REVIEW });
    MarketRecords {
        review: subject.post("/reviews", review).await.expect_status(201),
        photo_message: subject.send_photo(&thread).await,
        message: subject.send_message(&thread, MESSAGE).await,
        listing,
        sold_listing,
        thread,
    }
}

use super::Fixture;
use crate::support::*;

fn build_editor_requests(user: &TestUser) -> Vec<TestRequest> {
    let id = Uuid::nil();
    vec![
        user.get("/studio/articles"),
        user.post("/articles", json!({})),
        user.patch(format!("/articles/{id}"), json!({})),
        user.delete(format!("/articles/{id}")),
        user.post(format!("/articles/{id}/publish"), json!({})),
        user.post(format!("/articles/{id}/unpublish"), json!({})),
        user.get("/studio/picks/preview"),
        user.get("/studio/picks/sections"),
        user.get(format!("/studio/picks/sections/{id}")),
        user.post("/picks/sections", json!({})),
        user.put("/picks/sections/order", json!({})),
        user.patch(format!("/picks/sections/{id}"), json!({})),
        user.delete(format!("/picks/sections/{id}")),
    ]
}

#[tokio::test]
async fn editor_routes_refuse_every_other_role() {
    let fixture = Fixture::spawn().await;
    let admin = fixture.app.create_admin().await;

    for user in [&fixture.member, &fixture.catalog.manager, &admin] {
        for request in build_editor_requests(user) {
            request.await.expect_error(403, "role_required");
        }
    }
}

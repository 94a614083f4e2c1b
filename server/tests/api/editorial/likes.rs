use super::Fixture;
use crate::support::*;

async fn create_liked_article(fixture: &Fixture, user: &TestUser) -> Uuid {
    let id = fixture.create_published_article(json!({})).await;
    user.like_target("article", id).await;
    id
}

#[tokio::test]
async fn a_liked_article_is_listed_with_its_card() {
    let fixture = Fixture::spawn().await;
    let id = create_liked_article(&fixture, &fixture.member).await;

    let items = fixture.member.get("/me/likes?type=article").await;

    let items = items.expect_items();
    assert_eq!(collect_ids(&items), [id]);
    assert_eq!(items[0]["article"]["title"], "Seoul motifs");
    assert_eq!(items[0]["article"]["isLiked"], true);
}

#[tokio::test]
async fn an_unpublished_article_leaves_the_likes_also_of_an_editor() {
    let fixture = Fixture::spawn().await;
    let id = create_liked_article(&fixture, &fixture.editor).await;

    fixture.unpublish_article(id).await;

    assert!(fixture.editor.list_all_items("/me/likes").await.is_empty());
}

#[tokio::test]
async fn the_like_count_omits_a_suspended_member() {
    let fixture = Fixture::spawn().await;
    let suspended_member = fixture.app.create_member().await;
    let id = create_liked_article(&fixture, &suspended_member).await;
    fixture.member.like_target("article", id).await;

    fixture.app.suspend_user(&suspended_member).await;

    assert_eq!(fixture.get_article(id).await.body["likeCount"], 1);
    for path in ["/articles", "/studio/articles"] {
        let items = fixture.editor.get(path).await.expect_items();
        assert_eq!(items[0]["likeCount"], 1, "{path}");
    }
}

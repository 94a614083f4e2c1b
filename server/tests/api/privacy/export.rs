use super::fixture::*;

#[tokio::test]
async fn the_export_holds_what_the_member_wrote() {
    let Scenario { subject, .. } = &Scenario::create().await;

    let data = subject.get("/me/export").await.expect_status(200);

    assert_eq!(data["account"]["email"], subject.email);
    assert_eq!(data["posts"][0]["caption"], CAPTION);
    assert_eq!(data["comments"][0]["body"], COMMENT);
    assert_eq!(data["listings"][0]["title"], LISTING_TITLE);
    assert_eq!(data["messages"][1]["text"], MESSAGE);
    assert_eq!(data["writtenReviews"][0]["comment"], REVIEW);
    assert_eq!(
        data["entries"][0]["claim"]["delivery"]["recipientName"],
        "김하은"
    );
}

#[tokio::test]
async fn the_export_holds_no_name_email_or_message_of_another_member() {
    let Scenario {
        subject, viewer, ..
    } = &Scenario::create().await;

    let data = viewer
        .get("/me/export")
        .await
        .expect_status(200)
        .to_string();

    for text in [&subject.email, NICKNAME, MESSAGE] {
        assert!(!data.contains(text), "{text}");
    }
}

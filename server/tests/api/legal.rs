use crate::support::*;

#[tokio::test]
async fn each_document_exists_in_both_languages() {
    let app = TestApp::spawn().await;
    let cases = [
        ("terms", "en", "Terms of Service", 10),
        ("terms", "ko", "이용약관", 10),
        ("privacy", "en", "Privacy Policy", 9),
        ("privacy", "ko", "개인정보 처리방침", 9),
        ("community", "en", "Community Rules", 7),
        ("community", "ko", "커뮤니티 운영정책", 7),
        ("reviews", "en", "Review Rules", 7),
        ("reviews", "ko", "후기 운영정책", 7),
        ("contact", "en", "Contact us", 4),
        ("contact", "ko", "고객센터", 4),
    ];

    for (name, language, expected_title, expected_section_count) in cases {
        let request = app.anonymous.get(format!("/legal/{name}/content"));
        let document = request
            .header("Accept-Language", language)
            .await
            .expect_status(200);

        assert_eq!(document["title"], expected_title);
        assert_eq!(
            document["sections"].as_array().unwrap().len(),
            expected_section_count
        );
    }
}

#[tokio::test]
async fn the_text_names_the_configured_operator() {
    let app = TestApp::spawn_with(&[("OPERATOR_NAME", "Example Co.")]).await;

    let document = app
        .anonymous
        .get("/legal/privacy/content")
        .await
        .expect_status(200);

    let paragraph = document["sections"][0]["paragraphs"][0].as_str().unwrap();
    assert!(
        paragraph.starts_with("Example Co. (\"we\") collects"),
        "{paragraph}"
    );
}

#[tokio::test]
async fn unconfigured_operator_details_are_defaulted_or_omitted() {
    let app = TestApp::spawn_with(&[("OPERATOR_PHONE", "02-000-0000")]).await;

    let document = app
        .anonymous
        .get("/legal/terms/content")
        .await
        .expect_status(200);

    let expected_details = json!([
        { "label": "Business name", "value": "Twofold" },
        { "label": "Phone", "value": "02-000-0000" },
        { "label": "Email", "value": "no-reply@example.com" },
    ]);
    assert_eq!(document["operatorDetails"], expected_details);
}

#[tokio::test]
async fn the_page_takes_its_language_from_the_query() {
    let app = TestApp::spawn().await;

    let response = app.anonymous.get("/legal/privacy?language=ko").await;

    assert_eq!(
        response.get_header("Content-Type"),
        "text/html; charset=utf-8"
    );
    assert!(response.get_text().contains("<li>알림: 90일</li>"));
}

#[tokio::test]
async fn the_page_escapes_operator_details() {
    let app = TestApp::spawn_with(&[("OPERATOR_NAME", "<b>Example</b>")]).await;

    let page = app.anonymous.get("/legal/terms").await.get_text();

    assert!(page.contains("<dd>&#60;b&#62;Example&#60;/b&#62;</dd>"));
}

#[tokio::test]
async fn an_unknown_document_is_404() {
    let app = TestApp::spawn().await;

    app.anonymous
        .get("/legal/unknown/content")
        .await
        .expect_error(404, "not_found");
}

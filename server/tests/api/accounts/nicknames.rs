use super::register_user;
use crate::support::*;

async fn get_availability(user: &TestUser, nickname: &str) -> String {
    let response = user
        .get("/nicknames/availability")
        .query("nickname", nickname)
        .await;
    response.expect_status(200).get_string("availability")
}

#[tokio::test]
async fn a_nickname_is_stored_trimmed_and_in_nfkc() {
    let app = TestApp::spawn().await;
    let cases = [
        (" Jun.archive_97 ", "Jun.archive_97"),
        ("Ｍｉｎａ", "Mina"),
        ("\u{1106}\u{1175}\u{1102}\u{1161}", "미나"),
        (
            "가나다라마바사아자차카타파하가나다라마바",
            "가나다라마바사아자차카타파하가나다라마바",
        ),
    ];

    for (input, expected) in cases {
        let user = app.create_unregistered_user().await;
        let account = register_user(&user, input).await.expect_status(200);
        assert_eq!(account["nickname"], expected);
    }
}

#[tokio::test]
async fn a_nickname_has_two_to_twenty_characters() {
    let app = TestApp::spawn().await;
    let user = app.create_unregistered_user().await;

    for (length, expected) in [
        (1, "Enter at least 2 characters."),
        (21, "Enter at most 20 characters."),
    ] {
        let response = register_user(&user, &"가".repeat(length)).await;
        assert_eq!(response.expect_field_error("nickname"), expected);
    }
}

#[tokio::test]
async fn invisible_and_lookalike_characters_are_refused() {
    let app = TestApp::spawn().await;
    let user = app.create_unregistered_user().await;

    for nickname in [
        "\u{3164}\u{3164}",
        "mi\u{200B}na",
        "min\u{0430}",
        "mi na",
        "ㅋㅋ",
        "mina🙂",
        "<b>",
    ] {
        let message = register_user(&user, nickname)
            .await
            .expect_field_error("nickname");
        assert_eq!(
            message, "Use only Korean, English letters, numbers, _ and .",
            "{nickname}"
        );
    }
}

#[tokio::test]
async fn uniqueness_ignores_case_and_width() {
    let app = TestApp::spawn().await;
    app.create_named_member("Mina").await;
    let user = app.create_unregistered_user().await;

    for nickname in ["Mina", "mINA", "ｍｉｎａ"] {
        register_user(&user, nickname)
            .await
            .expect_error(409, "nickname_taken");
    }
}

#[tokio::test]
async fn one_of_two_concurrent_registrations_gets_the_nickname() {
    let app = TestApp::spawn().await;
    let users = [
        app.create_unregistered_user().await,
        app.create_unregistered_user().await,
    ];

    let responses = send_concurrently(users.iter().map(|user| register_user(user, "mina"))).await;

    assert_eq!(sort_statuses(&responses), [200, 409]);
}

#[tokio::test]
async fn staff_names_are_reserved() {
    let app = TestApp::spawn().await;
    let user = app.create_unregistered_user().await;

    for nickname in ["Admin", "a.d.m.i.n_", "twofold_help", "관리자1"] {
        register_user(&user, nickname)
            .await
            .expect_error(422, "nickname_reserved");
    }
}

#[tokio::test]
async fn brand_names_and_aliases_are_reserved() {
    let app = TestApp::spawn().await;
    app.create_brand("Hanul & Café").await;
    app.execute_sql("UPDATE brands SET aliases = '{하늘}'")
        .await;
    let user = app.create_unregistered_user().await;

    for nickname in ["HanulCafe", "hanul.cafe", "하늘"] {
        assert_eq!(
            get_availability(&user, nickname).await,
            "reserved",
            "{nickname}"
        );
    }
}

#[tokio::test]
async fn a_nickname_that_only_contains_a_reserved_name_is_available() {
    let app = TestApp::spawn().await;
    app.create_brand("Hanul").await;
    let user = app.create_unregistered_user().await;

    for nickname in ["badminton", "hanul_fan"] {
        assert_eq!(
            get_availability(&user, nickname).await,
            "available",
            "{nickname}"
        );
    }
}

#[tokio::test]
async fn a_nickname_is_available_to_its_owner_only() {
    let app = TestApp::spawn().await;
    let owner = app.create_named_member("mina").await;
    let other = app.create_member().await;

    assert_eq!(get_availability(&owner, "Mina").await, "available");
    assert_eq!(get_availability(&other, "Mina").await, "taken");
}

#[tokio::test]
async fn the_owner_keeps_a_nickname_that_a_new_brand_has() {
    let app = TestApp::spawn().await;
    let owner = app.create_named_member("hanul").await;
    app.create_brand("Hanul").await;

    owner
        .patch("/me", json!({ "nickname": "hanul" }))
        .await
        .expect_status(200);
}

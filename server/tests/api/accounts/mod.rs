mod grant_role;
mod nicknames;
mod profile;
mod registration;
mod roles;

use crate::support::*;

fn build_registration(nickname: &str) -> Value {
    json!({ "nickname": nickname, "termsAccepted": true, "ageConfirmed": true })
}

fn register_user(user: &TestUser, nickname: &str) -> TestRequest {
    user.post("/me/registration", build_registration(nickname))
}

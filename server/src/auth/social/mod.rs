//! Social sign-in. The server is the OpenID Connect client; the app opens `start` in the system
//! browser and receives a single-use code that only its PKCE verifier redeems.

pub(super) mod apple_tokens;
mod callback;
mod client;
mod client_secret;
mod id_token;
mod models;
mod provider;
pub(super) mod queries;
mod routes;
mod settings;

use utoipa_actix_web::service_config::ServiceConfig;

pub use provider::SocialProvider;
pub use settings::SocialSettings;

pub(super) fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::start_social_sign_in)
        .service(routes::receive_social_redirect)
        .service(routes::receive_social_form_post)
        .service(routes::exchange_social_code);
}

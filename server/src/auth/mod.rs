//! Sign-in by email code and by OpenID Connect, token refresh and sign-out.

mod codes;
mod errors;
mod identities;
mod secrets;
mod sessions;
mod social;

use std::time::Duration;

use actix_web::web::Data;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;
use crate::state::AppState;

pub use codes::queries::mark_code_used;
pub use codes::{CodePurpose, SignInCodes};
pub use identities::bar_identity;
pub use social::{SocialProvider, SocialSettings};

const CLEANUP_INTERVAL: Duration = Duration::from_hours(1);

pub fn configure_routes(config: &mut ServiceConfig) {
    codes::configure_routes(config);
    sessions::configure_routes(config);
    social::configure_routes(config);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.add_periodic_task(
        "delete_expired_credentials",
        CLEANUP_INTERVAL,
        delete_expired_credentials,
    );
    social::apple_tokens::register_jobs(registry);
}

async fn delete_expired_credentials(state: Data<AppState>) -> anyhow::Result<()> {
    codes::queries::delete_expired_codes(&state.background_pool).await?;
    sessions::queries::delete_expired_sessions(&state.background_pool).await?;
    social::queries::delete_expired_steps(&state.background_pool).await?;
    Ok(())
}

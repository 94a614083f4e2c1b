use anyhow::{bail, ensure};
use uuid::Uuid;

use super::queries;
use crate::accounts::email::Email;
use crate::config::DatabaseUrl;
use crate::database;
use crate::session::Role;

#[derive(clap::Args)]
pub struct RoleGrant {
    /// The email address of a user who has signed in
    pub email: Email,
    /// The role to add to the user's roles
    pub role: Role,
    /// The brand that a brand_manager acts for
    #[arg(long)]
    pub brand_id: Option<Uuid>,
}

pub async fn grant_role(database_url: &DatabaseUrl, grant: &RoleGrant) -> anyhow::Result<()> {
    ensure!(
        (grant.role == Role::BrandManager) == grant.brand_id.is_some(),
        "--brand-id is required for brand_manager and invalid for other roles"
    );
    let mut connection = database::connect(database_url).await?;
    match queries::add_role(&mut connection, grant).await {
        Ok(true) => Ok(()),
        Ok(false) => bail!(
            "no user has the email {}; sign in to the app with it first",
            grant.email.as_str()
        ),
        Err(sqlx::Error::Database(error)) if error.is_foreign_key_violation() => {
            bail!("--brand-id is not the ID of a brand")
        }
        Err(error) => Err(error.into()),
    }
}

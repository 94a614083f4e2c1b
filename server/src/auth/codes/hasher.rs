use std::sync::Arc;

use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use argon2::{Algorithm, Argon2, Params, Version};
use tokio::sync::Semaphore;

use super::models::Code;
use crate::config::SessionSecret;

/// Runs Argon2 on the blocking pool, one hash per CPU at a time, since each takes 19 MiB.
pub struct CodeHasher {
    /// Keys the hash, so that a copy of the database does not suffice to try all million codes.
    secret: SessionSecret,
    permits: Arc<Semaphore>,
}

impl CodeHasher {
    pub fn new(secret: SessionSecret) -> std::io::Result<Self> {
        let cpu_count = std::thread::available_parallelism()?.get();
        Ok(Self {
            secret,
            permits: Arc::new(Semaphore::new(cpu_count)),
        })
    }

    pub async fn hash_code(&self, code: Code) -> anyhow::Result<String> {
        self.run_blocking(move |argon2| {
            Ok(argon2.hash_password(code.as_str().as_bytes())?.to_string())
        })
        .await
    }

    pub async fn verify_code(&self, code: Code, code_hash: String) -> anyhow::Result<bool> {
        self.run_blocking(move |argon2| {
            let parsed_hash = PasswordHash::new(&code_hash)?;
            Ok(argon2
                .verify_password(code.as_str().as_bytes(), &parsed_hash)
                .is_ok())
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        operation: impl FnOnce(Argon2) -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.permits.clone().acquire_owned().await?;
        let secret = self.secret.clone();
        tokio::task::spawn_blocking(move || {
            // The task holds the permit, because it outlives a cancelled request.
            let _permit = permit;
            let (algorithm, version) = (Algorithm::default(), Version::default());
            operation(Argon2::new_with_secret(
                secret.as_bytes(),
                algorithm,
                version,
                Params::DEFAULT,
            )?)
        })
        .await?
    }
}

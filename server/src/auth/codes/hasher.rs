use std::cell::RefCell;
use std::num::NonZeroU32;

use anyhow::Context;
use argon2::password_hash::phc::{Output, ParamsString, PasswordHash, Salt};
use argon2::{Algorithm, Argon2, Block, Params, Version};

use super::models::Code;
use crate::config::SessionSecret;
use crate::cpu_pool::{CpuPool, CpuPoolOptions, Reservation, count_cpus};
use crate::error::ApiResult;

const ALGORITHM: Algorithm = Algorithm::Argon2id;
const VERSION: Version = Version::V0x13;
const PARAMS: Params = Params::DEFAULT;
/// About two seconds of work for four CPUs.
const MAX_PENDING_HASHES: NonZeroU32 = NonZeroU32::new(256).expect("256 is not zero");

thread_local! {
    /// Argon2's 19 MiB of working memory. Allocated per hash, it would fragment glibc's heap, which
    /// does not reuse a freed block for an aligned allocation of the same size.
    static MEMORY_BLOCKS: RefCell<Vec<Block>> = RefCell::new(vec![Block::new(); PARAMS.block_count()]);
}

/// Runs Argon2 on one thread per CPU.
pub struct CodeHasher {
    /// Keys the hash, so that a copy of the database does not suffice to try all million codes.
    secret: SessionSecret,
    pool: CpuPool,
}

/// The right to compute one hash.
pub struct HashReservation<'hasher> {
    secret: SessionSecret,
    reservation: Reservation<'hasher>,
}

impl CodeHasher {
    pub fn new(secret: SessionSecret) -> anyhow::Result<Self> {
        let pool = CpuPool::new(CpuPoolOptions {
            thread_name: "code-hasher",
            thread_count: count_cpus(),
            priority: None,
            max_task_count: MAX_PENDING_HASHES,
        })?;
        Ok(Self { secret, pool })
    }

    /// Call it before counting a request against a quota, so that a 503 uses none.
    pub fn reserve_hash(&self) -> ApiResult<HashReservation<'_>> {
        Ok(HashReservation {
            secret: self.secret.clone(),
            reservation: self.pool.reserve_task()?,
        })
    }
}

impl HashReservation<'_> {
    /// Returns a PHC string.
    pub async fn hash_code(self, code: Code) -> anyhow::Result<String> {
        let salt = Salt::generate();
        let code_hash = PasswordHash {
            algorithm: ALGORITHM.ident(),
            version: Some(VERSION.into()),
            params: ParamsString::try_from(&PARAMS)?,
            salt: Some(salt),
            hash: Some(self.compute_output(code, salt).await?),
        };
        Ok(code_hash.to_string())
    }

    pub async fn verify_code(self, code: Code, code_hash: &str) -> anyhow::Result<bool> {
        let stored = PasswordHash::new(code_hash)?;
        let salt = stored.salt.context("code_hash has no salt")?;
        // `Output` compares in constant time.
        Ok(Some(self.compute_output(code, salt).await?) == stored.hash)
    }

    async fn compute_output(self, code: Code, salt: Salt) -> anyhow::Result<Output> {
        let secret = self.secret;
        let task = move || {
            let argon2 = Argon2::new_with_secret(secret.as_bytes(), ALGORITHM, VERSION, PARAMS)?;
            let mut output = [0; Params::DEFAULT_OUTPUT_LEN];
            MEMORY_BLOCKS.with_borrow_mut(|blocks| {
                let code = code.as_str().as_bytes();
                argon2.hash_password_into_with_memory(code, &salt, &mut output, blocks)
            })?;
            Ok(Output::new(&output)?)
        };
        self.reservation.run_task(task).await?
    }
}

#[cfg(test)]
mod tests {
    use argon2::password_hash::PasswordVerifier;

    use super::*;

    const SECRET: &str = "a-session-secret-for-tests-only!";

    #[tokio::test]
    async fn a_hash_is_a_standard_argon2_phc_string() {
        let hasher = CodeHasher::new(SECRET.parse().unwrap()).unwrap();
        let code = Code::generate();

        let reservation = hasher.reserve_hash().unwrap();
        let code_hash = reservation.hash_code(code.clone()).await.unwrap();

        let argon2 =
            Argon2::new_with_secret(SECRET.as_bytes(), ALGORITHM, VERSION, PARAMS).unwrap();
        let verification = argon2.verify_password(code.as_str().as_bytes(), code_hash.as_str());
        assert!(verification.is_ok());
    }

    #[tokio::test]
    async fn a_hash_past_the_pending_limit_is_503() {
        let hasher = CodeHasher::new(SECRET.parse().unwrap()).unwrap();
        let _reservations: Vec<_> = (0..MAX_PENDING_HASHES.get())
            .map(|_| hasher.reserve_hash().unwrap())
            .collect();

        let error = hasher.reserve_hash().err().unwrap();

        assert_eq!(error.status.as_u16(), 503);
    }
}

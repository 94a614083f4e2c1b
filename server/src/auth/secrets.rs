//! Opaque 256-bit tokens. Their entropy makes a fast, unsalted hash safe to store.

use anyhow::Context;
use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use hmac::{Hmac, KeyInit, Mac};
use sha2::{Digest, Sha256};

use crate::config::SessionSecret;

pub fn generate_token() -> String {
    URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

pub fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}

/// Derives the refresh token that replaces `token`. Every retry of a refresh therefore receives
/// the same successor, although the database holds only its hash.
pub fn derive_successor(secret: &SessionSecret, token: &str) -> anyhow::Result<String> {
    let tag = compute_keyed_hash(secret, "refresh_token:", token.as_bytes())?;
    Ok(URL_SAFE_NO_PAD.encode(tag))
}

/// HMAC-SHA256. `domain` separates the uses of `secret`.
pub fn compute_keyed_hash(
    secret: &SessionSecret,
    domain: &str,
    value: &[u8],
) -> anyhow::Result<Vec<u8>> {
    let tag = Hmac::<Sha256>::new_from_slice(secret.as_bytes())
        .context("SESSION_SECRET is not a valid HMAC key")?
        .chain_update(domain)
        .chain_update(value)
        .finalize();
    Ok(tag.into_bytes().to_vec())
}

/// The S256 transformation of RFC 7636.
pub fn compute_code_challenge(code_verifier: &str) -> String {
    URL_SAFE_NO_PAD.encode(hash_token(code_verifier))
}

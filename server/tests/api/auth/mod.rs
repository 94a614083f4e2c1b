mod apple_tokens;
mod code_requests;
mod code_verification;
pub mod fixture;
mod id_tokens;
mod provider;
mod sessions;
mod social_accounts;
mod social_flow;

//! The Twofold server.

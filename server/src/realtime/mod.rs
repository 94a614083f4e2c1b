//! The Socket.IO server. See docs/realtime.md.

mod connection;
mod driver;
mod emitter;
mod handlers;
mod queries;
mod resync;
mod revocation;
mod server;
mod upgrade;

pub use emitter::{LocalSocket, Realtime};
pub use handlers::{SocketContext, SocketHandlers};
pub use server::start_server;

type Adapter = socketioxide_postgres::CustomPostgresAdapter<
    socketioxide::adapter::Emitter,
    driver::ReconnectingDriver,
>;
type Socket = socketioxide::extract::SocketRef<Adapter>;

const NAMESPACE: &str = "/";

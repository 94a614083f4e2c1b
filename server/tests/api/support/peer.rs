//! A second server on the database of a `TestApp`, with the test's own jobs or socket handlers.

use actix_web::web::Data;
use tokio::sync::oneshot;
use tokio_util::sync::{CancellationToken, DropGuard};
use twofold_server::config::Config;
use twofold_server::state::AppState;

use super::{TestApp, build_runtime, build_variables};

/// Dropping it aborts its tasks and closes its connections, like SIGKILL.
pub struct PeerServer {
    _kill_guard: DropGuard,
}

impl TestApp {
    /// Calls `start` with a new `AppState`, on a runtime of its own.
    pub async fn spawn_peer(
        &self,
        start: impl AsyncFnOnce(&Data<AppState>) -> anyhow::Result<()> + Send + 'static,
    ) -> PeerServer {
        let variables = build_variables(&self.database.url, self.media_directory.path());
        let config = Config::read(variables.into_iter().collect()).unwrap();
        let (peer_sender, peer) = oneshot::channel();
        std::thread::spawn(move || {
            build_runtime().block_on(async {
                start(&Data::new(AppState::new(config).unwrap()))
                    .await
                    .unwrap();
                let kill_signal = CancellationToken::new();
                let _kill_guard = kill_signal.clone().drop_guard();
                if peer_sender.send(PeerServer { _kill_guard }).is_ok() {
                    kill_signal.cancelled().await;
                }
            });
        });
        peer.await.expect("the peer did not start")
    }
}

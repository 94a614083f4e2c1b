//! Two servers on one database. The second has an `echo` event and two listeners.

use std::net::TcpListener;

use actix_web::web::Data;
use serde::Deserialize;
use twofold_server::error::ApiResult;
use twofold_server::realtime::{self, SocketContext, SocketHandlers};
use twofold_server::state::AppState;
use twofold_server::validation::Text;

use crate::support::*;

pub struct Cluster {
    _peer: PeerServer,
    peer_socket_url: String,
    pub app: TestApp,
    pub member: TestUser,
}

impl Cluster {
    pub async fn spawn() -> Self {
        let app = TestApp::spawn().await;
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let mut handlers = SocketHandlers::default();
        handlers.add_event("echo", echo_text);
        handlers.add_listener("greetings", greet_users);
        handlers.add_listener("news", deliver_news);
        Self {
            peer_socket_url: format!("http://{}", listener.local_addr().unwrap()),
            _peer: app
                .spawn_peer(async move |state| {
                    realtime::start_server(listener, state, handlers).await
                })
                .await,
            member: app.create_member().await,
            app,
        }
    }

    pub async fn connect_to_peer(&self, user: &TestUser, language: Option<&str>) -> TestSocket {
        let auth = json!({ "token": user.access_token, "language": language });
        TestSocket::connect(&self.peer_socket_url, auth)
            .await
            .unwrap()
    }

    /// Makes the second server emit the event `news`.
    pub async fn emit_news(&self, user_ids: &[Uuid], text: &str) {
        let sql = format!("NOTIFY news, '{}'", json!([user_ids, text]));
        self.app.execute_sql(sql).await;
    }
}

#[derive(Deserialize)]
struct EchoRequest {
    text: Text<1, 10>,
}

async fn echo_text(context: SocketContext, request: EchoRequest) -> ApiResult<Value> {
    Ok(json!({ "text": request.text, "userId": context.user_id }))
}

async fn greet_users(state: Data<AppState>, user_ids: Vec<Uuid>) -> anyhow::Result<()> {
    for socket in state.realtime.find_local_sockets(&user_ids) {
        socket.emit("greeting", &socket.language.select("Hello", "안녕하세요"));
    }
    Ok(())
}

async fn deliver_news(
    state: Data<AppState>,
    (user_ids, text): (Vec<Uuid>, String),
) -> anyhow::Result<()> {
    for socket in state.realtime.find_local_sockets(&user_ids) {
        socket.emit("news", &text);
    }
    Ok(())
}

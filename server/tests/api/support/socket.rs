//! A minimal Socket.IO client: WebSocket transport, default namespace, text packets.

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async_with_config};

use super::{TestApp, TestUser, WAIT_TIMEOUT};

const OPEN: &str = "0";
const PING: &str = "2";
const PONG: &str = "3";
const CONNECT: &str = "40";
const DISCONNECT: &str = "41";
const EVENT: &str = "42";
const ACK: &str = "43";
const CONNECT_ERROR: &str = "44";

impl TestApp {
    pub async fn connect_socket(&self, user: &TestUser) -> TestSocket {
        self.try_connect_socket(user).await.unwrap()
    }

    /// The error is the code with which the server refused the handshake.
    pub async fn try_connect_socket(&self, user: &TestUser) -> Result<TestSocket, String> {
        TestSocket::connect(&self.socket_url, json!({ "token": user.access_token })).await
    }

    pub async fn connect_socket_in(&self, user: &TestUser, language: &str) -> TestSocket {
        let auth = json!({ "token": user.access_token, "language": language });
        TestSocket::connect(&self.socket_url, auth).await.unwrap()
    }
}

#[derive(Debug)]
pub struct TestSocket {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
    /// Received and not yet returned, oldest first.
    events: Vec<(String, Value)>,
    last_ack_id: u32,
}

impl TestSocket {
    /// Sends the handshake `auth`. The error is the message of the server's `connect_error`.
    pub async fn connect(socket_url: &str, auth: Value) -> Result<Self, String> {
        let url = socket_url.replacen("http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket";
        let (stream, _) = connect_async_with_config(url, None, true).await.unwrap();
        let mut socket = Self {
            stream,
            events: Vec::new(),
            last_ack_id: 0,
        };
        socket.wait_for_packet(OPEN).await;
        socket.send_packet(format!("{CONNECT}{auth}")).await;
        let reply = socket.receive_packet("the handshake reply").await.unwrap();
        match reply.strip_prefix(CONNECT_ERROR).map(str::parse::<Value>) {
            Some(error) => Err(error.unwrap()["message"].as_str().unwrap().to_owned()),
            None => Ok(socket),
        }
    }

    /// Emits `event` and returns its acknowledgement.
    pub async fn emit(&mut self, event: &str, payload: Value) -> Value {
        self.last_ack_id += 1;
        let ack_id = self.last_ack_id;
        self.send_packet(format!("{EVENT}{ack_id}{}", json!([event, payload])))
            .await;
        self.wait_for_packet(&format!("{ACK}{ack_id}")).await[0].take()
    }

    /// Removes the oldest received `event` and returns its payload.
    pub async fn wait_for_event(&mut self, event: &str) -> Value {
        loop {
            if let Some(index) = self.events.iter().position(|(name, _)| name == event) {
                return self.events.remove(index).1;
            }
            let packet = self.receive_packet(event).await;
            assert!(packet.is_some(), "disconnected while waiting for {event}");
        }
    }

    pub async fn wait_for_disconnect(&mut self) {
        while self.receive_packet("the disconnect").await.is_some() {}
    }

    async fn wait_for_packet(&mut self, prefix: &str) -> Value {
        loop {
            let packet = self.receive_packet(&format!("packet {prefix}")).await;
            if let Some(body) = packet
                .expect("the socket disconnected")
                .strip_prefix(prefix)
            {
                return body.parse().unwrap();
            }
        }
    }

    async fn send_packet(&mut self, packet: String) {
        self.stream.send(Message::text(packet)).await.unwrap();
    }

    /// Returns `None` once the server has disconnected.
    async fn receive_packet(&mut self, description: &str) -> Option<String> {
        let packet = timeout(WAIT_TIMEOUT, self.skip_pings())
            .await
            .unwrap_or_else(|_| panic!("timed out waiting for {description}"))?;
        if let Some(event) = packet.strip_prefix(EVENT) {
            self.events.push(serde_json::from_str(event).unwrap());
        }
        (packet != DISCONNECT).then_some(packet)
    }

    async fn skip_pings(&mut self) -> Option<String> {
        while let Some(Ok(Message::Text(packet))) = self.stream.next().await {
            if packet != PING {
                return Some(packet.to_string());
            }
            self.send_packet(PONG.to_owned()).await;
        }
        None
    }
}

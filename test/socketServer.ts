import type { ErrorBody } from '@/api/generated/types.gen';
import type { ClientEvents, ServerEvents } from '@/realtime/events';

import { api } from './api/server';

type Acknowledgement<Name extends keyof ClientEvents> =
  ClientEvents[Name]['result'] | { error: ErrorBody };

/** A promise that never settles stands for a lost acknowledgement. */
type EventHandler<Name extends keyof ClientEvents> = (
  payload: ClientEvents[Name]['payload'],
) => Acknowledgement<Name> | Promise<Acknowledgement<Name>>;

/** Packet prefixes of the Engine.IO and Socket.IO protocols. */
const PACKET = {
  open: '0',
  connect: '40',
  disconnect: '41',
  event: '42',
  ack: '43',
  refusal: '44',
};

// The fake sends no pings, so it announces an interval that no test reaches.
const OPEN_PAYLOAD = { sid: 'engine', upgrades: [], pingInterval: 1e9, pingTimeout: 1e9 };

/** Replaces the global WebSocket, so that tests run the real Socket.IO client. */
export class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: object) => void;
  onerror?: (event: object) => void;
  private isClosed = false;

  constructor() {
    setTimeout(() => {
      if (this.isClosed) return;
      if (!api.isReachable) return this.onerror?.({});
      this.onopen?.();
      this.deliverPacket(PACKET.open, OPEN_PAYLOAD);
    });
  }

  send(packet: string) {
    void Promise.resolve().then(() => socketServer.handlePacket(this, packet));
  }

  close() {
    this.isClosed = true;
    socketServer.connections.delete(this);
  }

  deliverPacket(prefix: string, payload?: unknown) {
    if (!this.isClosed) this.onmessage?.({ data: prefix + (JSON.stringify(payload) ?? '') });
  }
}

class SocketServer {
  readonly connections = new Set<FakeWebSocket>();
  handshakes: { token: string; language: string }[] = [];
  /** Every event that the app emitted, as `[name, payload]`. */
  receivedEvents: [string, unknown][] = [];
  private handlers: { [Name in keyof ClientEvents]?: EventHandler<Name> } = {};

  reset() {
    this.connections.clear();
    this.handshakes = [];
    this.receivedEvents = [];
    this.handlers = {};
  }

  on<Name extends keyof ClientEvents>(name: Name, handler: EventHandler<Name>) {
    this.handlers = { ...this.handlers, [name]: handler };
  }

  /** Sends an event to the connected app. A disconnected app misses it. */
  emit<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) {
    this.connections.forEach((socket) => socket.deliverPacket(PACKET.event, [name, payload]));
  }

  /** Ends every connection as the server does when a token expires. */
  disconnectClients() {
    this.connections.forEach((socket) => socket.deliverPacket(PACKET.disconnect));
    this.connections.clear();
  }

  /** Ends every connection as a network failure does. */
  dropConnections() {
    this.connections.forEach((socket) => socket.onclose?.({}));
    this.connections.clear();
  }

  async handlePacket(socket: FakeWebSocket, packet: string) {
    const [, prefix, acknowledgementId, json] = /^(\d\d)(\d*)(.*)$/s.exec(packet) ?? [];
    if (prefix === PACKET.connect) this.handleHandshake(socket, JSON.parse(json!));
    if (prefix !== PACKET.event) return;
    const [name, payload]: [keyof ClientEvents, never] = JSON.parse(json!);
    this.receivedEvents.push([name, payload]);
    const result = await this.handlers[name]?.(payload);
    socket.deliverPacket(PACKET.ack + acknowledgementId, [result]);
  }

  private handleHandshake(socket: FakeWebSocket, auth: { token: string; language: string }) {
    this.handshakes.push(auth);
    if (api.validAccessTokens.has(auth.token)) {
      this.connections.add(socket);
      socket.deliverPacket(PACKET.connect, { sid: 'socket' });
    } else {
      socket.deliverPacket(PACKET.refusal, { message: 'unauthenticated' });
    }
  }
}

export const socketServer = new SocketServer();

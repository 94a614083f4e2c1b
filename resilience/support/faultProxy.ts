import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';

import type { CleanupStack } from '../../dev/stack/command';
import { loopbackHost } from '../../dev/stack/httpServer';
import { findFreePort } from '../../dev/stack/stack';

/** A TCP proxy in front of a service on loopback, which makes that service unreachable or slow. */
export class FaultProxy {
  private readonly server = createServer((client) => void this.forwardConnection(client));
  private readonly clients = new Set<Socket>();
  private responseDelayMs = 0;
  private delayController = new AbortController();

  private constructor(
    private readonly serviceUrl: URL,
    private readonly port: number,
  ) {}

  static async start(cleanup: CleanupStack, serviceUrl: string): Promise<FaultProxy> {
    const proxy = new FaultProxy(new URL(serviceUrl), await findFreePort());
    cleanup.defer(() => proxy.refuseConnections());
    await proxy.restore();
    return proxy;
  }

  /** The service's URL, through this proxy. */
  get url(): string {
    return `${this.serviceUrl.protocol}//${loopbackHost}:${this.port}`;
  }

  /** Closes the port and every open connection. */
  refuseConnections(): void {
    this.server.close();
    for (const client of this.clients) client.destroy();
  }

  /** Delays each chunk from the service. The default exceeds every timeout of the server. */
  delayResponses(delayMs = 3_600_000): void {
    this.responseDelayMs = delayMs;
  }

  /** Accepts connections again, and forwards the delayed responses at once. */
  async restore(): Promise<void> {
    this.responseDelayMs = 0;
    this.delayController.abort();
    this.delayController = new AbortController();
    if (!this.server.listening)
      await once(this.server.listen(this.port, loopbackHost), 'listening');
  }

  private async forwardConnection(client: Socket): Promise<void> {
    const service = connect(Number(this.serviceUrl.port), loopbackHost);
    this.clients.add(client);
    // Either side may reset the connection, which ends both pipelines with an error.
    await Promise.allSettled([
      pipeline(client, service),
      pipeline(service, (chunks) => this.delayChunks(chunks), client),
    ]);
    this.clients.delete(client);
  }

  private async *delayChunks(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      const options = { signal: this.delayController.signal, ref: false };
      if (this.responseDelayMs > 0) {
        await Promise.allSettled([setTimeout(this.responseDelayMs, undefined, options)]);
      }
      yield chunk;
    }
  }
}

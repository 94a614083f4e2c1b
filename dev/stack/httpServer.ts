import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { CleanupStack } from './command';

export const loopbackHost = '127.0.0.1';

/** Serves `listener` on a free port of `listenHost` until `cleanup` runs, and returns the port. */
export async function startHttpServer(
  cleanup: CleanupStack,
  listener: RequestListener,
  listenHost = loopbackHost,
): Promise<number> {
  const server = createServer(listener).listen(0, listenHost);
  await once(server, 'listening');
  cleanup.defer(() => server.close().closeAllConnections());
  return (server.address() as AddressInfo).port;
}

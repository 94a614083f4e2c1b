import type { Stack } from '../../dev/stack/stack';
import { offlineFailure, unavailableFailure } from './failures';
import type { FaultProxy } from './faultProxy';
import type { PostgresInstance, ShutdownMode } from './postgres';

export interface Fault {
  inject: () => unknown;
  recover: () => unknown;
}

function createServerCrash({ server }: Stack): Fault {
  return { inject: () => server.stop('SIGKILL'), recover: () => server.start() };
}

function createDatabaseRestart(postgres: PostgresInstance, mode: ShutdownMode): Fault {
  return { inject: () => postgres.stop(mode), recover: () => postgres.start() };
}

/** The ways in which a process ends, each with the failure that a member sees meanwhile. */
export const processFaults = [
  {
    name: 'SIGKILL of the server',
    createFault: (stack: Stack) => createServerCrash(stack),
    expectedFailure: offlineFailure,
  },
  {
    name: 'a PostgreSQL restart',
    createFault: (_: Stack, postgres: PostgresInstance) => createDatabaseRestart(postgres, 'fast'),
    expectedFailure: unavailableFailure,
  },
  {
    name: 'a PostgreSQL crash',
    createFault: (_: Stack, postgres: PostgresInstance) =>
      createDatabaseRestart(postgres, 'immediate'),
    expectedFailure: unavailableFailure,
  },
];

/** The ways in which the service behind a proxy fails. */
export const serviceFaults = [
  {
    name: 'down',
    createFault: (proxy: FaultProxy): Fault => ({
      inject: () => proxy.refuseConnections(),
      recover: () => proxy.restore(),
    }),
  },
  {
    name: 'unresponsive',
    createFault: (proxy: FaultProxy): Fault => ({
      inject: () => proxy.delayResponses(),
      recover: () => proxy.restore(),
    }),
  },
];

import type { Handlers } from '../server';

export const handlers: Handlers = {
  getHealth: () => ({ status: 'ok' }),
  getConfig: () => ({
    socketUrl: 'http://socket.test',
    serverTime: new Date().toISOString(),
    socialProviders: [],
  }),
};

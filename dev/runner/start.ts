import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startOpenIdProvider } from '../openIdProvider';
import { runCommand } from '../stack/command';
import { getDatabaseUrl } from '../stack/database';
import { runExpo } from '../stack/expo';
import { loopbackHost } from '../stack/httpServer';
import { devDirectory, localDirectory } from '../stack/paths';
import { buildServer } from '../stack/serverBuild';
import { type Hosts, loopbackHosts, startStack } from '../stack/stack';
import { startCodeRelay } from './codeRelay';
import { mediaDirectory, prepareDevelopmentDatabase, seedIfEmpty } from './developmentData';
import { type Ports, selectHosts, selectPorts } from './network';

const logPath = path.join(localDirectory, 'server.log');

function printAddresses(hosts: Hosts, ports: Ports): void {
  const phoneAddress =
    hosts === loopbackHosts
      ? 'unavailable on loopback'
      : `exp://${hosts.public}:${ports.expo} in Expo Go, on the same network`;
  console.log(`
Twofold is running. Press Ctrl-C to stop.

  Browser     http://localhost:${ports.expo}
  Phone       ${phoneAddress}
  Mail inbox  http://${loopbackHost}:${ports.inbox}
  API         http://${hosts.public}:${ports.api}
  Server log  ${path.relative(process.cwd(), logPath)}

Tap "Test logins" on the sign-in screen, or use any address and read its code in the inbox.
`);
}

runCommand(async (cleanup) => {
  const { values: options } = parseArgs({
    options: {
      localhost: { type: 'boolean', default: false },
      'lan-address': { type: 'string' },
      'free-ports': { type: 'boolean', default: false },
      'skip-seed': { type: 'boolean', default: false },
    },
  });
  const hosts = selectHosts(options.localhost, options['lan-address']);
  const ports = await selectPorts(hosts, options['free-ports']);
  await prepareDevelopmentDatabase();
  await buildServer();

  const webOrigins = [...new Set(['localhost', loopbackHost, hosts.public])].map(
    (host) => `http://${host}:${ports.expo}`,
  );
  const appOrigins = [...webOrigins, `exp://${hosts.public}:${ports.expo}`];
  const openIdProvider = await startOpenIdProvider(cleanup, hosts.public, ports.openId);

  mkdirSync(localDirectory, { recursive: true });
  writeFileSync(logPath, '');
  const stack = await startStack(cleanup, {
    databaseUrl: getDatabaseUrl(),
    mediaDirectory,
    logPath,
    hosts,
    ports,
    environment: {
      ...openIdProvider.serverEnvironment,
      CORS_ALLOWED_ORIGINS: webOrigins.join(','),
      OIDC_REDIRECT_URIS: appOrigins.map((origin) => `${origin}/`).join(','),
    },
  });
  if (!options['skip-seed']) await seedIfEmpty(stack);

  const codeRelayUrl = await startCodeRelay(cleanup, stack.mailCatcher, hosts, webOrigins);
  const hostArgument = hosts === loopbackHosts ? '--localhost' : '--lan';
  const expo = runExpo(
    cleanup,
    devDirectory,
    ['start', '--go', hostArgument, `--port=${ports.expo}`],
    {
      EXPO_PUBLIC_API_URL: `http://${hosts.public}:${ports.api}`,
      EXPO_PUBLIC_CODE_RELAY_URL: codeRelayUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: hosts.public,
    },
  );
  printAddresses(hosts, ports);
  await Promise.race([expo, stack.server.rejectOnExit()]);
});

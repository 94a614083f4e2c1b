import { networkInterfaces } from 'node:os';

import getPort from 'get-port';

import { SetupError } from '../stack/command';
import { type Hosts, loopbackHosts } from '../stack/stack';

const defaultPorts = { api: 8080, socket: 8090, expo: 8081, inbox: 1080, openId: 8070 };

export type Ports = typeof defaultPorts;

/** Returns loopback if `isLocalhost` is set or the machine is on no network. */
export function selectHosts(isLocalhost: boolean, lanAddress = findLanAddress()): Hosts {
  return isLocalhost || !lanAddress ? loopbackHosts : { listen: '0.0.0.0', public: lanAddress };
}

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Returns the default ports. A busy one is an error, or is replaced if `allowsOtherPorts` is set. */
export async function selectPorts(hosts: Hosts, allowsOtherPorts: boolean): Promise<Ports> {
  const ports = { ...defaultPorts };
  for (const name of Object.keys(ports) as (keyof Ports)[]) {
    ports[name] = await getPort({ host: hosts.listen, port: defaultPorts[name] });
    if (ports[name] !== defaultPorts[name] && !allowsOtherPorts) {
      throw new SetupError(
        `Port ${defaultPorts[name]} is in use. Stop the process that listens on it, or run \`npm run dev -- --free-ports\`.`,
      );
    }
  }
  return ports;
}

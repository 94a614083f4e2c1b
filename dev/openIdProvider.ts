import { generateKeyPairSync } from 'node:crypto';

import type { MutableToken } from 'oauth2-mock-server';

import type { SocialProvider } from '@/api/generated/types.gen';

import type { CleanupStack } from './stack/command';
import { loopbackHost } from './stack/httpServer';

const providers: SocialProvider[] = ['kakao', 'google', 'apple'];

interface OpenIdProvider {
  /** The variables that point the server's three providers at this one. */
  serverEnvironment: Record<string, string>;
}

/**
 * Runs a provider until `cleanup` runs. It approves every request, as `<provider>.user@example.com`.
 * Both the server and the user's browser must reach `host`.
 */
export async function startOpenIdProvider(
  cleanup: CleanupStack,
  host = loopbackHost,
  port = 0,
): Promise<OpenIdProvider> {
  const { OAuth2Server } = await import('oauth2-mock-server');
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  server.service.on('beforeTokenSigning', setIdentityClaims);
  await server.start(port, host);
  cleanup.defer(() => server.stop());
  server.issuer.url = `http://${host}:${server.address().port}`;
  return { serverEnvironment: buildServerEnvironment(server.issuer.url) };
}

/** A provider's client ID is its name, so the audience tells which button was pressed. */
function setIdentityClaims({ payload }: MutableToken): void {
  const subject = `${payload.aud}.user`;
  Object.assign(payload, { sub: subject, email: `${subject}@example.com`, email_verified: true });
}

function buildServerEnvironment(issuerUrl: string): Record<string, string> {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const environment: Record<string, string> = {
    OIDC_KAKAO_CLIENT_SECRET: 'unchecked',
    OIDC_GOOGLE_CLIENT_SECRET: 'unchecked',
    OIDC_APPLE_TEAM_ID: 'unchecked',
    OIDC_APPLE_KEY_ID: 'unchecked',
    OIDC_APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  for (const provider of providers) {
    environment[`OIDC_${provider.toUpperCase()}_ISSUER`] = issuerUrl;
    environment[`OIDC_${provider.toUpperCase()}_CLIENT_ID`] = provider;
  }
  return environment;
}

import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { randomUUID } from 'expo-crypto';

import { ApiError } from '@/api/errors';
import { exchangeSocialCode } from '@/api/generated/sdk.gen';
import type { PendingLink, SignIn, SocialProvider } from '@/api/generated/types.gen';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/types';

/** The S256 transformation of RFC 7636. */
function computeCodeChallenge(codeVerifier: string): string {
  const base64 = btoa(String.fromCharCode(...sha256(utf8ToBytes(codeVerifier))));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function createProviderError(provider: SocialProvider): ApiError {
  const t = i18n.getFixedT(null, 'auth');
  const message = t('signIn.providerFailed', { provider: t(`providers.${provider}`) });
  return new ApiError({ code: 'provider_error', message });
}

/** Runs the provider's sign-in in the system browser. Returns null when the user cancels. */
export async function authorizeWithProvider(
  { apiUrl, authBrowser }: Services,
  provider: SocialProvider,
): Promise<SignIn | PendingLink | null> {
  const codeVerifier = randomUUID() + randomUUID();
  const startQuery = new URLSearchParams({
    codeChallenge: computeCodeChallenge(codeVerifier),
    redirectUri: authBrowser.getRedirectUri(),
  });
  const redirectUrl = await authBrowser.openSession(
    `${apiUrl}/auth/social/${provider}/start?${startQuery}`,
  );
  if (!redirectUrl) return null;

  const { searchParams } = new URL(redirectUrl);
  if (searchParams.get('error') === 'cancelled') return null;
  const code = searchParams.get('code');
  if (!code) throw createProviderError(provider);

  const { data: result } = await exchangeSocialCode({ body: { code, codeVerifier } });
  return result;
}

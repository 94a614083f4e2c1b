import { toApiError } from '@/api/errors';
import { refreshSession } from '@/api/generated/sdk.gen';
import type { SessionTokens } from '@/api/generated/types.gen';

export interface Credentials {
  getTokens(): SessionTokens;
  /** Resolves with an access token newer than `rejectedToken`. Concurrent calls share one request. */
  renewAccessToken(rejectedToken: string): Promise<string>;
}

interface CredentialCallbacks {
  onRotate(tokens: SessionTokens): Promise<void>;
  /** The server answered the refresh with 401. */
  onRevoke(): void;
}

export function createCredentials(
  initialTokens: SessionTokens,
  { onRotate, onRevoke }: CredentialCallbacks,
): Credentials {
  let tokens = initialTokens;
  let pendingRefresh: Promise<string> | null = null;

  async function refreshTokens(): Promise<string> {
    try {
      const response = await refreshSession({ body: { refreshToken: tokens.refreshToken } });
      tokens = response.data;
      // The new tokens are stored before their first use, after which the old ones are invalid.
      await onRotate(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (toApiError(error).status === 401) onRevoke();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    getTokens: () => tokens,
    async renewAccessToken(rejectedToken) {
      if (rejectedToken === tokens.accessToken) pendingRefresh ??= refreshTokens();
      return pendingRefresh ?? tokens.accessToken;
    },
  };
}

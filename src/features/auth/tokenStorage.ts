import { deleteSession } from '@/api/generated/sdk.gen';
import type { SessionTokens } from '@/api/generated/types.gen';
import { parseStoredJson } from '@/query/userStorage';
import type { Keychain } from '@/services/types';

const SESSION_KEY = 'session';
const PENDING_SIGN_OUTS_KEY = 'pending-sign-outs';

export interface StoredSession {
  userId: string;
  tokens: SessionTokens;
}

export async function loadStoredSession(keychain: Keychain): Promise<StoredSession | undefined> {
  return parseStoredJson(await keychain.getItem(SESSION_KEY));
}

export function saveStoredSession(keychain: Keychain, session: StoredSession): Promise<void> {
  return keychain.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeStoredSession(keychain: Keychain): Promise<void> {
  return keychain.removeItem(SESSION_KEY);
}

async function loadPendingSignOuts(keychain: Keychain): Promise<string[]> {
  return parseStoredJson(await keychain.getItem(PENDING_SIGN_OUTS_KEY)) ?? [];
}

/** Records that the server has yet to revoke the session of `refreshToken`. */
export async function addPendingSignOut(keychain: Keychain, refreshToken: string): Promise<void> {
  const refreshTokens = [...(await loadPendingSignOuts(keychain)), refreshToken];
  await keychain.setItem(PENDING_SIGN_OUTS_KEY, JSON.stringify(refreshTokens));
}

/** Revokes the recorded sessions, and with them their push tokens. A failed one stays recorded. */
export async function sendPendingSignOuts(keychain: Keychain): Promise<void> {
  for (const refreshToken of await loadPendingSignOuts(keychain)) {
    const [result] = await Promise.allSettled([deleteSession({ body: { refreshToken } })]);
    if (result.status === 'rejected') continue;
    const pendingTokens = await loadPendingSignOuts(keychain);
    const remainingTokens = pendingTokens.filter((token) => token !== refreshToken);
    await keychain.setItem(PENDING_SIGN_OUTS_KEY, JSON.stringify(remainingTokens));
  }
}

import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import { createCredentials, type Credentials } from '@/api/credentials';
import { getAccountOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Account, SessionTokens } from '@/api/generated/types.gen';
import { setApiSession } from '@/api/httpClient';
import { startServerClock } from '@/api/serverClock';
import { saveStoredSession } from '@/features/auth/tokenStorage';
import { startCachePersistence } from '@/query/persistence';
import { parseStoredJson, type UserStorage } from '@/query/userStorage';
import type { Keychain } from '@/services/types';

// The account is stored apart from the query cache, which expires and is discarded by an update.
const ACCOUNT_KEY = 'account';

/** The resources that belong to one signed-in user. */
export interface UserSession {
  queryClient: QueryClient;
  storage: UserStorage;
  credentials: Credentials;
  close(): void;
}

interface UserSessionOptions {
  user: Account;
  tokens: SessionTokens;
  queryClient: QueryClient;
  storage: UserStorage;
  keychain: Keychain;
  onUserChange(user: Account): void;
  onRevoke(): void;
}

export function readStoredAccount(storage: UserStorage): Account | undefined {
  return parseStoredJson(storage.getItem(ACCOUNT_KEY));
}

export function storeAccount(storage: UserStorage, account: Account): void {
  storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

/** Restores the cache and clock, authenticates requests, and keeps the `GET /me` query active. */
export async function openUserSession(options: UserSessionOptions): Promise<UserSession> {
  const { user, queryClient, storage, keychain } = options;
  const stopCachePersistence = await startCachePersistence(queryClient, storage);
  const stopServerClock = startServerClock(storage);
  let isOpen = true;

  // A refresh can finish after sign-out, when its result must be ignored.
  const credentials = createCredentials(options.tokens, {
    async onRotate(tokens) {
      if (isOpen) await saveStoredSession(keychain, { userId: user.id, tokens });
    },
    onRevoke() {
      if (isOpen) options.onRevoke();
    },
  });
  const accountObserver = new QueryObserver(queryClient, {
    ...getAccountOptions(),
    initialData: user,
    initialDataUpdatedAt: 0,
    notifyOnChangeProps: ['data'],
  });
  setApiSession({
    credentials,
    storage,
    onForbidden: () => void accountObserver.refetch({ cancelRefetch: false }),
  });
  storeAccount(storage, user);
  const unsubscribeAccount = accountObserver.subscribe(({ data: account }) => {
    if (!account) return;
    storeAccount(storage, account);
    options.onUserChange(account);
  });

  return {
    queryClient,
    storage,
    credentials,
    close() {
      isOpen = false;
      setApiSession(null);
      unsubscribeAccount();
      stopCachePersistence();
      stopServerClock();
      storage.close();
      queryClient.clear();
    },
  };
}

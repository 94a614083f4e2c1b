import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Credentials } from '@/api/credentials';
import type { Account } from '@/api/generated/types.gen';
import { showToast } from '@/components/ui/Toast';
import { SessionStore } from '@/features/auth/SessionStore';
import { createQueryClient, type WriteFeedback } from '@/query/queryClient';
import { UserStorageContext } from '@/query/useStoredValue';
import { useServices } from '@/services/ServicesContext';

type SessionStatus = 'signedOut' | 'unregistered' | 'suspended' | 'signedIn';

interface Session extends Pick<SessionStore, 'signIn' | 'signOut' | 'updateUser'> {
  status: SessionStatus;
  user: Account | null;
  credentials: Credentials | null;
}

const toastFeedback: WriteFeedback = {
  showSuccess: (message) => showToast({ message, tone: 'success' }),
  showError: (message) => showToast({ message, tone: 'danger' }),
};

const SessionStoreContext = createContext<SessionStore | null>(null);

/** Restores the session, then renders `children` with the user's query client and storage. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [store] = useState(() => new SessionStore(services, toastFeedback));
  const [signedOutQueryClient] = useState(() => createQueryClient(toastFeedback));
  const { isRestored, session } = useSyncExternalStore(store.subscribe, store.getState);
  useEffect(() => store.start(), [store]);

  if (!isRestored) return null;
  return (
    <SessionStoreContext value={store}>
      <QueryClientProvider client={session?.queryClient ?? signedOutQueryClient}>
        <UserStorageContext value={session?.storage ?? null}>{children}</UserStorageContext>
      </QueryClientProvider>
    </SessionStoreContext>
  );
}

function useSessionStore(): SessionStore {
  const store = use(SessionStoreContext);
  if (!store) throw new Error('useSessionStore requires a SessionProvider ancestor');
  return store;
}

function getSessionStatus(user: Account | null): SessionStatus {
  if (!user) return 'signedOut';
  if (user.status === 'suspended') return 'suspended';
  return user.isRegistered ? 'signedIn' : 'unregistered';
}

export function useSession(): Session {
  const { subscribe, getState, signIn, signOut, updateUser } = useSessionStore();
  const { user, session } = useSyncExternalStore(subscribe, getState);
  const credentials = session?.credentials ?? null;
  return { status: getSessionStatus(user), user, credentials, signIn, signOut, updateUser };
}

/** The user, for a component behind the route guard. */
export function useCurrentUser(): Account {
  const { user } = useSession();
  // A closing sheet can render once more after sign-out.
  const [userAtMount] = useState(user);
  const currentUser = user ?? userAtMount;
  if (!currentUser) throw new Error('useCurrentUser requires a signed-in user');
  return currentUser;
}

import { onlineManager } from '@tanstack/react-query';

import { getAccountQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import type { Account, SessionTokens, SignIn } from '@/api/generated/types.gen';
import { configureApi } from '@/api/httpClient';
import {
  addPendingSignOut,
  loadStoredSession,
  removeStoredSession,
  saveStoredSession,
  sendPendingSignOuts,
} from '@/features/auth/tokenStorage';
import { openUserSession, readStoredAccount, type UserSession } from '@/features/auth/userSession';
import { i18n } from '@/i18n/i18n';
import { deleteUnreferencedPhotos } from '@/query/draftStorage';
import { startConnectivityMonitor } from '@/query/online';
import { createQueryClient, type WriteFeedback } from '@/query/queryClient';
import { eraseUserStorage, openUserStorage, type UserStorage } from '@/query/userStorage';
import type { Services } from '@/services/types';

interface SessionState {
  isRestored: boolean;
  user: Account | null;
  session: UserSession | null;
}

const SIGNED_OUT_STATE: SessionState = { isRestored: true, user: null, session: null };

/** Who is signed in. Its public methods are bound, so that they can be passed as callbacks. */
export class SessionStore {
  private state: SessionState = { ...SIGNED_OUT_STATE, isRestored: false };
  private readonly stateListeners = new Set<() => void>();
  private pendingErasure: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Services,
    private readonly feedback: WriteFeedback,
  ) {}

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  };

  /** Connects the API client and restores the stored session. Returns a function that undoes both. */
  start = (): (() => void) => {
    const { apiUrl, keychain, network } = this.services;
    configureApi(apiUrl);
    const stopConnectivityMonitor = startConnectivityMonitor(network);
    const unsubscribeOnline = onlineManager.subscribe((isOnline) => {
      if (isOnline) void sendPendingSignOuts(keychain);
    });
    void sendPendingSignOuts(keychain);
    // An unreadable keychain leads to sign-in instead of an endless splash screen.
    this.restoreSession().catch(() => this.setState(SIGNED_OUT_STATE));
    return () => {
      unsubscribeOnline();
      stopConnectivityMonitor();
      this.state.session?.close();
    };
  };

  signIn = async ({ user, accessToken, refreshToken }: SignIn): Promise<void> => {
    await this.signOut();
    const tokens = { accessToken, refreshToken };
    await saveStoredSession(this.services.keychain, { userId: user.id, tokens });
    await this.openSession(user, tokens, await openUserStorage(user.id));
  };

  updateUser = (user: Account): void => {
    this.state.session?.queryClient.setQueryData(getAccountQueryKey(), user);
  };

  /** Works offline. Resolves when the device holds nothing of the user. */
  signOut = async (): Promise<void> => {
    const { session } = this.state;
    if (session) {
      const { keychain, push } = this.services;
      void push.unregister();
      session.close();
      this.setState(SIGNED_OUT_STATE);
      this.pendingErasure = Promise.allSettled([
        addPendingSignOut(keychain, session.credentials.getTokens().refreshToken),
        this.eraseUserData(),
      ]).then(() => void sendPendingSignOuts(keychain));
    }
    await this.pendingErasure;
  };

  private setState(state: SessionState): void {
    this.state = state;
    this.stateListeners.forEach((listener) => listener());
  }

  private async restoreSession(): Promise<void> {
    const storedSession = await loadStoredSession(this.services.keychain);
    const storage = storedSession && (await openUserStorage(storedSession.userId));
    // The iOS keychain outlives the app, so a reinstalled app finds tokens but no account.
    const user = storage && readStoredAccount(storage);
    if (user) {
      void deleteUnreferencedPhotos(storage, this.services.photoFiles);
      await this.openSession(user, storedSession.tokens, storage);
    } else {
      await this.eraseUserData();
      this.setState(SIGNED_OUT_STATE);
    }
  }

  private async openSession(
    user: Account,
    tokens: SessionTokens,
    storage: UserStorage,
  ): Promise<void> {
    const session = await openUserSession({
      user,
      tokens,
      storage,
      queryClient: createQueryClient(this.feedback),
      keychain: this.services.keychain,
      onUserChange: (account) => this.setState({ ...this.state, user: account }),
      onRevoke: () => {
        void this.signOut();
        this.feedback.showError(i18n.t('sessionExpired', { ns: 'shell' }));
      },
    });
    this.setState({ isRestored: true, user, session });
  }

  private async eraseUserData(): Promise<void> {
    const { keychain, photoFiles } = this.services;
    await Promise.all([
      removeStoredSession(keychain),
      eraseUserStorage(),
      photoFiles.deleteAllFiles(),
      this.services.deleteSharedFiles(),
    ]);
  }
}

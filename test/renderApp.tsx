import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import type { Account } from '@/api/generated/types.gen';
import { saveStoredSession } from '@/features/auth/tokenStorage';
import { storeAccount } from '@/features/auth/userSession';
import { openUserStorage } from '@/query/userStorage';
import { ServicesContext } from '@/services/ServicesContext';
import { durations } from '@/theme/tokens';

import { issueTokens, sessionState } from './api/handlers/session';
import { api } from './api/server';
import { buildAccount } from './builders/account';
import { createFakeServices, type FakeServices } from './fakeServices';
import { socketServer } from './socketServer';

interface RenderOptions {
  url?: string;
  /** The signed-in user, or null to start signed out. The default is a new member. */
  user?: Account | null;
  services?: FakeServices;
  /** Screens to add or replace, by their path under app/ without the extension. */
  routes?: Record<string, () => ReactElement | null>;
}

/** Advances the fake timers, and runs the promises and renders that they trigger. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for the button `name`, presses it, and lets its requests and sheet animations finish. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
  await advanceTime(durations.sheet);
}

/** Waits for the field `label`, enters `text`, and lets its validation finish. */
export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Starts the whole app on the in-memory API, under fake timers. */
export async function renderApp({
  url = '/',
  user = buildAccount(),
  services = createFakeServices(),
  routes = {},
}: RenderOptions = {}) {
  if (user) {
    sessionState.account = { ...user };
    await saveStoredSession(services.keychain, { userId: user.id, tokens: issueTokens() });
    storeAccount(await openUserStorage(user.id), user);
  }

  async function launchApp(initialUrl: string) {
    const view = renderRouter(
      { appDir: `${__dirname}/../app`, overrides: routes },
      {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
      },
    );
    await advanceTime(0);
    return view;
  }

  let view = await launchApp(url);
  return {
    services,
    getPathname: () => view.getPathname(),
    /** Connects or disconnects the device's network. */
    async setOnline(isOnline: boolean) {
      api.isReachable = isOnline;
      act(() => {
        if (!isOnline) socketServer.dropConnections();
        services.network.setConnected(isOnline);
      });
      await advanceTime(0);
    },
    /** Ends the process and launches the app at `restartUrl`. Device storage stays. */
    async restart(restartUrl = url) {
      view.unmount();
      view = await launchApp(restartUrl);
    },
  };
}

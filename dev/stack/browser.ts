import type { Browser, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import which from 'which';

import type { SignIn } from '@/api/generated/types.gen';
import type { StoredSession } from '@/features/auth/tokenStorage';

import { startOpenIdProvider } from '../openIdProvider';
import type { DevSettings } from '../settings';
import { type CleanupStack, SetupError } from './command';
import { serveWebApp } from './webApp';

const chromiumNames = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function getLaunchOptions(): LaunchOptions {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : chromiumNames;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

export interface WebPreview {
  url: string;
  /** The variables with which a server accepts the preview's requests and social sign-ins. */
  serverEnvironment: Record<string, string>;
}

export async function startWebPreview(cleanup: CleanupStack): Promise<WebPreview> {
  const url = await serveWebApp(cleanup);
  const openIdProvider = await startOpenIdProvider(cleanup);
  return {
    url,
    serverEnvironment: {
      ...openIdProvider.serverEnvironment,
      CORS_ALLOWED_ORIGINS: url,
      OIDC_REDIRECT_URIS: `${url}/`,
    },
  };
}

interface PhonePageOptions extends BrowserContextOptions {
  baseURL: string;
  devSettings: DevSettings;
  /** The app starts signed in with this session. */
  session?: SignIn;
}

/** Returns a blank page with a phone's screen and safe areas, and its own storage. */
export async function createPhonePage(
  browser: Browser,
  { devSettings, session, ...contextOptions }: PhonePageOptions,
): Promise<Page> {
  const localStorage = session ? buildSessionStorage(session) : [];
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: contextOptions.baseURL, localStorage }] },
    ...contextOptions,
  });
  await context.addInitScript(`globalThis.devSettings = ${JSON.stringify(devSettings)};`);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  return page;
}

/** Returns the localStorage entries that the app writes at sign-in. */
function buildSessionStorage({ user, ...tokens }: SignIn): { name: string; value: string }[] {
  const storedSession: StoredSession = { userId: user.id, tokens };
  return [
    { name: 'keychain:session', value: JSON.stringify(storedSession) },
    { name: `user:${user.id}:account`, value: JSON.stringify(user) },
  ];
}

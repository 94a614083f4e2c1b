import { maybeCompleteAuthSession } from 'expo-web-browser';

import { authBrowser } from '@/services/authBrowser';
import { photos } from '@/services/photos';
import type { Keychain, NetworkMonitor, Services, TextFile } from '@/services/types';

import { DateTimePicker } from './DateTimePicker';
import { location } from './location';
import { photoFiles } from './photoFiles';

// In the popup of a social sign-in, this passes the redirect URL to the window that opened it.
maybeCompleteAuthSession();

const keychain: Keychain = {
  getItem: async (key) => localStorage.getItem(`keychain:${key}`),
  setItem: async (key, value) => localStorage.setItem(`keychain:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`keychain:${key}`),
};

const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

async function downloadFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The device services of the browser preview. */
export function createBrowserServices(apiUrl: string): Omit<Services, 'push'> {
  return {
    apiUrl,
    keychain,
    authBrowser,
    photos,
    photoFiles,
    location,
    network,
    shareLink: ({ url }) => navigator.clipboard.writeText(url),
    shareFile: downloadFile,
    // A download leaves no copy in the app.
    deleteSharedFiles: async () => undefined,
    openSettings: async () =>
      window.alert("Change this permission in the browser's site settings."),
    async openWebPage(url) {
      window.open(url, '_blank', 'noopener');
    },
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
    },
    DateTimePicker,
  };
}

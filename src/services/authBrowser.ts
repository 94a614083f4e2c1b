import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from './types';

// Android also opens the redirect as a deep link, so its path must be the current route.
function getRedirectUri(): string {
  return createURL('sign-in');
}

export const authBrowser: AuthBrowser = {
  getRedirectUri,
  async openSession(url) {
    const result = await openAuthSessionAsync(url, getRedirectUri());
    return result.type === 'success' ? result.url : null;
  },
};

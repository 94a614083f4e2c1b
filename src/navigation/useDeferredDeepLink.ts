import { parse, useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

const APP_SCHEME = 'twofold';

/** Home, and the routes that a signed-out or suspended user reaches. */
const UNDEFERRED_PATH_PATTERN = /^\/(sign-in|verify|register|suspended|delete-account|legal\/.*)?$/;

function openDeepLink(url: string): void {
  const { scheme, hostname, path, queryParams } = parse(url);
  // In `twofold://collabs/1` the first route segment is the URL's host.
  const segments = scheme === APP_SCHEME ? [hostname, path] : [path];
  const pathname = `/${segments.filter(Boolean).join('/')}`;
  if (UNDEFERRED_PATH_PATTERN.test(pathname)) return;
  router.navigate({ pathname, params: queryParams ?? {} }, { withAnchor: true });
}

/** Opens, after sign-in, a link that the route guard refused because it arrived before. */
export function useDeferredDeepLink(isSignedIn: boolean): void {
  const url = useLinkingURL();
  const latestLink = useRef<{ url: string; isDeferred: boolean }>(null);
  useEffect(() => {
    if (!url) return;
    if (latestLink.current?.url !== url) latestLink.current = { url, isDeferred: !isSignedIn };
    if (isSignedIn && latestLink.current.isDeferred) {
      latestLink.current.isDeferred = false;
      openDeepLink(url);
    }
  }, [url, isSignedIn]);
}

import { getLinkingURL, parse } from 'expo-linking';
import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Linking } from 'react-native';

import { dismissOverlays } from '@/components/ui/overlayDismissal';

const APP_SCHEME = 'twofold';

/** Home, and the routes that a signed-out or suspended user reaches. */
const UNDEFERRED_PATH_PATTERN = /^\/(sign-in|verify|register|suspended|delete-account|legal\/.*)?$/;

/** The route of `url`, or null when it needs no sign-in. */
function parseGuardedRoute(url: string): Href | null {
  const { scheme, hostname, path, queryParams } = parse(url);
  // In `twofold://collabs/1` the first route segment is the URL's host.
  const segments = scheme === APP_SCHEME ? [hostname, path] : [path];
  const pathname = `/${segments.filter(Boolean).join('/')}`;
  return UNDEFERRED_PATH_PATTERN.test(pathname) ? null : { pathname, params: queryParams ?? {} };
}

/**
 * Complements expo-router, which opens each link: closes the overlays that would cover its screen,
 * and opens after sign-in the latest link that the route guard refused.
 */
export function useIncomingLinks(isSignedIn: boolean): void {
  const [launchUrl] = useState(getLinkingURL);
  const deferredRoute = useRef<Href>(null);

  const deferIfRefused = useEffectEvent((url: string) => {
    // Android delivers the redirect of a social sign-in as a link, which must not replace the route.
    if (!isSignedIn) deferredRoute.current = parseGuardedRoute(url) ?? deferredRoute.current;
  });

  useEffect(() => {
    if (launchUrl) deferIfRefused(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => {
      dismissOverlays();
      deferIfRefused(url);
    });
    return () => subscription.remove();
  }, [launchUrl]);

  useEffect(() => {
    if (!isSignedIn || !deferredRoute.current) return;
    router.navigate(deferredRoute.current, { withAnchor: true });
    deferredRoute.current = null;
  }, [isSignedIn]);
}

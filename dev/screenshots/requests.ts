import type { Page, Request } from '@playwright/test';

import { waitUntil } from '../stack/waitUntil';
import type { Screen } from './screen';

const idleDurationMs = 500;
/** Longer than the delay before the app retries a failed query. */
const retryIdleDurationMs = 2500;

/** Applies the request faults of `screen`, and returns a function that waits for network idle. */
export async function controlRequests(
  page: Page,
  apiUrl: string,
  { stalledRequests, failedRequests, emptyRequests }: Screen,
): Promise<() => Promise<void>> {
  const matches = (url: URL, pattern?: RegExp): boolean =>
    url.origin === apiUrl && pattern?.test(url.pathname) === true;

  if (stalledRequests) {
    // Otherwise the app's request timeout ends the loading state before the last variant is saved.
    await page.addInitScript(
      "Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} })",
    );
    await page.route(
      (url) => matches(url, stalledRequests),
      () => undefined,
    );
  }
  if (failedRequests) {
    await page.route(
      (url) => matches(url, failedRequests),
      (route) => route.fulfill({ status: 500 }),
    );
  }
  if (emptyRequests) {
    await page.route(
      (url) => matches(url, emptyRequests),
      async (route) => {
        const response = await route.fetch();
        const json = { ...clearItemsAndCounts(await response.json()), nextCursor: null };
        await route.fulfill({ response, json });
      },
    );
  }

  const pendingRequests = new Set<Request>();
  let lastActivityTime = 0;
  function finishRequest(request: Request): void {
    if (pendingRequests.delete(request)) lastActivityTime = Date.now();
  }
  page.on('request', (request) => {
    if (!matches(new URL(request.url()), stalledRequests)) pendingRequests.add(request);
  });
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);

  const durationMs = failedRequests ? retryIdleDurationMs : idleDurationMs;
  const isIdle = (): boolean =>
    pendingRequests.size === 0 && Date.now() - lastActivityTime >= durationMs;
  return async () => {
    lastActivityTime = Date.now();
    await waitUntil(
      'the network to become idle',
      async () => {
        if (!isIdle()) return false;
        // Unfinished rendering can start another request.
        await waitForMainThread(page);
        return isIdle();
      },
      30_000,
    );
  };
}

/** Returns `body` with its arrays emptied and its numbers, including those in `counts`, set to 0. */
function clearItemsAndCounts(body: object): object {
  const entries = Object.entries(body).map(([key, value]) => {
    if (Array.isArray(value)) return [key, []];
    if (typeof value === 'number') return [key, 0];
    return [key, key === 'counts' ? clearItemsAndCounts(value) : value];
  });
  return Object.fromEntries(entries);
}

/** Resolves when the page has no rendering work left. */
export async function waitForMainThread(page: Page): Promise<void> {
  await page.evaluate(
    'new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 1000 }))',
  );
}

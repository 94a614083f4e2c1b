import { AxiosError, CanceledError } from 'axios';

import { toApiError } from '@/api/errors';

function buildHttpError(status: number, data: unknown, headers = {}) {
  return Object.assign(new AxiosError(), { response: { status, data, headers } });
}

test.each([502, 503, 504])('a %i from a gateway means offline', (status) => {
  expect(toApiError(buildHttpError(status, '<html>Bad gateway</html>')).isOffline).toBe(true);
});

test('a 503 from the API keeps its message and does not mean offline', () => {
  const error = toApiError(buildHttpError(503, { code: 'mail_failed', message: 'No mail' }));

  expect(error).toMatchObject({ isOffline: false, message: 'No mail' });
});

test('a cancelled request does not mean offline', () => {
  expect(toApiError(new CanceledError()).isOffline).toBe(false);
});

test('a 429 carries its Retry-After', () => {
  const body = { code: 'rate_limited', message: 'Slow down' };

  expect(toApiError(buildHttpError(429, body, { 'retry-after': '30' })).retryAfterSeconds).toBe(30);
});

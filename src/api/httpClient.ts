import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Credentials } from '@/api/credentials';
import { toApiError } from '@/api/errors';
import { client } from '@/api/generated/client.gen';
import { sendWithIdempotencyKey } from '@/api/idempotency';
import { getLanguage } from '@/i18n/i18n';
import type { UserStorage } from '@/query/userStorage';

const REQUEST_TIMEOUT_MS = 10_000;

/** The `timeout` option for uploads and other slow requests. */
export const SLOW_REQUEST_TIMEOUT_MS = 120_000;

interface ApiSession {
  credentials: Credentials;
  storage: UserStorage;
  /** A request got 403, so the user's roles or status may have changed. */
  onForbidden(): void;
}

let activeSession: ApiSession | null = null;

function sendOverNetwork(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  return axios.getAdapter(axios.defaults.adapter)(request);
}

/** Sends `request` with the bearer token. After a 401 it renews the token and retries once. */
async function sendWithCredentials(
  request: InternalAxiosRequestConfig,
  { credentials, onForbidden }: ApiSession,
): Promise<AxiosResponse> {
  function sendWithToken(token: string): Promise<AxiosResponse> {
    request.headers.setAuthorization(`Bearer ${token}`);
    return sendOverNetwork(request);
  }

  const { accessToken } = credentials.getTokens();
  try {
    return await sendWithToken(accessToken);
  } catch (error) {
    const { status } = toApiError(error);
    if (status === 401) return sendWithToken(await credentials.renewAccessToken(accessToken));
    if (status === 403) onForbidden();
    throw error;
  }
}

function sendRequest(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  request.headers.set('Accept-Language', getLanguage());
  // A request keeps the session it started in, so its retry never carries another user's token.
  const session = activeSession;
  const isAuthRequest = request.url?.startsWith(`${httpClient.defaults.baseURL}/auth/`);
  if (!session || isAuthRequest) return sendOverNetwork(request);

  const sendAuthenticated = (): Promise<AxiosResponse> => sendWithCredentials(request, session);
  const isCreate = request.method === 'post' && !(request.data instanceof FormData);
  return isCreate
    ? sendWithIdempotencyKey(request, session.storage, sendAuthenticated)
    : sendAuthenticated();
}

export const httpClient = axios.create({ adapter: sendRequest, timeout: REQUEST_TIMEOUT_MS });

/** Points the generated client at `apiUrl`. */
export function configureApi(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
  client.setConfig({ axios: httpClient });
}

export function setApiSession(session: ApiSession | null): void {
  activeSession = session;
}

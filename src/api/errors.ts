import { isAxiosError, isCancel } from 'axios';

import type { ErrorBody } from '@/api/generated/types.gen';
import { i18n } from '@/i18n/i18n';

const GATEWAY_STATUSES = [502, 503, 504];

/** A failed request. `message` is in the user's language and can be shown as is. */
export class ApiError extends Error {
  /** The server's error code, or `offline` or `unexpected` when the server sent none. */
  readonly code: string;
  /** Messages by request field name. */
  readonly fieldErrors: Record<string, string>;
  readonly status: number | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(body: ErrorBody, status?: number, retryAfterSeconds?: number) {
    super(body.message);
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** True for no network, a timeout or a gateway error. */
  get isOffline(): boolean {
    return this.code === 'offline';
  }
}

export function createOfflineError(): ApiError {
  return new ApiError({ code: 'offline', message: i18n.t('errors.offline', { ns: 'shell' }) });
}

function createUnexpectedError(status?: number): ApiError {
  const message = i18n.t('errors.unexpected', { ns: 'shell' });
  return new ApiError({ code: 'unexpected', message }, status);
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** Converts whatever a request, query or mutation rejected with. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isCancel(error) || !isAxiosError(error)) return createUnexpectedError();
  if (!error.response) return createOfflineError();
  const { status, data, headers } = error.response;
  // A 503 with an error body comes from the API itself, so the API is reachable.
  if (isErrorBody(data)) {
    return new ApiError(data, status, Number(headers['retry-after']) || undefined);
  }
  return GATEWAY_STATUSES.includes(status) ? createOfflineError() : createUnexpectedError(status);
}

import { isAxiosError } from 'axios';

import type { ErrorBody } from '@/api/generated/types.gen';

/** A failed request. The app shows `message`, or its offline banner for the code `offline`. */
export interface Failure {
  code: string;
  message?: string;
}

export const offlineFailure: Failure = { code: 'offline' };

export const unavailableFailure: Failure = {
  code: 'service_unavailable',
  message: 'Twofold is unavailable right now. Try again in a moment.',
};

export const busyFailure: Failure = {
  code: 'server_busy',
  message: 'Twofold is very busy right now. Try again in a moment.',
};

/** Omits `busyFailure`, which a queued request also gets whenever an outage lasts 8 seconds. */
export function omitBusyFailure(failures: Failure[]): Failure[] {
  return failures.filter(({ code }) => code !== busyFailure.code);
}

/** A socket event that was refused, or that got no acknowledgement. */
export class SocketRequestError extends Error {
  constructor(readonly failure: Failure) {
    super(`The socket event failed with ${failure.code}.`);
  }
}

/** Converts the error of an API client or a socket event, and rethrows any other. */
export function toFailure(error: unknown): Failure {
  if (error instanceof SocketRequestError) return error.failure;
  if (!(error instanceof Error) || !isAxiosError<ErrorBody>(error.cause)) throw error;
  return error.cause.response?.data ?? offlineFailure;
}

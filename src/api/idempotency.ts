import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';

import { toApiError } from '@/api/errors';
import type { UserStorage } from '@/query/userStorage';

/**
 * Calls `send` with an `Idempotency-Key` header on `request`. The key stays in `storage` while the
 * outcome is unknown, so a request with the same URL and body reuses it, also after a restart.
 */
export async function sendWithIdempotencyKey(
  request: InternalAxiosRequestConfig,
  storage: UserStorage,
  send: () => Promise<AxiosResponse>,
): Promise<AxiosResponse> {
  const requestHash = bytesToHex(sha256(utf8ToBytes(`${request.url}\n${request.data}`)));
  const storageKey = `idempotency:${requestHash}`;
  const reusedKey = storage.getItem(storageKey);
  const idempotencyKey = reusedKey ?? randomUUID();
  storage.setItem(storageKey, idempotencyKey);
  request.headers.set('Idempotency-Key', idempotencyKey);
  try {
    const response = await send();
    storage.removeItem(storageKey);
    return response;
  } catch (error) {
    const { status } = toApiError(error);
    // Any other failure leaves open whether this attempt or an earlier one was saved.
    if (status === 404 || status === 422) storage.removeItem(storageKey);
    // The server answers 404 to a key whose record has been deleted, so a new key can succeed.
    if (status === 404 && reusedKey) return sendWithIdempotencyKey(request, storage, send);
    throw error;
  }
}

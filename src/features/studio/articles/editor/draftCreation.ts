import { toApiError } from '@/api/errors';
import { createArticle } from '@/api/generated/sdk.gen';
import type { Article, NewArticle } from '@/api/generated/types.gen';
import { parseStoredJson, type UserStorage } from '@/query/userStorage';

/** Holds the body of a create whose outcome is unknown. Only that body has its idempotency key. */
const PENDING_BODY_KEY = 'pending-article-body';
const INITIAL_VERSION = 1;

function isBodyRefused(error: unknown): boolean {
  const { status } = toApiError(error);
  return status === 413 || status === 422;
}

export function clearPendingCreate(storage: UserStorage): void {
  storage.removeItem(PENDING_BODY_KEY);
}

/** Creates a draft. `body` stays in `storage` until the server has accepted or refused it. */
export async function createDraft(storage: UserStorage, body: NewArticle): Promise<Article> {
  storage.setItem(PENDING_BODY_KEY, JSON.stringify(body));
  try {
    const { data: draft } = await createArticle({ body });
    clearPendingCreate(storage);
    return draft;
  } catch (error) {
    if (isBodyRefused(error)) clearPendingCreate(storage);
    throw error;
  }
}

/**
 * Repeats the pending create and resolves with its draft. Resolves with null if none is pending,
 * if the server refuses it, or if the draft has been edited since and must not be overwritten.
 */
export async function recoverDraft(storage: UserStorage): Promise<Article | null> {
  const body = parseStoredJson<NewArticle>(storage.getItem(PENDING_BODY_KEY));
  if (!body) return null;
  try {
    const draft = await createDraft(storage, body);
    return draft.version === INITIAL_VERSION ? draft : null;
  } catch (error) {
    if (isBodyRefused(error)) return null;
    throw error;
  }
}

import { buildAccount } from '../../builders/account';
import { api, type Handlers } from '../server';
import { defineState } from '../state';

export const sessionState = defineState(() => ({ account: buildAccount(), issuedTokenCount: 0 }));

/** Returns `access-1` and `refresh-1`, then `access-2` and `refresh-2`, and so on. */
export function issueTokens() {
  const serialNumber = ++sessionState.issuedTokenCount;
  api.validAccessTokens.add(`access-${serialNumber}`);
  return { accessToken: `access-${serialNumber}`, refreshToken: `refresh-${serialNumber}` };
}

export const handlers: Handlers = {
  getAccount: () => sessionState.account,
  updateAccount: ({ body }) => Object.assign(sessionState.account, body),
  refreshSession: issueTokens,
  deleteSession: () => undefined,
};

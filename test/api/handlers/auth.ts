import type { Handlers } from '../server';
import { issueTokens, sessionState } from './session';

function createSession() {
  return { ...issueTokens(), user: sessionState.account };
}

export const handlers: Handlers = {
  requestCode: () => ({ expiresInSeconds: 600, resendAfterSeconds: 30 }),
  verifyCode: createSession,
  exchangeSocialCode: createSession,
  getNicknameAvailability: () => ({ availability: 'available' }),
  completeRegistration: ({ body }) =>
    Object.assign(sessionState.account, { nickname: body.nickname, isRegistered: true }),
};

import { createContext, use } from 'react';

import type { SocialProvider } from '@/api/generated/types.gen';

export interface CodeRecipient {
  email: string;
  /** A social identity that the code links to the account with this email. */
  link?: { provider: SocialProvider; linkToken: string };
}

export interface PendingCode extends CodeRecipient {
  /** The server time, in epoch milliseconds, from which another code can be requested. */
  resendAt: number;
}

interface PendingCodeState {
  pendingCode: PendingCode | null;
  setPendingCode: (pendingCode: PendingCode) => void;
}

/** Replaces route parameters, through which a deep link could inject a foreign `linkToken`. */
export const PendingCodeContext = createContext<PendingCodeState | null>(null);

export function usePendingCode(): PendingCodeState {
  const state = use(PendingCodeContext);
  if (!state) throw new Error('usePendingCode requires an AuthLayout ancestor');
  return state;
}

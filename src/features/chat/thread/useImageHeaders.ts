import { useState } from 'react';

import { useSession } from '@/features/auth/SessionProvider';
import { useSocketConnect } from '@/realtime/hooks';

/** The request headers of a private image. The socket reconnects whenever its token expires. */
export function useImageHeaders(): Record<string, string> {
  const { credentials } = useSession();
  const readToken = (): string | undefined => credentials?.getTokens().accessToken;
  const [accessToken, setAccessToken] = useState(readToken);
  useSocketConnect(() => setAccessToken(readToken()));
  return { Authorization: `Bearer ${accessToken}` };
}

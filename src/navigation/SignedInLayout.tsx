import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSession } from '@/features/auth/SessionProvider';
import { ChatHost } from '@/features/chat/ChatHost';
import { ReportSheetHost } from '@/features/moderation/ReportSheet';
import { PushHost } from '@/features/push/PushHost';
import { useLanguageSync } from '@/features/settings/useLanguageSync';
import { SuspensionListener } from '@/features/suspension/SuspensionListener';
import { guardStudioRoute } from '@/navigation/StudioGuard';
import { SocketProvider } from '@/realtime/SocketProvider';

/** A deep link opens above the tabs, so that Back leads to Home. */
export const signedInSettings = { anchor: '(tabs)' };

export function SignedInLayout(): ReactElement | null {
  const { credentials } = useSession();
  useLanguageSync();
  if (!credentials) return null;
  return (
    <SocketProvider credentials={credentials}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={guardStudioRoute} />
      <ChatHost />
      <PushHost />
      <ReportSheetHost />
      <SuspensionListener />
    </SocketProvider>
  );
}

import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PendingCodeContext, type PendingCode } from '@/features/auth/pendingCode';

export function AuthLayout(): ReactElement {
  const [pendingCode, setPendingCode] = useState<PendingCode | null>(null);
  return (
    <PendingCodeContext value={{ pendingCode, setPendingCode }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="verify" />
      </Stack>
    </PendingCodeContext>
  );
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export const signedOutSettings = { anchor: 'sign-in' };

export function SignedOutLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function RootLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}

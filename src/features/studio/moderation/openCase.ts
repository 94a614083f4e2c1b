import { router } from 'expo-router';

export function openCase(targetId: string): void {
  router.push(`/studio/moderation/cases/${targetId}`);
}

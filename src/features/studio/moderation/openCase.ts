import { router } from 'expo-router';

export function openCase(targetId: string): void {
  router.push(`/studio/moderation/cases/${targetId}`);
}

/** Replaces the open case, so that Back still returns to the queue. */
export function replaceCase(targetId: string): void {
  router.replace(`/studio/moderation/cases/${targetId}`);
}

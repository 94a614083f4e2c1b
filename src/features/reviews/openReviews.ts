import { router } from 'expo-router';

export function openReviews(userId: string): void {
  router.push(`/users/${userId}/reviews`);
}

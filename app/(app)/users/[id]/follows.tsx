export { FollowsScreen as default } from '@/features/profile/FollowsScreen';

export { ManagedPicksScreen as default } from '@/features/studio/picks/ManagedPicksScreen';

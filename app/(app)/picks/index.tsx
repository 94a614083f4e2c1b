export { PicksScreen as default } from '@/features/picks/PicksScreen';

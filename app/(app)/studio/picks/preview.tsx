export { PicksPreviewScreen as default } from '@/features/studio/picks/PicksPreviewScreen';

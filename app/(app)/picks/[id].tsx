export { PicksSectionScreen as default } from '@/features/picks/PicksSectionScreen';

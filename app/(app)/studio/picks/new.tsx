export { NewSectionScreen as default } from '@/features/studio/picks/editor/NewSectionScreen';

export { EditSectionScreen as default } from '@/features/studio/picks/editor/EditSectionScreen';

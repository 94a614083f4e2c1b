export { EditEventScreen as default } from '@/features/studio/events/editor/EditEventScreen';

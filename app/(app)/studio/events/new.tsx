export { NewEventScreen as default } from '@/features/studio/events/editor/NewEventScreen';

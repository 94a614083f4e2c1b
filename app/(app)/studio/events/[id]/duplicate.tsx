export { DuplicateEventScreen as default } from '@/features/studio/events/editor/NewEventScreen';

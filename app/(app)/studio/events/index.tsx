export { ManagedEventsScreen as default } from '@/features/studio/events/ManagedEventsScreen';

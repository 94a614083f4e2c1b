export { ManagedEventScreen as default } from '@/features/studio/events/ManagedEventScreen';

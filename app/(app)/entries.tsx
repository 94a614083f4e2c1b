export { EntriesScreen as default } from '@/features/events/entries/EntriesScreen';

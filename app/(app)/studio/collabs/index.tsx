export { ManagedCollabsScreen as default } from '@/features/studio/collabs/ManagedCollabsScreen';

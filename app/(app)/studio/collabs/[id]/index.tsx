export { ManagedCollabScreen as default } from '@/features/studio/collabs/ManagedCollabScreen';

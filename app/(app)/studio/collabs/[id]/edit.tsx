export { EditCollabScreen as default } from '@/features/studio/collabs/EditCollabScreen';

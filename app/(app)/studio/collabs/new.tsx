export { NewCollabScreen as default } from '@/features/studio/collabs/NewCollabScreen';

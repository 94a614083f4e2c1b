export { CollabScreen as default } from '@/features/catalog/CollabScreen';

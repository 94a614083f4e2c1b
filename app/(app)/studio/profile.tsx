export { EditOwnBrandScreen as default } from '@/features/studio/brands/EditBrandScreen';

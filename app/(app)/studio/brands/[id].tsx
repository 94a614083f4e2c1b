export { EditBrandScreen as default } from '@/features/studio/brands/EditBrandScreen';

export { EditCategoryScreen as default } from '@/features/studio/categories/EditCategoryScreen';

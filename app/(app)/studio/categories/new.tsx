export { NewCategoryScreen as default } from '@/features/studio/categories/NewCategoryScreen';

export { CategoriesScreen as default } from '@/features/studio/categories/CategoriesScreen';

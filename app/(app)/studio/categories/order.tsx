export { CategoryOrderScreen as default } from '@/features/studio/categories/CategoryOrderScreen';

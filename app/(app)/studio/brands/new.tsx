export { NewBrandScreen as default } from '@/features/studio/brands/NewBrandScreen';

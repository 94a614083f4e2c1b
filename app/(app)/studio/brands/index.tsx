export { BrandsScreen as default } from '@/features/studio/brands/BrandsScreen';

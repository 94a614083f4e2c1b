export { BrandScreen as default } from '@/features/catalog/BrandScreen';

export { NewListingScreen as default } from '@/features/listings/form/NewListingScreen';

export { EditListingScreen as default } from '@/features/listings/form/EditListingScreen';

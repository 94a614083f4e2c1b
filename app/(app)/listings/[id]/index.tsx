export { ListingScreen as default } from '@/features/listings/detail/ListingScreen';

export { MyListingsScreen as default } from '@/features/listings/selling/MyListingsScreen';

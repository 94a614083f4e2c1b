export { MarketScreen as default } from '@/features/listings/MarketScreen';

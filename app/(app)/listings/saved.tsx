export { SavedListingsScreen as default } from '@/features/market/SavedListingsScreen';

export { CollabListingsScreen as default } from '@/features/market/browse/CollabListingsScreen';

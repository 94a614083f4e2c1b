export { ListingAlertsScreen as default } from '@/features/market/alerts/ListingAlertsScreen';

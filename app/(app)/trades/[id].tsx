export { TradeScreen as default } from '@/features/trades/TradeScreen';

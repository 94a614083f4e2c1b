export { MyTradesScreen as default } from '@/features/trades/MyTradesScreen';

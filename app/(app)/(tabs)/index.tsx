export { HomeScreen as default } from '@/features/feed/HomeScreen';

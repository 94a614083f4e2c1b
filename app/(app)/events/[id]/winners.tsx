export { WinnersScreen as default } from '@/features/events/result/WinnersScreen';

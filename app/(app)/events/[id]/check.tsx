export { DrawCheckScreen as default } from '@/features/events/verification/DrawCheckScreen';

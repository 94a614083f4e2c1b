export { SuspendedScreen as default } from '@/features/suspension/SuspendedScreen';

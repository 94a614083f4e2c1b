export { BlocksScreen as default } from '@/features/blocks/BlocksScreen';

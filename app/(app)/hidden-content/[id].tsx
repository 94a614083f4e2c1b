export { HiddenContentScreen as default } from '@/features/moderation/HiddenContentScreen';

export { QueueScreen as default } from '@/features/studio/moderation/queue/QueueScreen';

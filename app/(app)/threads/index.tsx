export { ThreadListScreen as default } from '@/features/chat/ThreadListScreen';

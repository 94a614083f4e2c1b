export { CollabPostsScreen as default } from '@/features/posts/CollabPostsScreen';

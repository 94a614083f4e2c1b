export { PostScreen as default } from '@/features/posts/detail/PostScreen';

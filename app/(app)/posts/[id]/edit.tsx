export { EditPostScreen as default } from '@/features/posts/form/EditPostScreen';

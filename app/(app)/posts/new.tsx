export { NewPostScreen as default } from '@/features/posts/form/NewPostScreen';

export { StyleScreen as default } from '@/features/posts/StyleScreen';

export { ArticlePreviewScreen as default } from '@/features/studio/articles/ArticlePreviewScreen';

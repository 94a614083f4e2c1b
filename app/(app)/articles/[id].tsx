export { ArticleScreen as default } from '@/features/articles/ArticleScreen';

export { ArticlesScreen as default } from '@/features/articles/ArticlesScreen';

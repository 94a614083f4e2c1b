export { NewArticleScreen as default } from '@/features/studio/articles/editor/NewArticleScreen';

export { EditArticleScreen as default } from '@/features/studio/articles/editor/EditArticleScreen';

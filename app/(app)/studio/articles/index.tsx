export { ManagedArticlesScreen as default } from '@/features/studio/articles/ManagedArticlesScreen';

import type { ReactElement } from 'react';

import { ArticleEditor } from '@/features/studio/articles/editor/ArticleEditor';

export function NewArticleScreen(): ReactElement {
  return <ArticleEditor article={null} />;
}

import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView, type StateViewProps } from '@/components/ui/StateView';

export function NoArticlesView(props: Pick<StateViewProps, 'isCompact' | 'action'>): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles.empty' });
  return (
    <StateView kind="empty" icon={BookOpen} title={t('title')} message={t('message')} {...props} />
  );
}

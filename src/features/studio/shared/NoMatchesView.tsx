import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/StateView';

/** The empty state of a list whose StatusFilter matches nothing. */
export function NoMatchesView({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'filter' });
  return (
    <StateView
      kind="empty"
      icon={ListFilter}
      title={t('noMatches')}
      action={{ label: t('showAll'), onPress: onShowAll }}
      isCompact
    />
  );
}

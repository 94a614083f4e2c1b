import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/StateView';

/** The empty state of a searchable list of brands. */
export function NoBrandsView({ isSearch }: { isSearch: boolean }): ReactElement {
  const { t } = useTranslation('brands');
  const state = isSearch ? 'noResults' : 'none';
  return (
    <StateView
      kind="empty"
      icon={isSearch ? SearchX : Store}
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
      isCompact
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchButton } from '@/components/SearchButton';
import { Screen } from '@/components/ui/Screen';
import { PicksView } from '@/features/picks/PicksView';
import { usePicksQuery } from '@/features/picks/queries';

export function PicksScreen(): ReactElement {
  const { t } = useTranslation('picks');
  const query = usePicksQuery();
  return (
    <Screen title={t('title')} actions={<SearchButton />}>
      <PicksView query={query} />
    </Screen>
  );
}

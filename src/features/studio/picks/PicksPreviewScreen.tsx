import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { PicksView } from '@/features/picks/PicksView';
import { usePicksPreviewQuery } from '@/features/studio/picks/queries';

export function PicksPreviewScreen(): ReactElement {
  const { t } = useTranslation('studio');
  const query = usePicksPreviewQuery();
  return (
    <Screen title={t('picks.preview')}>
      <PicksView query={query} />
    </Screen>
  );
}

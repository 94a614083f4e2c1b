import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { EntryList } from '@/features/events/entries/EntryList';

export function EntriesScreen(): ReactElement {
  const { t } = useTranslation('events');
  return (
    <Screen title={t('entries.title')}>
      <EntryList />
    </Screen>
  );
}

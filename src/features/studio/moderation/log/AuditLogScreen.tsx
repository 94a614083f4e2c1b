import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { AuditRow } from '@/features/studio/moderation/log/AuditRow';
import { useAuditLog } from '@/features/studio/moderation/queries';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('moderator', { keyPrefix: 'log' });
  const entries = useAuditLog();
  return (
    <Screen title={t('title')}>
      <PaginatedList
        list={entries}
        renderItem={(entry) => <AuditRow entry={entry} opensCase />}
        empty={
          <StateView
            kind="empty"
            icon={ScrollText}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}

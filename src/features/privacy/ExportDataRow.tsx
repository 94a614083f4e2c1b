import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useExportDataMutation } from '@/features/privacy/queries';
import { useIsOnline } from '@/query/online';

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation('privacy');
  const isOnline = useIsOnline();
  const { mutate: exportData, isPending } = useExportDataMutation();
  return (
    <ListRow
      title={t('export.label')}
      subtitle={t(isPending ? 'export.progress' : 'export.description')}
      icon={Download}
      trailing={isPending ? <Spinner /> : null}
      disabled={!isOnline || isPending}
      onPress={() => exportData()}
    />
  );
}

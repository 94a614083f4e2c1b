import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/StateView';
import type { QueueKind } from '@/features/studio/moderation/queries';

interface EmptyQueueViewProps {
  kind: QueueKind;
  isCompact?: boolean;
}

export function EmptyQueueView({ kind, isCompact }: EmptyQueueViewProps): ReactElement {
  const { t } = useTranslation('moderator', { keyPrefix: 'queue.empty' });
  return (
    <StateView
      kind="empty"
      icon={ShieldCheck}
      title={t('title')}
      message={t(kind)}
      isCompact={isCompact}
    />
  );
}

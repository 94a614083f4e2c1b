import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/ui/ActionMenu';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { showReportSheet, type ReportTarget } from '@/features/moderation/ReportSheet';
import { useIsOnline } from '@/query/online';

interface OwnedTarget extends ReportTarget {
  /** Null for an anonymized owner. */
  ownerId: string | null;
}

/** The Report action of a menu. The target's owner gets none. */
export function useReportActions({ ownerId, ...target }: OwnedTarget): MenuAction[] {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const isOwner = useCurrentUser().id === ownerId;
  if (isOwner) return [];
  return [
    {
      label: t('report.action'),
      icon: Flag,
      isDestructive: true,
      disabled: !isOnline,
      onPress: () => showReportSheet(target),
    },
  ];
}

import Flag from 'lucide-react-native/icons/flag';
import Scale from 'lucide-react-native/icons/scale';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseSummary } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import {
  findAppealedRestriction,
  findMainReason,
  hasTermMatch,
} from '@/features/studio/moderation/caseSelectors';

/** Why the case is in the queue, and the state of its target. */
export function CaseBadges({ summary }: { summary: CaseSummary }): ReactElement {
  const { t } = useTranslation(['moderator', 'moderation']);
  const { status, openReportCount } = summary;
  const reason = findMainReason(summary);
  const isDispute = summary.targetType === 'trade';
  return (
    <View style={styles.badges}>
      {summary.openedAt === null && <Badge label={t('badges.closed')} tone="success" />}
      {findAppealedRestriction(summary) && <Badge label={t('badges.appeal')} tone="accent" />}
      {isDispute && <Badge label={t('badges.dispute')} icon={Scale} tone="danger" />}
      {reason !== undefined && !isDispute && (
        <Badge label={t(`moderation:reasons.${reason}.label`)} icon={Flag} tone="danger" />
      )}
      {openReportCount > 1 && <Badge label={t('badges.reports', { total: openReportCount })} />}
      {hasTermMatch(summary) && <Badge label={t('badges.term')} icon={TextSearch} tone="accent" />}
      {status !== 'visible' && (
        <Badge
          label={t(`statuses.${status}`)}
          tone={status === 'auto_hidden' ? 'warning' : 'neutral'}
        />
      )}
      {summary.isOwnerSuspended && <Badge label={t('badges.suspended')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

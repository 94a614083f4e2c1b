import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ModerationAction, ModerationCase } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatRow } from '@/components/ui/StatRow';
import { ACTION_ICONS, selectMainActions } from '@/features/studio/moderation/actions';
import { AuditRow } from '@/features/studio/moderation/log/AuditRow';
import { useFormat } from '@/components/useFormat';
import { formatNumber } from '@/lib/numbers';
import { useIsOnline } from '@/query/online';

interface OwnerSectionsProps {
  moderationCase: ModerationCase;
  onSelectAction: (action: ModerationAction) => void;
}

/** The target's owner, and the actions taken on all of their content. */
export function OwnerSections({
  moderationCase,
  onSelectAction,
}: OwnerSectionsProps): ReactElement {
  const { t } = useTranslation('moderator');
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const { owner, ownerHistory: history, isOwnerSuspended, availableActions } = moderationCase;
  const name = owner?.nickname ?? t('deletedAccount');
  const action = isOwnerSuspended ? 'reinstate' : 'suspend';
  const showsAction =
    availableActions.includes(action) && !selectMainActions(moderationCase).includes(action);
  const stats = [
    { label: t('case.owner.reports'), value: formatNumber(history.reportCount) },
    { label: t('case.owner.violations'), value: formatNumber(history.violationCount) },
    { label: t('case.owner.trades'), value: formatNumber(history.tradeCount) },
    { label: t('case.owner.trust'), value: history.trustScore?.toFixed(1) ?? '–' },
  ];
  return (
    <>
      <Section title={t('case.owner.title')}>
        <ListRow
          title={name}
          subtitle={t('case.owner.joined', { date: formatDate(history.joinedAt) })}
          leading={<Avatar photo={owner?.avatar} name={name} />}
          onPress={
            owner && !isOwnerSuspended ? (): void => router.push(`/users/${owner.id}`) : undefined
          }
          isCompact
        />
        <StatRow stats={stats} />
        {showsAction && (
          <Button
            label={t(`actions.${action}.label`)}
            icon={ACTION_ICONS[action]}
            variant="outline"
            disabled={!isOnline}
            onPress={() => onSelectAction(action)}
          />
        )}
      </Section>
      {history.actions.length > 0 && (
        <Section title={t('case.owner.history')}>
          <View>
            {history.actions.map((entry) => (
              <AuditRow
                key={entry.id}
                entry={entry}
                opensCase={entry.targetId !== moderationCase.targetId}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AuditEntry } from '@/api/generated/types.gen';
import { IconTile } from '@/components/ui/IconTile';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { ACTION_ICONS, isPenalty } from '@/features/studio/moderation/actions';
import { openCase } from '@/features/studio/moderation/openCase';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

interface AuditRowProps {
  entry: AuditEntry;
  opensCase: boolean;
}

export function AuditRow({ entry, opensCase }: AuditRowProps): ReactElement {
  const { t } = useTranslation('moderator');
  const { formatDateTime } = useFormat();
  const { action, reason, owner, moderator } = entry;
  const isAutomatic = reason === null;
  const isHighlighted = isPenalty(action) && !isAutomatic;
  const actorName = isAutomatic ? t('log.automatic') : (moderator?.nickname ?? t('deletedAccount'));
  return (
    <Pressable
      feedback="fade"
      disabled={!opensCase}
      onPress={() => openCase(entry.targetId)}
      style={styles.row}
    >
      <IconTile icon={ACTION_ICONS[action]} tone={isHighlighted ? 'danger' : 'secondary'} />
      <View style={styles.body}>
        <Text variant="bodyStrong">
          {isAutomatic ? t('statuses.auto_hidden') : t(`actions.${action}.done`)}
        </Text>
        <Text variant="label">
          {joinDetails(t(`types.${entry.targetType}`), owner?.nickname ?? t('deletedAccount'))}
        </Text>
        {!isAutomatic && (
          <Text variant="label" tone="secondary">
            {reason}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {joinDetails(actorName, formatDateTime(entry.createdAt))}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: spacing.xxs },
});

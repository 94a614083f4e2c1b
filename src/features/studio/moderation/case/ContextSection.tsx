import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CaseSummary, ReportTargetType } from '@/api/generated/types.gen';
import { Section } from '@/components/ui/Section';
import { Statement } from '@/features/moderation/Statement';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

/** Each value is a key of the `case.context` strings. */
const CONTEXT_NAMES: Partial<Record<ReportTargetType, 'post' | 'reply' | 'review' | 'chat'>> = {
  comment: 'post',
  review: 'reply',
  reply: 'review',
  message: 'chat',
  trade: 'chat',
};

export function ContextSection({ summary }: { summary: CaseSummary }): ReactElement | null {
  const { t } = useTranslation('moderator');
  const styles = useStyles();
  const lines = summary.content?.context ?? [];
  const name = CONTEXT_NAMES[summary.targetType];
  if (!name || lines.length === 0) return null;
  const ownerName = summary.owner?.nickname ?? t('deletedAccount');
  return (
    <Section title={t(`case.context.${name}.title`)}>
      <View style={styles.lines}>
        {lines.map(({ isByOwner, text, createdAt }, index) => (
          <View key={index} style={[styles.line, isByOwner && styles.ownerLine]}>
            <Statement
              label={isByOwner ? ownerName : t(`case.context.${name}.author`)}
              text={text}
              createdAt={createdAt}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  lines: { gap: spacing.sm },
  line: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  ownerLine: { marginLeft: spacing.xl, backgroundColor: colors.accentMuted },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/query/online';
import { spacing } from '@/theme/tokens';

const SUGGESTIONS = ['availability', 'photos', 'meeting'] as const;

interface ThreadIntroProps {
  partner: UserSummary;
  onSend: (text: string) => void;
}

/** The empty state of a thread, with first messages that one press sends. */
export function ThreadIntro({ partner, onSend }: ThreadIntroProps): ReactElement {
  const { t } = useTranslation('chat');
  const isOnline = useIsOnline();
  const { avatar, nickname } = partner;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.greeting}>
        <Avatar photo={avatar} name={nickname} size={72} />
        <Text variant="heading" align="center" style={styles.title}>
          {t('intro.title', { nickname })}
        </Text>
        <Text variant="label" tone="secondary" align="center">
          {t('intro.message')}
        </Text>
      </View>
      <View style={styles.suggestions}>
        {SUGGESTIONS.map((name) => t(`intro.${name}`)).map((text) => (
          <Chip key={text} label={text} disabled={!isOnline} onPress={() => onSend(text)} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  greeting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  suggestions: { alignItems: 'flex-end' },
});

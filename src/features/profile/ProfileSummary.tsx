import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Account } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

type Profile = Pick<Account, 'nickname' | 'avatar' | 'bio' | 'trustScore' | 'tradeCount'>;

export function ProfileSummary({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { nickname, avatar, bio, trustScore, tradeCount } = profile;
  return (
    <View style={styles.summary}>
      <Avatar photo={avatar} name={nickname ?? ''} size={80} />
      <View style={styles.details}>
        <Text variant="title">{nickname}</Text>
        {!!bio && (
          <Text variant="label" tone="secondary">
            {bio}
          </Text>
        )}
        <View style={styles.trust}>
          <Icon icon={Star} size={13} tone="star" isFilled />
          <Text variant="captionStrong">
            {t('trust', { score: trustScore?.toFixed(1) ?? t('newMember'), count: tradeCount })}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, gap: spacing.xs },
  trust: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    marginTop: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
}));

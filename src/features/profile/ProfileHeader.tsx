import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Account, Profile } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { DEFAULT_FRAME_RATIO } from '@/features/posts/frameRatio';
import { TrustBadge } from '@/features/reviews/TrustBadge';
import { formatNumber } from '@/lib/numbers';
import { radii, sizes, spacing } from '@/theme/tokens';

/** A longer nickname is set smaller, so that it fits one line. */
const MAX_LARGE_NICKNAME_LENGTH = 12;
const AVATAR_SIZE = 80;
const SKELETON_COLUMNS = [0, 1, 2];

interface ProfileHeaderProps {
  /** An account, which has no post count, serves while the user's own profile loads. */
  profile: Profile | Account;
  /** A control beside the name. */
  action?: ReactNode;
  /** The content under the counts. */
  children: ReactNode;
}

export function ProfileHeader({ profile, action, children }: ProfileHeaderProps): ReactElement {
  const { t } = useTranslation('profile');
  const { id, nickname, avatar, bio } = profile;
  const isNicknameLong = (nickname?.length ?? 0) > MAX_LARGE_NICKNAME_LENGTH;
  const postCount = 'postCount' in profile ? profile.postCount : null;
  const stats = [
    {
      label: t('stats.posts', { count: postCount ?? 0 }),
      value: postCount === null ? '–' : formatNumber(postCount),
    },
    {
      label: t('stats.followers', { count: profile.followerCount }),
      value: formatNumber(profile.followerCount),
      onPress: (): void => router.push(`/users/${id}/follows?tab=followers`),
    },
    {
      label: t('follows.following'),
      value: formatNumber(profile.followingCount),
      onPress: (): void => router.push(`/users/${id}/follows?tab=following`),
    },
  ];
  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <Avatar photo={avatar} name={nickname ?? ''} size={AVATAR_SIZE} />
        <View style={styles.details}>
          <View style={styles.nameRow}>
            <Text variant={isNicknameLong ? 'heading' : 'title'} style={styles.name}>
              {nickname}
            </Text>
            {!!action && <View style={styles.action}>{action}</View>}
          </View>
          {!!bio && (
            <Text variant="label" tone="secondary">
              {bio}
            </Text>
          )}
          <View style={styles.badges}>
            <TrustBadge user={profile} />
            {'followsViewer' in profile && profile.followsViewer && (
              <Badge label={t('followsYou')} tone="accent" />
            )}
          </View>
        </View>
      </View>
      <StatRow stats={stats} />
      {children}
    </View>
  );
}

export function ProfileSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.header, styles.skeleton]}
    >
      <View style={styles.summary}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.sheet} />
        <View style={styles.details}>
          <Skeleton width="55%" height={26} />
          <Skeleton width="80%" height={16} />
          <Skeleton width="40%" height={22} />
        </View>
      </View>
      <Skeleton height={64} radius={radii.card} />
      <Skeleton height={sizes.button} radius={radii.card} />
      <View style={styles.skeletonTabs}>
        {SKELETON_COLUMNS.map((column) => (
          <Skeleton key={column} width={48} />
        ))}
      </View>
      <View style={styles.skeletonCovers}>
        {SKELETON_COLUMNS.map((column) => (
          <Skeleton
            key={column}
            aspectRatio={DEFAULT_FRAME_RATIO}
            radius={radii.thumbnail}
            style={styles.skeletonCover}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  skeleton: { paddingHorizontal: spacing.gutter },
  skeletonTabs: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  skeletonCovers: { flexDirection: 'row', gap: spacing.xs },
  skeletonCover: { flex: 1 },
  summary: { flexDirection: 'row', gap: spacing.lg, marginBottom: spacing.xs },
  details: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start' },
  name: { flex: 1, minWidth: 0 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  // The touch target overflows the row, so that it adds no height.
  action: { marginVertical: -spacing.sm, marginRight: -6 },
});

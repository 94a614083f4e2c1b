import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { KIND_ICONS } from '@/features/notifications/kindIcons';
import { createStyles } from '@/theme/createStyles';
import { AVATAR_RADIUS_RATIO, radii, sizes, spacing } from '@/theme/tokens';

const THUMBNAIL_SIZE = { width: 44, height: 54 };

interface NotificationRowProps {
  notification: Notification;
  timeLabel: string;
  onPress: (notification: Notification) => void;
}

function SenderPicture({ notification }: { notification: Notification }): ReactElement {
  const { actor, logo, kind } = notification;
  if (logo) return <Avatar photo={logo} name="" />;
  if (actor) return <Avatar photo={actor.avatar} name={actor.nickname} />;
  // A later server version can add kinds.
  const radius = sizes.touchTarget * AVATAR_RADIUS_RATIO;
  return <IconTile icon={KIND_ICONS[kind] ?? Bell} tone="onAccent" radius={radius} />;
}

export function NotificationRow({
  notification,
  timeLabel,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { body, bodySegments, thumbnail, readAt } = notification;
  const isUnread = readAt === null;

  return (
    <Pressable
      feedback="fade"
      aria-label={t(isUnread ? 'unreadRowLabel' : 'rowLabel', { body, time: timeLabel })}
      onPress={() => onPress(notification)}
      style={[styles.row, isUnread && styles.unreadRow]}
    >
      <SenderPicture notification={notification} />
      <View style={styles.texts}>
        <Text style={styles.body}>
          {bodySegments.map(({ text, isEmphasized }, index) => (
            <Text key={index} variant={isEmphasized ? 'bodyStrong' : 'body'} style={styles.body}>
              {text}
            </Text>
          ))}
        </Text>
        <Text
          variant={isUnread ? 'captionStrong' : 'caption'}
          tone={isUnread ? 'accent' : 'secondary'}
        >
          {timeLabel}
        </Text>
      </View>
      {thumbnail && <Photo photo={thumbnail} style={styles.thumbnail} />}
    </Pressable>
  );
}

export function NotificationRowSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.thumbnail} />
      <View style={styles.skeletonLines}>
        <Skeleton width="88%" />
        <Skeleton width="32%" height={12} />
      </View>
      <Skeleton {...THUMBNAIL_SIZE} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  unreadRow: { backgroundColor: colors.accentMuted },
  texts: { flex: 1, gap: spacing.xxs },
  body: { lineHeight: 20 },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radii.badge },
  skeletonLines: { flex: 1, gap: spacing.sm },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, type AvatarProps } from '@/components/ui/Avatar';
import { useTheme } from '@/theme/ThemeProvider';
import { AVATAR_RADIUS_RATIO } from '@/theme/tokens';

const RING_WIDTH = 1.5;

interface AvatarPairProps {
  avatars: readonly Omit<AvatarProps, 'size'>[];
  size?: number;
  /** Draws white rings instead of rings in the background color. */
  isOnPhoto?: boolean;
}

/** The overlapping avatars of a collab's partners. */
export function AvatarPair({
  avatars,
  size = 24,
  isOnPhoto = false,
}: AvatarPairProps): ReactElement {
  const { colors } = useTheme();
  const ring = {
    padding: RING_WIDTH,
    borderRadius: size * AVATAR_RADIUS_RATIO + RING_WIDTH,
    backgroundColor: isOnPhoto ? colors.onPhoto : colors.background,
  };
  return (
    <View style={styles.row}>
      {avatars.map(({ photo, name }, index) => (
        <View key={index} style={[ring, index > 0 && { marginLeft: -size / 3 }]}>
          <Avatar photo={photo} name={name} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});

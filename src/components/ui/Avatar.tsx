import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo, type PhotoSource } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { getInitial } from '@/lib/text';
import { createStyles } from '@/theme/createStyles';
import { AVATAR_RADIUS_RATIO } from '@/theme/tokens';

export interface AvatarProps {
  photo: PhotoSource | null | undefined;
  /** Its initial is shown when there is no photo. */
  name: string;
  size?: number;
}

export function Avatar({ photo, name, size = 44 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size * AVATAR_RADIUS_RATIO };
  if (photo) return <Photo photo={photo} style={shape} />;
  return (
    <View aria-hidden style={[styles.fallback, shape]}>
      <Text
        variant="labelStrong"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fallback: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentMuted },
}));

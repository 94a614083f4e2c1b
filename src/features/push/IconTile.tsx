import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { createStyles } from '@/theme/createStyles';
import { AVATAR_RADIUS_RATIO, sizes } from '@/theme/tokens';

interface IconTileProps {
  icon: IconComponent;
  variant: 'primary' | 'tonal';
}

/** An icon in the shape of an Avatar, for a row without a photo. */
export function IconTile({ icon, variant }: IconTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[variant]]}>
      <Icon icon={icon} tone={variant === 'primary' ? 'onAccent' : 'accent'} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget * AVATAR_RADIUS_RATIO,
  },
  primary: { backgroundColor: colors.accent },
  tonal: { backgroundColor: colors.accentMuted },
}));

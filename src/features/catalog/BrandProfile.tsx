import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Brand } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useBrandSubtitle } from '@/features/brands/useBrandSubtitle';
import { FollowButton } from '@/features/follows/FollowButton';
import { createStyles } from '@/theme/createStyles';
import { AVATAR_RADIUS_RATIO, radii, sizes, spacing } from '@/theme/tokens';

const LOGO_SIZE = 84;
const LOGO_OUTLINE_WIDTH = 4;

export function BrandProfile({ brand }: { brand: Brand }): ReactElement {
  const styles = useStyles();
  const subtitle = useBrandSubtitle(brand);
  return (
    <View style={styles.profile}>
      <View style={styles.logoOutline}>
        <Avatar photo={brand.logo} name={brand.name} size={LOGO_SIZE} />
      </View>
      <View style={styles.names}>
        <Text role="heading" variant="title">
          {brand.name}
        </Text>
        <Text tone="secondary">{subtitle}</Text>
      </View>
      {brand.bio !== '' && <Text selectable>{brand.bio}</Text>}
      <FollowButton
        type="brand"
        target={brand}
        name={brand.name}
        size="regular"
        style={styles.followButton}
      />
    </View>
  );
}

export function BrandProfileSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.profile}>
      <View style={styles.logoOutline}>
        <Skeleton width={LOGO_SIZE} height={LOGO_SIZE} radius={LOGO_SIZE * AVATAR_RADIUS_RATIO} />
      </View>
      <Skeleton width="56%" height={28} />
      <Skeleton width="40%" />
      <Skeleton />
      <Skeleton width="72%" />
      <Skeleton height={sizes.button} radius={radii.button} style={styles.followButton} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  profile: { gap: spacing.sm },
  // The negative top margin centers the logo on the edge of the cover.
  logoOutline: {
    alignSelf: 'flex-start',
    marginTop: -66,
    marginLeft: -LOGO_OUTLINE_WIDTH,
    padding: LOGO_OUTLINE_WIDTH,
    borderRadius: LOGO_SIZE * AVATAR_RADIUS_RATIO + LOGO_OUTLINE_WIDTH,
    backgroundColor: colors.background,
  },
  names: { gap: spacing.xxs },
  followButton: { marginTop: spacing.sm },
}));

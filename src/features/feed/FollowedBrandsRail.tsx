import { router, type Href } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Rail } from '@/components/ui/Rail';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useFollowedBrandList } from '@/features/brands/queries';
import { createStyles } from '@/theme/createStyles';
import { AVATAR_RADIUS_RATIO, spacing } from '@/theme/tokens';

const LOGO_SIZE = 64;

/** Links to Discover and to the most recently followed brands. */
export function FollowedBrandsRail(): ReactElement {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const brands = useFollowedBrandList(useCurrentUser().id).items;
  return (
    <Rail>
      <RailLink label={t('discover')} href="/discover">
        <View style={styles.discoverIcon}>
          <Icon icon={Compass} size={26} tone="accent" />
        </View>
      </RailLink>
      {brands.map((brand) => (
        <RailLink key={brand.id} label={brand.name} href={`/brands/${brand.id}`}>
          <Avatar photo={brand.logo} name={brand.name} size={LOGO_SIZE} />
        </RailLink>
      ))}
    </Rail>
  );
}

interface RailLinkProps {
  label: string;
  href: Href;
  children: ReactNode;
}

function RailLink({ label, href, children }: RailLinkProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable role="link" onPress={() => router.push(href)} style={styles.link}>
      {children}
      <Text variant="caption" align="center" numberOfLines={2}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  link: { width: LOGO_SIZE, gap: 6, marginTop: spacing.xs, marginBottom: spacing.md },
  discoverIcon: {
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LOGO_SIZE * AVATAR_RADIUS_RATIO,
    backgroundColor: colors.accentMuted,
  },
}));

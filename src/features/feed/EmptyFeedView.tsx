import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Image } from '@/api/generated/types.gen';
import { Photo } from '@/components/ui/Photo';
import { StateView } from '@/components/ui/StateView';
import { useCollabList } from '@/features/collabs/queries';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

interface EmptyFeedViewProps {
  reason: 'noCollabs' | 'noFollows' | 'noUpdates';
}

/** Leads to Discover, under the covers of the three newest collabs if there are that many. */
export function EmptyFeedView({ reason }: EmptyFeedViewProps): ReactElement {
  const { t } = useTranslation('feed');
  const covers = useCollabList().items.flatMap((collab) => collab.images);
  return (
    <StateView
      kind="empty"
      illustration={covers.length >= 3 ? <CoverStack covers={covers} /> : undefined}
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`)}
      action={{ label: t('discover'), onPress: () => router.push('/discover') }}
    />
  );
}

function CoverStack({ covers: [front, left, right] }: { covers: Image[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <Photo photo={left} style={[styles.sideCover, styles.leftCover]} />
      <Photo photo={right} style={[styles.sideCover, styles.rightCover]} />
      <View style={styles.frontOutline}>
        <Photo photo={front} style={styles.frontCover} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stack: { width: 268, alignItems: 'center' },
  sideCover: { position: 'absolute', top: 20, width: 100, height: 122, borderRadius: radii.card },
  leftCover: { left: 0, transform: [{ rotate: '-9deg' }] },
  rightCover: { right: 0, transform: [{ rotate: '9deg' }] },
  frontOutline: {
    padding: spacing.xs,
    borderRadius: radii.card + spacing.xs,
    backgroundColor: colors.background,
  },
  frontCover: { width: 112, height: 140, borderRadius: radii.card },
}));

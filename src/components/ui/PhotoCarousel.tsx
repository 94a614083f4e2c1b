import { createContext, use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { HeartBurst } from '@/components/ui/HeartBurst';
import { getAspectRatio, Photo, type PhotoSize, type PhotoSource } from '@/components/ui/Photo';
import { showPhotoViewer } from '@/components/ui/PhotoViewer';
import { useDoublePress } from '@/components/ui/useDoublePress';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

/**
 * A hero crops photos at the bottom, which keeps the subject clear of the status bar. A photo taller
 * than this ratio would lose its subject that way, so it keeps the default crop.
 */
const MIN_TOP_ANCHORED_RATIO = 3 / 4;

const HEART_BURST_TIMING = { duration: 800, easing: Easing.linear };

/** True inside the hero of a HeroScreen, whose sheet covers the carousel's bottom edge. */
export const IsInHeroContext = createContext(false);

interface PhotoCarouselProps {
  photos: readonly PhotoSource[];
  size?: PhotoSize;
  /** Replaces the default, which opens the full-screen viewer. */
  onPhotoPress?: (index: number) => void;
  /** Runs on a double tap, which also shows a heart. */
  onLike?: () => void;
  /** Sets the dimensions. By default the carousel fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export function PhotoCarousel({
  photos,
  size = 'full',
  onPhotoPress,
  onLike,
  style,
}: PhotoCarouselProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isInHero = use(IsInHeroContext);
  const windowWidth = useWindowDimensions().width;
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const [activeIndex, setActiveIndex] = useState(0);
  const pageWidth = layout.width || windowWidth;
  const heartProgress = useSharedValue(0);

  function playHeartBurst(): void {
    heartProgress.set(0);
    heartProgress.set(withTiming(1, HEART_BURST_TIMING));
  }

  const registerPress = useDoublePress(
    onLike &&
      ((): void => {
        playHeartBurst();
        onLike();
      }),
  );

  function handlePress(index: number): void {
    if (onPhotoPress) onPhotoPress(index);
    else showPhotoViewer({ photos, initialIndex: index });
  }

  return (
    <View
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[styles.carousel, style ?? styles.fill]}
    >
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) =>
          setActiveIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {photos.map((photo, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={t('photoPosition', { position: index + 1, total: photos.length })}
            onPress={() => registerPress(() => handlePress(index))}
            style={{ width: pageWidth, height: layout.height }}
          >
            {/* Only the current page and the adjacent ones hold a decoded image. */}
            <Photo
              photo={Math.abs(index - activeIndex) <= 1 ? photo : null}
              size={size}
              cropAnchor={
                isInHero && getAspectRatio(photo) >= MIN_TOP_ANCHORED_RATIO ? 'top' : 'subject'
              }
              style={styles.fill}
            />
          </Pressable>
        ))}
      </ScrollView>
      {onLike && <HeartBurst progress={heartProgress} />}
      {photos.length > 1 && (
        <View style={[styles.dots, { bottom: spacing.sm + (isInHero ? radii.sheet : 0) }]}>
          {photos.map((_, index) => (
            <View key={index} style={[styles.dot, index === activeIndex && styles.activeDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  carousel: { overflow: 'hidden' },
  fill: { flex: 1 },
  dots: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoControl,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.onPhotoMuted },
  activeDot: { width: 18, backgroundColor: colors.onPhoto },
}));

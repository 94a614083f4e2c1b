import { useIsFocused } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { PicksItem } from '@/api/generated/types.gen';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Banner } from '@/features/picks/Banner';
import { fixedColors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/tokens';

const AUTOPLAY_INTERVAL_MS = 5000;

/**
 * Paged banners that advance by themselves, except during a touch, after Pause, or with reduced
 * motion. Its parent must have gutter padding.
 */
export function BannerCarousel({ banners }: { banners: PicksItem[] }): ReactElement {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [activeIndex, setActiveIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  // A native drag cancels the touch, so it has its own state.
  const [isDragged, setIsDragged] = useState(false);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const bannerCount = banners.length;
  const hasAutoplay = bannerCount > 1 && !isMotionReduced;
  const isPlaying = hasAutoplay && isFocused && !isPaused && !isTouched && !isDragged;

  useEffect(() => {
    if (!isPlaying) return;
    const x = ((activeIndex + 1) % bannerCount) * width;
    const timeout = setTimeout(() => scrollRef.current?.scrollTo({ x }), AUTOPLAY_INTERVAL_MS);
    return (): void => clearTimeout(timeout);
  }, [isPlaying, activeIndex, bannerCount, width]);

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        testID="banner-carousel"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setActiveIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        onTouchStart={() => setIsTouched(true)}
        onTouchEnd={() => setIsTouched(false)}
        onTouchCancel={() => setIsTouched(false)}
        onScrollBeginDrag={() => setIsDragged(true)}
        onScrollEndDrag={() => setIsDragged(false)}
        style={styles.carousel}
      >
        {banners.map((banner, index) => (
          <View key={index} style={[styles.page, { width }]}>
            <Banner
              banner={banner}
              positionLabel={bannerCount > 1 ? `${index + 1} / ${bannerCount}` : undefined}
            />
          </View>
        ))}
      </ScrollView>
      {hasAutoplay && <PauseButton isPaused={isPaused} onPress={() => setIsPaused(!isPaused)} />}
    </View>
  );
}

interface PauseButtonProps {
  isPaused: boolean;
  onPress: () => void;
}

function PauseButton({ isPaused, onPress }: PauseButtonProps): ReactElement {
  const { t } = useTranslation('picks');
  return (
    <Pressable
      aria-label={t(isPaused ? 'playBanners' : 'pauseBanners')}
      onPress={onPress}
      style={styles.pauseButton}
    >
      <View style={styles.pauseIcon}>
        <Icon icon={isPaused ? Play : Pause} size={14} tone="onPhoto" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.gutter },
  page: { paddingHorizontal: spacing.gutter },
  pauseButton: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xxs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pauseIcon: { padding: 5, borderRadius: radii.badge, backgroundColor: fixedColors.photoBadge },
});

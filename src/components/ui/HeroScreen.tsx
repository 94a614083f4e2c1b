import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/ui/BottomBar';
import { useBottomOffset } from '@/components/ui/bottomClearance';
import { goBack } from '@/components/ui/goBack';
import { Header } from '@/components/ui/Header';
import { IsInHeroContext } from '@/components/ui/PhotoCarousel';
import type { ScreenProps } from '@/components/ui/Screen';
import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import { useScreenStyles } from '@/components/ui/screenStyles';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { fixedColors } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { durations, radii, sizes, spacing } from '@/theme/tokens';

/** The largest fraction of the window's height that the hero takes. */
const MAX_HERO_FRACTION = 0.6;

interface HeroScreenProps extends ScreenProps {
  /** Fills the hero area: a PhotoCarousel, or any view with `flex: 1`. Omit it while loading. */
  hero?: ReactNode;
  /** Width divided by the visible height. */
  heroAspectRatio?: number;
  /** The distance between children. */
  gap?: number;
  onRefresh?: () => Promise<unknown>;
  /** Called on every scroll event within one screen of the end. */
  onEndReached?: () => void;
}

/**
 * A detail screen: a full-bleed hero, then the children in a rounded, padded sheet. The header
 * floats over the hero, and turns solid and shows `title` once the hero has scrolled away.
 */
export function HeroScreen({
  hero,
  heroAspectRatio = 1,
  gap = spacing.sectionGap,
  footer,
  onRefresh,
  onEndReached,
  children,
  ...headerProps
}: HeroScreenProps): ReactElement {
  const styles = useStyles();
  const screenStyles = useScreenStyles();
  const { width, height } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const headerHeight = topInset + sizes.header;
  const bottomOffset = useBottomOffset();
  const refreshControl = useRefreshControl(onRefresh, topInset);
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const heroHeight = Math.round(Math.min(width / heroAspectRatio, height * MAX_HERO_FRACTION));
  const paddingBottom = spacing.xl + (footer ? 0 : bottomOffset);

  function handleScroll({ contentOffset, contentSize }: NativeScrollEvent): void {
    setIsHeaderSolid(contentOffset.y > Math.max(0, heroHeight - headerHeight - radii.sheet));
    if (contentOffset.y + 2 * height >= contentSize.height) onEndReached?.();
  }

  return (
    <View style={screenStyles.screen}>
      <HeroHeader isSolid={isHeaderSolid} {...headerProps} />
      <ScrollView
        refreshControl={refreshControl}
        onScroll={(event) => handleScroll(event.nativeEvent)}
        scrollEventThrottle={32}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.hero, { height: heroHeight + radii.sheet }]}>
          <IsInHeroContext value>{hero}</IsInHeroContext>
        </View>
        <View style={[styles.sheet, { gap, paddingBottom }]}>{children}</View>
      </ScrollView>
      {!!footer && <BottomBar>{footer}</BottomBar>}
    </View>
  );
}

interface HeroHeaderProps extends Pick<ScreenProps, 'title' | 'actions' | 'onBack'> {
  isSolid: boolean;
}

function HeroHeader({ isSolid, title, actions, onBack = goBack }: HeroHeaderProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: durations.toggle }),
  }));

  return (
    <View style={styles.header}>
      {isFocused && !isSolid && <StatusBar style="light" />}
      <View style={[StyleSheet.absoluteFill, styles.headerBackground]}>
        <LinearGradient
          colors={[fixedColors.statusBarScrim, fixedColors.scrimStart]}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[StyleSheet.absoluteFill, styles.solidBackground, fadeStyle]} />
      </View>
      <Header title={isSolid && title} actions={actions} onBack={onBack} isOnPhoto={!isSolid} />
      {use(ScreenBannerContext)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: { backgroundColor: colors.skeleton },
  sheet: {
    marginTop: -radii.sheet,
    paddingTop: 20,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  headerBackground: { pointerEvents: 'none' },
  solidBackground: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));

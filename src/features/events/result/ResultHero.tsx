import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Entry, EventDetail } from '@/api/generated/types.gen';
import { playHaptic } from '@/components/ui/haptics';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Confetti } from '@/features/events/result/Confetti';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';
import { useUserStorage } from '@/query/useStoredValue';
import { colorsByScheme, fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

const { accent, logoFront, accentMuted, illustrationMuted, illustrationStrong, surfaceMuted } =
  colorsByScheme.dark;

const APPEARANCES = {
  won: { gradient: [accent, logoFront, accentMuted], rotationDegrees: -4 },
  lost: { gradient: [illustrationMuted, illustrationStrong, surfaceMuted], rotationDegrees: 0 },
} as const;

interface ResultHeroProps {
  event: EventDetail;
  entry: Entry;
}

/** Animates from 0 to 1 on mount. With reduced motion it is 1 from the start. */
function useRevealProgress(): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);
  useEffect(() => {
    if (!isMotionReduced) progress.set(withSpring(1, { duration: 900, dampingRatio: 0.6 }));
  }, [isMotionReduced, progress]);
  return progress;
}

/** Plays the haptic the first time that this device shows the win. */
function useWinHaptic({ eventId, result }: Entry): void {
  const storage = useUserStorage();
  useEffect(() => {
    const storageKey = `hasSeenWin:${eventId}`;
    if (result !== 'won' || storage.getItem(storageKey)) return;
    storage.setItem(storageKey, 'true');
    playHaptic('success');
  }, [storage, eventId, result]);
}

export function ResultHero({ event, entry }: ResultHeroProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatWon } = useFormat();
  const paddingTop = useSafeAreaInsets().top + spacing.xxl;
  const result = entry.result === 'won' ? 'won' : 'lost';
  const { gradient, rotationDegrees } = APPEARANCES[result];
  const progress = useRevealProgress();
  const revealStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 0.7 + 0.3 * progress.get() },
      { rotate: `${rotationDegrees * progress.get()}deg` },
    ],
  }));
  useWinHaptic(entry);
  return (
    <LinearGradient colors={gradient} locations={[0, 0.3, 1]} style={[styles.hero, { paddingTop }]}>
      <View style={styles.artwork}>
        {result === 'won' && <Confetti progress={progress} />}
        <Animated.View style={[styles.frame, revealStyle]}>
          <Photo photo={event.cover} size="full" style={styles.photo} />
        </Animated.View>
      </View>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="display"
          tone="onAccent"
          align="center"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {t(`result.headlines.${result}`)}
        </Text>
        <Text
          tone="onAccent"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {joinDetails(
            event.collab?.title ?? event.title,
            entry.size && t('size', { size: entry.size }),
            result === 'won' && event.priceKrw !== null && formatWon(event.priceKrw),
          )}
        </Text>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, gap: spacing.xl, overflow: 'hidden', paddingBottom: radii.sheet + spacing.xxl },
  artwork: { flex: 1, alignItems: 'center' },
  frame: {
    height: '100%',
    aspectRatio: 1,
    borderRadius: radii.hero,
    boxShadow: `0 16px 36px ${fixedColors.toastShadow}`,
  },
  photo: { flex: 1, borderRadius: radii.hero },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});

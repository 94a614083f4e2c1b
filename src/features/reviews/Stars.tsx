import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { RATINGS } from '@/features/reviews/ratings';
import { spacing } from '@/theme/tokens';

function StarIcon({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon
      icon={Star}
      size={size}
      tone={isFilled ? 'star' : 'secondary'}
      strokeWidth={1.25}
      isFilled={isFilled}
    />
  );
}

export function Stars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <View accessible role="img" aria-label={t('starCount', { count: rating })} style={styles.stars}>
      {RATINGS.map((value) => (
        <StarIcon key={value} size={14} isFilled={value <= rating} />
      ))}
    </View>
  );
}

interface StarsInputProps {
  /** Zero until the user chooses. */
  rating: number;
  onChange: (rating: number) => void;
}

export function StarsInput({ rating, onChange }: StarsInputProps): ReactElement {
  const { t } = useTranslation('reviews');

  function selectRating(value: number): void {
    playHaptic('selection');
    onChange(value);
  }

  return (
    <View role="radiogroup" aria-label={t('form.rating')} style={styles.stars}>
      {RATINGS.map((value) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={t('starCount', { count: value })}
          aria-checked={value === rating}
          onPress={() => selectRating(value)}
          style={styles.touchTarget}
        >
          <StarIcon size={40} isFilled={value <= rating} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  touchTarget: { padding: spacing.xs },
});

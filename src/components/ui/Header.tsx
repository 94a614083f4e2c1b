import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, IconButtonDefaults } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

interface HeaderProps {
  title?: ReactNode;
  actions?: ReactNode;
  /** Shows the back button. Without it the title is large. */
  onBack?: () => void;
  isOnPhoto?: boolean;
}

/** The top bar of TabScreen, Screen and HeroScreen, including the status bar inset. */
export function Header({ title, actions, onBack, isOnPhoto = false }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const variant = isOnPhoto ? 'onHero' : 'plain';

  return (
    <View style={[styles.header, { marginTop: top }]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('actions.back')}
          variant={variant}
          size={isOnPhoto ? 'regular' : 'large'}
          onPress={onBack}
          style={isOnPhoto ? styles.iconButton : styles.plainBackButton}
        />
      )}
      <View style={styles.title}>
        {typeof title === 'string' && title !== '' ? (
          <Text
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.75}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {title}
          </Text>
        ) : (
          title || null
        )}
      </View>
      <IconButtonDefaults value={{ variant, style: styles.iconButton }}>
        {actions}
      </IconButtonDefaults>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, pointerEvents: 'box-none' },
  // Negative margins align the icons, rather than their touch targets, with the gutter.
  iconButton: { marginHorizontal: -6 },
  plainBackButton: { marginLeft: -14, marginRight: -spacing.md },
});

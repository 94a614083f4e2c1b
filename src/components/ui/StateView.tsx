import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/goBack';
import type { IconComponent } from '@/components/ui/Icon';
import { StateIllustration } from '@/components/ui/StateIllustration';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/components/ui/types';
import { spacing } from '@/theme/tokens';

const DEFAULT_ICONS = {
  empty: Sparkles,
  error: TriangleAlert,
  offline: WifiOff,
  forbidden: Lock,
  unavailable: EyeOff,
};

/** Below this window height the large illustration would push the action under the tab bar. */
const MIN_TALL_WINDOW_HEIGHT = 740;

export interface StateViewProps {
  /** Selects the default icon, title and message. */
  kind: keyof typeof DEFAULT_ICONS;
  title?: string;
  /** What to do next. The default applies only with the default title. */
  message?: string;
  icon?: IconComponent;
  /** Replaces the drawn illustration. */
  illustration?: ReactNode;
  /** Defaults to "Go back" for the `unavailable` kind, unless `isCompact` is set. */
  action?: Action;
  /** Adds "Try again" to the `error` and `offline` kinds, the only ones where a retry can help. */
  onRetry?: () => unknown;
  /** The smaller layout, for a state inside a section, tab or sheet. */
  isCompact?: boolean;
}

export function StateView({
  kind,
  title,
  message,
  icon,
  illustration,
  action,
  onRetry,
  isCompact = false,
}: StateViewProps): ReactElement {
  const { t } = useTranslation();
  const isWindowShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const description = message ?? (title === undefined ? t(`states.${kind}.message`) : undefined);
  const canRetry = onRetry !== undefined && (kind === 'error' || kind === 'offline');
  const defaultAction =
    kind === 'unavailable' && !isCompact
      ? { label: t('actions.goBack'), onPress: goBack }
      : undefined;
  const mainAction = canRetry
    ? { label: t('actions.tryAgain'), onPress: onRetry }
    : (action ?? defaultAction);
  // A compact state is below other content, where a short window has no room for both the
  // illustration and the action.
  const showsIllustration = !(isCompact && isWindowShort && mainAction);

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {showsIllustration &&
        (illustration ?? (
          <StateIllustration
            icon={icon ?? DEFAULT_ICONS[kind]}
            palette={kind === 'empty' ? 'accent' : 'neutral'}
            width={isCompact || isWindowShort ? 156 : 248}
          />
        ))}
      <View style={styles.texts}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
          {title ?? t(`states.${kind}.title`)}
        </Text>
        {!!description && (
          <Text variant={isCompact ? 'label' : 'body'} tone="secondary" align="center">
            {description}
          </Text>
        )}
      </View>
      {mainAction && (
        <Button
          {...mainAction}
          variant={isCompact ? 'tonal' : 'primary'}
          size={isCompact ? 'small' : 'regular'}
          style={!isCompact && styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxl,
    paddingBottom: 2 * spacing.xxl,
  },
  compactContainer: { gap: spacing.md, paddingTop: spacing.xl, paddingBottom: spacing.xl },
  texts: { maxWidth: 300, gap: spacing.sm },
  button: { minWidth: 200 },
});

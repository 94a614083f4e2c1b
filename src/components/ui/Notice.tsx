import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import type { Action } from '@/components/ui/types';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

const APPEARANCES = {
  info: { fill: 'surfaceMuted', textTone: 'secondary', defaultIcon: Info },
  success: { fill: 'successMuted', textTone: 'success', defaultIcon: CircleCheck },
  warning: { fill: 'warningMuted', textTone: 'warning', defaultIcon: TriangleAlert },
  danger: { fill: 'dangerMuted', textTone: 'danger', defaultIcon: CircleAlert },
} as const;

interface NoticeProps {
  tone?: keyof typeof APPEARANCES;
  title?: string;
  message: string;
  icon?: IconComponent;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** An inline message. The `danger` tone is announced as an alert. */
export function Notice({
  tone = 'info',
  title,
  message,
  icon,
  action,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, textTone, defaultIcon } = APPEARANCES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }, style]}
    >
      <Icon icon={icon ?? defaultIcon} size={18} tone={textTone} />
      <View style={styles.body}>
        {!!title && (
          <Text variant="labelStrong" tone={tone === 'info' ? 'default' : textTone}>
            {title}
          </Text>
        )}
        <Text variant="label" tone={textTone}>
          {message}
        </Text>
        {action && <TextLink {...action} tone={textTone} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
  body: { flex: 1, gap: spacing.xxs },
  action: { alignSelf: 'flex-start', alignItems: 'flex-start', marginVertical: -10 },
});

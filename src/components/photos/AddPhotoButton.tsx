import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

interface AddPhotoButtonProps {
  label: string;
  /** Visible text, where the button is large enough for it. */
  title?: string;
  isBusy: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function AddPhotoButton({
  label,
  title,
  isBusy,
  onPress,
  style,
}: AddPhotoButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {isBusy ? <Spinner /> : <Icon icon={Camera} size={26} tone="accent" />}
      {!isBusy && !!title && (
        <Text variant="labelStrong" tone="accent">
          {title}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentMuted,
  },
}));
